import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { useCurrentMember } from '../../../contexts/CurrentMemberContext';
import { useGetSetupChecklistQuery } from '../../../services/api';
import type { ScreenProps } from '../../../shared/navigation';
import { QueryScreen } from '../components/QueryScreen';
import { MemberNameCard } from './components/MemberNameCard';
import { NextSteps } from './components/NextSteps';
import { RequiredSteps } from './components/RequiredSteps';
import { SetupProgress } from './components/SetupProgress';

export function ClinicSetupScreen({ navigation }: ScreenProps<'ClinicSetup'>) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const checklistQuery = useGetSetupChecklistQuery();
  const header = (
    <ScreenHeader
      title={t('practice.setup.title')}
      subtitle={member.clinic.name}
      exit="close"
      // For a new owner this is the stack's only screen, which `popTo` replaces.
      onExit={() => navigation.popTo('Tabs')}
    />
  );

  return (
    <QueryScreen header={header} query={checklistQuery}>
      {checklist => (
        <ScrollScreen
          header={header}
          summary={
            <Card>
              <SetupProgress checklist={checklist} />
            </Card>
          }
          footer={
            checklist.status === 'live' && (
              <Button
                label={t('practice.setup.exit')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
              />
            )
          }
        >
          {member.name === '' && <MemberNameCard />}
          {checklist.status === 'live' && <NextSteps />}
          <RequiredSteps missingItems={checklist.missingItems} />
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}
