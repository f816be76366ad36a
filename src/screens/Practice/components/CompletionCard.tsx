import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Skeleton } from '../../../components/common/Skeleton';
import { getErrorMessage } from '../../../shared/i18n/errorMessages';
import { SetupProgress } from '../Setup/components/SetupProgress';
import { useOpenSetupItem } from '../Setup/setupItems';
import type { PracticeOverview } from '../usePracticeOverview';

export function CompletionCard({ overview }: { overview: PracticeOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSetupItem = useOpenSetupItem();
  const { data: checklist, error, isFetching } = overview.checklistQuery;

  if (checklist) {
    const [nextItem] = checklist.missingItems;
    return (
      <Card>
        <SetupProgress checklist={checklist} />
        <Button
          isCompact
          variant="secondary"
          label={t(
            nextItem
              ? `practice.setup.items.${nextItem}.action`
              : 'practice.setup.open',
          )}
          onPress={() =>
            nextItem
              ? openSetupItem(nextItem)
              : navigation.navigate('ClinicSetup')
          }
        />
      </Card>
    );
  }
  if (error && !isFetching) {
    return (
      <Card>
        <AppText variant="title">{t('common.loadFailed')}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {getErrorMessage(error)}
        </AppText>
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={overview.refetch}
        />
      </Card>
    );
  }
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width="50%" height={22} />
      <Skeleton height={6} />
      <Skeleton width="75%" height={20} />
      <Skeleton height={44} />
    </Card>
  );
}
