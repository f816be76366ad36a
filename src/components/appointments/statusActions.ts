import type { StatusAction } from '../../hooks/useAppointmentActions';
import type {
  AppointmentStatus,
  AppointmentView,
  Permission,
} from '../../services/api';
import { t } from '../../shared/i18n';
import {
  formatDateTime,
  formatTime,
  toEpochMs,
  toIstDate,
} from '../../shared/utils/dates';

/** The action that moves an appointment forward. */
export const NEXT_ACTIONS: Partial<Record<AppointmentStatus, StatusAction>> = {
  booked: 'checkIn',
  checked_in: 'start',
  in_consultation: 'end',
};

export const ACTION_PERMISSIONS: Record<StatusAction, Permission> = {
  checkIn: 'book_appointments',
  start: 'run_consultations',
  end: 'run_consultations',
  noShow: 'run_consultations',
  undo: 'undo_appointments',
  moveToEnd: 'run_consultations',
  cancel: 'book_appointments',
};

/** Why the server would refuse `action` at `nowMs`, or null if it would not. */
export function getUnavailableReason(
  action: StatusAction,
  appointment: AppointmentView,
  nowMs: number,
): string | null {
  const { serviceDate, noShowAllowedAfter, undoAllowedUntil } = appointment;
  if (action === 'checkIn' && serviceDate !== toIstDate(nowMs)) {
    return t('appointments.unavailable.checkIn');
  }
  if (action === 'noShow' && nowMs <= toEpochMs(noShowAllowedAfter)) {
    const format =
      serviceDate === toIstDate(nowMs) ? formatTime : formatDateTime;
    return t('appointments.unavailable.noShow', {
      time: format(noShowAllowedAfter),
    });
  }
  if (action === 'undo' && nowMs > toEpochMs(undoAllowedUntil ?? 0)) {
    return t('appointments.unavailable.undo');
  }
  return null;
}
