import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import {
  describePayment,
  isPaid,
  STATUS_TONES,
} from '../../../components/appointments/appointmentDisplay';
import { NEXT_ACTIONS } from '../../../components/appointments/statusActions';
import { useElapsedMinutes } from '../../../components/appointments/useElapsedMinutes';
import { AppText } from '../../../components/common/AppText';
import { Chip } from '../../../components/common/Chip';
import type { AppointmentView } from '../../../services/api';
import { t } from '../../../shared/i18n';
import { formatDuration } from '../../../shared/i18n/formatters';
import {
  colors,
  radii,
  shadows,
  spacing,
  type Tone,
} from '../../../styles/theme';
import { SwipeToAdvance } from './SwipeToAdvance';

const LONG_WAIT_MINUTES = 30;

interface FlowCardProps {
  appointment: AppointmentView;
  doctorName: string;
  onOpen(appointmentId: string): void;
}

interface ChipContent {
  label: string;
  tone: Tone;
}

function describeElapsedTime(
  { status }: AppointmentView,
  elapsedMinutes: number,
): ChipContent {
  const isLongWait =
    status === 'checked_in' && elapsedMinutes >= LONG_WAIT_MINUTES;
  return {
    label: formatDuration(elapsedMinutes),
    tone: isLongWait ? 'error' : STATUS_TONES[status],
  };
}

function describePaymentChip(appointment: AppointmentView): ChipContent {
  return isPaid(appointment) && !appointment.isRefundDue
    ? { label: t('queue.flow.paid'), tone: 'success' }
    : { label: describePayment(appointment), tone: 'warning' };
}

function Card({ appointment, doctorName, onOpen }: FlowCardProps) {
  const { token, patientName, status } = appointment;
  const nextAction = NEXT_ACTIONS[status];
  const elapsedMinutes = useElapsedMinutes(appointment);
  const chip =
    elapsedMinutes === null
      ? describePaymentChip(appointment)
      : describeElapsedTime(appointment, elapsedMinutes);
  const label = [
    patientName,
    t(`appointments.status.${status}`),
    chip.label,
    t('appointments.token', { token }),
    doctorName,
  ].join(', ');

  // The gesture handler's own Pressable, so that a swipe cancels the press.
  // Its native view does not translate `aria-` props.
  const card = (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={() => onOpen(appointment.id)}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <View style={styles.top}>
        <AppText variant="subheading" weight="bold">
          {token}
        </AppText>
        <Chip {...chip} />
      </View>
      <AppText weight="semiBold" numberOfLines={2} style={styles.name}>
        {patientName}
      </AppText>
      <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
        {doctorName}
      </AppText>
    </Pressable>
  );

  return nextAction ? (
    <SwipeToAdvance action={nextAction} appointment={appointment}>
      {card}
    </SwipeToAdvance>
  ) : (
    card
  );
}

export const FlowCard = memo(Card);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 104,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  pressed: { backgroundColor: colors.primaryTint },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  name: { flexGrow: 1, marginTop: 2, fontSize: 15, lineHeight: 20 },
});
