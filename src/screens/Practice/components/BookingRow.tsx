import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusChip } from '../../../components/appointments/StatusChip';
import { TokenBadge } from '../../../components/appointments/TokenBadge';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { useCancelAppointment } from '../../../hooks/useCancelAppointment';
import { useDoctors } from '../../../hooks/useDoctors';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { AppointmentView } from '../../../services/api';
import { formatDateTime } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/theme';

/** A booking that its doctor cannot keep. Both actions leave its slot blocked. */
export function BookingRow({ appointment }: { appointment: AppointmentView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancelAppointment = useCancelAppointment();
  const isOffline = useIsOffline();
  const { id, patientName, doctorName, startsAt, status, token } = appointment;
  const doctor = useDoctors().find(item => item.id === appointment.doctorId);
  const isMovable = status === 'booked' || status === 'checked_in';

  function buildActionProps(action: 'reschedule' | 'cancel') {
    const label = t(`practice.bookings.${action}`);
    return {
      label,
      accessibilityLabel: t('practice.bookings.actionLabel', {
        action: label,
        name: patientName,
      }),
      isCompact: true,
      isDisabled: isOffline,
      style: layout.fill,
    };
  }

  return (
    <>
      <ListRow
        leading={<TokenBadge token={token} status={status} />}
        title={patientName}
        subtitle={joinDetails(
          formatDateTime(startsAt),
          doctor?.shortName ?? doctorName,
        )}
        trailing={status !== 'booked' && <StatusChip status={status} />}
      />
      {isMovable && (
        <View style={[layout.row, styles.actions]}>
          <Button
            {...buildActionProps('reschedule')}
            variant="secondary"
            onPress={() =>
              navigation.navigate('Reschedule', {
                appointmentId: id,
                shouldBlockSlot: true,
              })
            }
          />
          <Button
            {...buildActionProps('cancel')}
            variant="dangerText"
            onPress={() =>
              cancelAppointment(appointment, { shouldBlockSlot: true })
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
