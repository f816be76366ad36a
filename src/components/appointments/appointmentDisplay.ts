import type { AppointmentStatus, AppointmentView } from '../../services/api';
import { t } from '../../shared/i18n';
import type { Tone } from '../../styles/theme';

export const STATUS_TONES: Record<AppointmentStatus, Tone> = {
  booked: 'info',
  checked_in: 'warning',
  in_consultation: 'primary',
  done: 'success',
  no_show: 'error',
  cancelled: 'neutral',
};

export function isPaid({ paymentState }: AppointmentView): boolean {
  return paymentState === 'paid_counter' || paymentState === 'paid_online';
}

export function describePayment(appointment: AppointmentView): string {
  return appointment.isRefundDue
    ? t('appointments.payment.refundDue')
    : t(`appointments.payment.${appointment.paymentState}`);
}

/** When the current wait or consultation began; null in any other status. */
export function getStatusStart(appointment: AppointmentView): string | null {
  switch (appointment.status) {
    case 'checked_in':
      return appointment.checkedInAt;
    case 'in_consultation':
      return appointment.startedAt;
    default:
      return null;
  }
}
