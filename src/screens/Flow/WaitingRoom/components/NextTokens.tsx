import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WaitingRoomPatient } from '../../../../services/api';
import { colors, radii, spacing } from '../../../../styles/theme';
import { useBoardLayout } from '../useBoardLayout';
import { BoardText } from './BoardText';

const MAX_TOKEN_COUNT = 2;
const ROW_HEIGHT = 40;

export function NextTokens({ patients }: { patients: WaitingRoomPatient[] }) {
  const { t } = useTranslation();
  const { scale } = useBoardLayout();
  const hiddenCount = patients.length - MAX_TOKEN_COUNT;
  const tileStyle = {
    height: ROW_HEIGHT * scale,
    paddingHorizontal: spacing.sm * scale,
    gap: spacing.xs * scale,
    borderRadius: radii.control * scale,
  };

  return (
    <View style={[styles.row, { height: ROW_HEIGHT * scale, gap: 6 * scale }]}>
      {patients.slice(0, MAX_TOKEN_COUNT).map(({ token, initials }) => (
        <View
          key={token}
          accessible
          aria-label={t('queue.waitingRoom.nextToken', { token, initials })}
          style={[styles.row, styles.tile, tileStyle]}
        >
          <BoardText size={28} weight="bold" style={styles.token}>
            {token}
          </BoardText>
          <BoardText
            size={13}
            color="waitingRoomTextSecondary"
            style={styles.initials}
          >
            {initials}
          </BoardText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <BoardText
          size={15}
          weight="medium"
          color="waitingRoomTextSecondary"
          style={styles.token}
        >
          +{hiddenCount}
        </BoardText>
      )}
      {patients.length === 0 && (
        <BoardText size={15} color="waitingRoomTextSecondary">
          {t('queue.waitingRoom.nobodyWaiting')}
        </BoardText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { flexShrink: 1, backgroundColor: colors.waitingRoomBackground },
  token: { flexShrink: 0 },
  initials: { flexShrink: 1 },
});
