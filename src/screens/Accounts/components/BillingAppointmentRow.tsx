import { TokenBadge } from '../../../components/appointments/TokenBadge';
import { ListRow } from '../../../components/common/ListRow';
import type { AppointmentView } from '../../../services/api';
import { formatDateTime } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';

interface BillingAppointmentRowProps {
  appointment: AppointmentView;
  onPress?(): void;
}

/** Names an appointment without opening its patient's record. */
export function BillingAppointmentRow({
  appointment,
  onPress,
}: BillingAppointmentRowProps) {
  return (
    <ListRow
      title={appointment.patientName}
      subtitle={joinDetails(
        formatDateTime(appointment.startsAt),
        appointment.doctorName,
      )}
      leading={
        <TokenBadge token={appointment.token} status={appointment.status} />
      }
      onPress={onPress}
    />
  );
}
