import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WaitingRoomDoctor } from '../../../../services/api';
import { colors, radii, spacing } from '../../../../styles/theme';
import { useBoardLayout } from '../useBoardLayout';
import { BoardText } from './BoardText';
import { NextTokens } from './NextTokens';
import { NowSeeing } from './NowSeeing';

export function DoctorPanel({ doctor }: { doctor: WaitingRoomDoctor }) {
  const { t } = useTranslation();
  const { scale } = useBoardLayout();
  return (
    <View
      role="group"
      aria-label={doctor.name}
      style={[
        styles.panel,
        {
          padding: spacing.md * scale,
          gap: spacing.sm * scale,
          borderRadius: radii.card * scale,
        },
      ]}
    >
      <View>
        <BoardText role="heading" size={18} weight="semiBold">
          {doctor.name}
        </BoardText>
        <BoardText size={13} color="waitingRoomTextSecondary">
          {doctor.specialty}
        </BoardText>
      </View>
      <NowSeeing doctor={doctor} />
      <View style={{ gap: spacing.xs * scale }}>
        <BoardText size={13} color="waitingRoomTextSecondary">
          {t('queue.waitingRoom.next')}
        </BoardText>
        <NextTokens patients={doctor.waitingPatients} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.waitingRoomPanel },
});
