import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Chip } from '../../../../components/common/Chip';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import type { ClinicStatus, SetupChecklist } from '../../../../services/api';
import { spacing, type Tone } from '../../../../styles/theme';
import { SETUP_ITEMS } from '../setupItems';

const STATUS_TONES: Record<ClinicStatus, Tone> = {
  draft: 'warning',
  live: 'success',
  suspended: 'error',
};

export function SetupProgress({ checklist }: { checklist: SetupChecklist }) {
  const { t } = useTranslation();
  const { status, missingItems } = checklist;
  const totalCount = SETUP_ITEMS.length;
  const doneCount = totalCount - missingItems.length;
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="title">
          {t('practice.setup.progress', { doneCount, totalCount })}
        </AppText>
        <Chip
          label={t(`practice.status.${status}`)}
          tone={STATUS_TONES[status]}
        />
      </View>
      <ProgressBar
        label={t('practice.setup.title')}
        fraction={doneCount / totalCount}
        color={status === 'live' ? 'primary' : 'accent'}
      />
      <AppText variant="secondary" color="textSecondary">
        {status === 'draft'
          ? t('practice.setup.remaining', { count: missingItems.length })
          : t(`practice.setup.${status}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
