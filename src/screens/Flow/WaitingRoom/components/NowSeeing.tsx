import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServerClock } from '../../../../hooks/useServerClock';
import type { WaitingRoomDoctor } from '../../../../services/api';
import { colors, radii, spacing } from '../../../../styles/theme';
import { isJustCalled } from '../boardPages';
import { useBoardLayout } from '../useBoardLayout';
import { BoardText } from './BoardText';

export function NowSeeing({ doctor }: { doctor: WaitingRoomDoctor }) {
  const { t } = useTranslation();
  const { scale } = useBoardLayout();
  const isHighlighted = useServerClock(nowMs => isJustCalled(doctor, nowMs));
  const { currentPatient, waitingPatients } = doctor;
  const color = isHighlighted ? 'waitingRoomBackground' : 'textOnPrimary';
  const title = t('queue.waitingRoom.nowSeeing');
  const caption =
    currentPatient?.initials ??
    t(
      `queue.waitingRoom.${waitingPatients.length > 0 ? 'callingShortly' : 'nobodyYet'}`,
    );
  const token =
    currentPatient && t('appointments.token', { token: currentPatient.token });

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={[title, token, caption].filter(Boolean).join(', ')}
      style={[
        styles.tile,
        isHighlighted && styles.highlighted,
        { borderRadius: radii.control * scale, padding: spacing.xs * scale },
      ]}
    >
      <BoardText size={14} weight="semiBold" color={color}>
        {title}
      </BoardText>
      <BoardText size={72} weight="bold" color={color}>
        {currentPatient?.token ?? '–'}
      </BoardText>
      <BoardText size={16} weight="medium" color={color}>
        {caption}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  highlighted: { backgroundColor: colors.surface },
});
