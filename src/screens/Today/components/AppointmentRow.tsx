import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { describePayment } from '../../../components/appointments/appointmentDisplay';
import { NextActionButton } from '../../../components/appointments/NextActionButton';
import { NEXT_ACTIONS } from '../../../components/appointments/statusActions';
import { StatusChip } from '../../../components/appointments/StatusChip';
import { TokenBadge } from '../../../components/appointments/TokenBadge';
import { useElapsedMinutes } from '../../../components/appointments/useElapsedMinutes';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import type { AppointmentView } from '../../../services/api';
import { formatDuration } from '../../../shared/i18n/formatters';
import { formatTime } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/theme';

interface AppointmentRowProps {
  appointment: AppointmentView;
  doctorName: string;
  onOpen(appointmentId: string): void;
}

function Row({ appointment, doctorName, onOpen }: AppointmentRowProps) {
  const { status, token, patientName, startsAt, paymentState } = appointment;
  const nextAction = NEXT_ACTIONS[status];
  const elapsedMinutes = useElapsedMinutes(appointment);
  const isPaymentRelevant = paymentState !== 'unpaid' || status === 'done';

  return (
    <View style={styles.row}>
      <Touchable onPress={() => onOpen(appointment.id)} style={styles.summary}>
        <TokenBadge token={token} status={status} />
        <View style={layout.fill}>
          <AppText variant="title" numberOfLines={2}>
            {patientName}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {joinDetails(formatTime(startsAt), doctorName)}
          </AppText>
          <View style={styles.status}>
            <StatusChip status={status} />
            <AppText variant="secondary" color="textSecondary">
              {joinDetails(
                elapsedMinutes !== null && formatDuration(elapsedMinutes),
                isPaymentRelevant && describePayment(appointment),
              )}
            </AppText>
          </View>
        </View>
      </Touchable>
      {nextAction && (
        <NextActionButton
          action={nextAction}
          appointment={appointment}
          style={styles.action}
        />
      )}
    </View>
  );
}

/** Omits `queuePosition`, which a row does not show and which one Start changes for many. */
function flattenProps({ appointment, ...otherProps }: AppointmentRowProps) {
  return { ...appointment, ...otherProps, queuePosition: null };
}

export const AppointmentRow = memo(Row, (previous, next) =>
  shallowEqual(flattenProps(previous), flattenProps(next)),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  action: { marginRight: spacing.md },
});
