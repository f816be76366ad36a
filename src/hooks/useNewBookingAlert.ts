import { useTranslation } from 'react-i18next';

import { useCurrentMember } from '../contexts/CurrentMemberContext';
import { useToast } from '../contexts/ToastContext';
import { api } from '../services/api';
import type { FeedEvent } from '../services/feed/connectFeed';
import { useAppDispatch } from '../shared/redux/hooks';
import { formatDateTime, formatTime } from '../shared/utils/dates';
import { useToday } from './useServerClock';

/** Returns the feed handler that announces a booking from the patient app. */
export function useNewBookingAlert() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const member = useCurrentMember();
  const today = useToday();

  return async function announceBooking(event: FeedEvent): Promise<void> {
    const isVisible =
      member.permissions.includes('run_consultations') &&
      (member.role !== 'doctor' || member.doctorId === event.doctorId);
    if (!isVisible) {
      return;
    }
    const { data: appointment } = await dispatch(
      api.endpoints.getAppointment.initiate(
        { appointmentId: event.id },
        { subscribe: false },
      ),
    );
    if (appointment?.source === 'app') {
      const formatStart =
        appointment.serviceDate === today ? formatTime : formatDateTime;
      showToast({
        kind: 'info',
        message: t('appointments.newBooking', {
          name: appointment.patientName,
          time: formatStart(appointment.startsAt),
        }),
      });
    }
  };
}
