import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../contexts/ConfirmationContext';
import { useToast } from '../contexts/ToastContext';
import { api, type AppointmentView } from '../services/api';
import { updateCachedAppointment } from '../services/api/cache/queue';
import { useAppDispatch } from '../shared/redux/hooks';
import { formatDateTime } from '../shared/utils/dates';
import { useAppointmentFailure } from './useAppointmentFailure';

/** Returns a function that asks, cancels, and resolves to whether it cancelled. */
export function useCancelAppointment() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showFailure = useAppointmentFailure();

  return async function cancelAppointment(
    appointment: AppointmentView,
    { shouldBlockSlot = false } = {},
  ): Promise<boolean> {
    const name = appointment.patientName;
    const isConfirmed = await requestConfirmation({
      title: t('appointments.confirmCancel.title', { name }),
      message: t(
        `appointments.confirmCancel.${shouldBlockSlot ? 'slotBlocked' : 'slotOpened'}`,
        {
          time: formatDateTime(appointment.startsAt),
          doctor: appointment.doctorName,
        },
      ),
      confirmLabel: t('appointments.actions.cancel'),
      cancelLabel: t('appointments.confirmCancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    const request = api.endpoints.cancelAppointment.initiate({
      appointmentId: appointment.id,
      cancelRequest: { shouldBlockSlot, expectedSlotId: appointment.slotId },
    });
    try {
      const cancelled = await dispatch(request).unwrap();
      dispatch(updateCachedAppointment(cancelled));
      showToast({
        message: t(
          `appointments.${cancelled.isRefundDue ? 'cancelledWithRefund' : 'cancelled'}`,
          { name },
        ),
      });
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    }
  };
}
