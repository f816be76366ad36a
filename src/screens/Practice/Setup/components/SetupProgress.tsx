import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Chip } from '../../../../components/common/Chip';
import type { ClinicStatus, SetupChecklist } from '../../../../services/api';
import { colors, radii, spacing, type Tone } from '../../../../styles/theme';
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
  const backgroundColor = status === 'live' ? colors.primary : colors.accent;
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
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            { width: `${(100 * doneCount) / totalCount}%`, backgroundColor },
          ]}
        />
      </View>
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
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: radii.pill },
});
