import { useTranslation } from 'react-i18next';

import { TokenBadge } from '../../../components/appointments/TokenBadge';
import { ListRow } from '../../../components/common/ListRow';
import type { AppointmentView } from '../../../services/api';
import { formatDateTime, formatTime } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';

interface BillingAppointmentRowProps {
  appointment: AppointmentView;
  /** In a list of one day, the status takes the place of the date. */
  isInDayList?: boolean;
  onPress?(): void;
}

/** Names an appointment without opening its patient's record. */
export function BillingAppointmentRow({
  appointment,
  isInDayList,
  onPress,
}: BillingAppointmentRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={appointment.patientName}
      subtitle={joinDetails(
        isInDayList
          ? formatTime(appointment.startsAt)
          : formatDateTime(appointment.startsAt),
        isInDayList && t(`appointments.status.${appointment.status}`),
        appointment.doctorName,
      )}
      leading={
        <TokenBadge token={appointment.token} status={appointment.status} />
      }
      onPress={onPress}
    />
  );
}
