import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Touchable } from '../../../../components/common/Touchable';
import type { SlotView } from '../../../../services/api';
import { formatTime } from '../../../../shared/utils/dates';
import { colors, radii, spacing, tones } from '../../../../styles/theme';
import { SLOT_TONES } from '../slotDisplay';

interface SlotCellProps {
  slot: SlotView;
  patientName: string | undefined;
  isOver: boolean;
  isSaving: boolean;
  onPress(): void;
}

export function SlotCell({
  slot,
  patientName,
  isOver,
  isSaving,
  onPress,
}: SlotCellProps) {
  const { t } = useTranslation();
  const time = formatTime(slot.startsAt);
  const isExpired = isOver && slot.state !== 'booked';
  const stateText = t(
    isExpired ? 'practice.slots.over' : `practice.slots.states.${slot.state}`,
  );
  const tone = isExpired ? 'neutral' : SLOT_TONES[slot.state];
  return (
    <View style={styles.column}>
      <Touchable
        aria-label={[time, stateText, patientName].filter(Boolean).join(', ')}
        aria-busy={isSaving}
        disabled={isExpired || isSaving}
        onPress={() => onPress()}
        style={[
          styles.cell,
          styles[isExpired ? 'expired' : slot.state],
          isSaving && styles.saving,
        ]}
      >
        <AppText
          weight="semiBold"
          color={isExpired ? 'textSecondary' : 'text'}
          isCentered
        >
          {time}
        </AppText>
        <AppText
          variant="chip"
          weight="medium"
          tone={tone}
          numberOfLines={1}
          isCentered
        >
          {patientName ?? stateText}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '33.33%', padding: spacing.xs },
  cell: { padding: 6, borderRadius: radii.control, borderWidth: 1 },
  open: { backgroundColor: colors.surface, borderColor: colors.divider },
  booked: {
    backgroundColor: tones.info.background,
    borderColor: tones.info.foreground,
  },
  blocked: {
    backgroundColor: tones.error.background,
    borderColor: tones.error.foreground,
    borderStyle: 'dashed',
  },
  expired: { borderColor: colors.divider },
  saving: { opacity: 0.5 },
});
