import { useTranslation } from 'react-i18next';

import { useToast } from '../contexts/ToastContext';
import { type ApiError, isApiError } from '../services/api';
import { updateCachedAppointment } from '../services/api/cache/queue';
import { getErrorMessage } from '../shared/i18n/errorMessages';
import { useAppDispatch } from '../shared/redux/hooks';
import { formatDateTime } from '../shared/utils/dates';

/** Another device changed the appointment before this one's request arrived. */
export function isStaleAppointmentError(error: unknown): error is ApiError {
  return isApiError(error, 'invalid_transition', 'appointment_moved');
}

/** Returns a function that explains a refused action, and shows the current state. */
export function useAppointmentFailure() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return function showFailure(error: unknown): void {
    if (!isStaleAppointmentError(error) || !error.currentAppointment) {
      showToast({ kind: 'error', message: getErrorMessage(error) });
      return;
    }
    const current = error.currentAppointment;
    dispatch(updateCachedAppointment(current));
    showToast({
      kind: 'info',
      message:
        error.code === 'appointment_moved'
          ? t('appointments.movedElsewhere', {
              name: current.patientName,
              time: formatDateTime(current.startsAt),
              doctor: current.doctorName,
            })
          : t('appointments.changedElsewhere', {
              name: current.patientName,
              status: t(`appointments.status.${current.status}`),
            }),
    });
  };
}
