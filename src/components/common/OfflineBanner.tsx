import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../hooks/useServerClock';
import { selectClockOffsetMs } from '../../shared/redux/clockSlice';
import { selectHasNetwork } from '../../shared/redux/connectionSlice';
import { useAppSelector } from '../../shared/redux/hooks';
import type { RootState } from '../../shared/redux/rootReducer';
import {
  formatDateTime,
  formatTime,
  toIstDate,
} from '../../shared/utils/dates';
import { joinDetails } from '../../shared/utils/text';
import { radii, spacing, tones } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

function selectLastUpdateMs(state: RootState): number | null {
  const timestamps = Object.values(state.api.queries).flatMap(
    query => query?.fulfilledTimeStamp ?? [],
  );
  return timestamps.length === 0
    ? null
    : Math.max(...timestamps) + selectClockOffsetMs(state);
}

export function OfflineBanner() {
  const { t } = useTranslation();
  const today = useToday();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const lastUpdateMs = useAppSelector(selectLastUpdateMs);

  function describeLastUpdate(instant: number) {
    const format = toIstDate(instant) === today ? formatTime : formatDateTime;
    return t('common.offline.lastUpdated', { time: format(instant) });
  }

  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} tone="warning" />
      <AppText
        variant="secondary"
        weight="medium"
        tone="warning"
        style={styles.text}
      >
        {joinDetails(
          t(
            hasNetwork ? 'common.offline.noServer' : 'common.offline.noNetwork',
          ),
          lastUpdateMs !== null && describeLastUpdate(lastUpdateMs),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: tones.warning.background,
  },
  text: { flex: 1 },
});
