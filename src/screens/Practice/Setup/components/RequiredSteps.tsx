import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../../../components/common/Card';
import { Section } from '../../../../components/common/Section';
import type { SetupItem } from '../../../../services/api';
import { SETUP_ITEMS, useOpenSetupItem } from '../setupItems';
import { StepRow } from './StepRow';

export function RequiredSteps({ missingItems }: { missingItems: SetupItem[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSetupItem = useOpenSetupItem();
  return (
    <Section title={t('practice.setup.required')}>
      <RowCard>
        {SETUP_ITEMS.map(({ item, icon }) => {
          const isDone = !missingItems.includes(item);
          return (
            <StepRow
              key={item}
              icon={icon}
              title={t(`practice.setup.items.${item}.title`)}
              hint={t(`practice.setup.items.${item}.hint`)}
              isDone={isDone}
              onPress={() =>
                item === 'doctor' && isDone
                  ? navigation.navigate('Doctors')
                  : openSetupItem(item)
              }
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
