import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { useServerClock } from '../../../../hooks/useServerClock';
import type { WaitingRoomDoctor } from '../../../../services/api';
import { colors, radii, spacing } from '../../../../styles/theme';
import { isJustCalled } from '../boardPages';
import { useBoardLayout } from '../useBoardLayout';
import { BoardText } from './BoardText';

// At a scale of 1. Three digits of the largest size still fit a panel's width.
const MIN_TOKEN_SIZE = 72;
const MAX_TOKEN_SIZE = 112;
const TOKEN_SIZE_PER_TILE_HEIGHT = 0.52;

export function NowSeeing({ doctor }: { doctor: WaitingRoomDoctor }) {
  const { t } = useTranslation();
  const { scale } = useBoardLayout();
  const isHighlighted = useServerClock(nowMs => isJustCalled(doctor, nowMs));
  const [tileHeight, setTileHeight] = useState(0);
  const tokenSize = clamp(
    (tileHeight / scale) * TOKEN_SIZE_PER_TILE_HEIGHT,
    MIN_TOKEN_SIZE,
    MAX_TOKEN_SIZE,
  );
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
      onLayout={event => setTileHeight(event.nativeEvent.layout.height)}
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
      <BoardText size={tokenSize} weight="bold" color={color}>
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
