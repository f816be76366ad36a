import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useCurrentMember } from '../contexts/CurrentMemberContext';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useToast } from '../contexts/ToastContext';
import { api, type AppointmentView } from '../services/api';
import type { FeedEvent } from '../services/feed/connectFeed';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { selectOwnBookingIds } from '../shared/redux/ownBookingsSlice';
import { formatDateTime, formatTime } from '../shared/utils/dates';
import { joinDetails } from '../shared/utils/text';
import { useAlertPermissionRequest } from './useAlertPermissionRequest';
import { useToday } from './useServerClock';

/**
 * Returns the feed handler that announces a booking made elsewhere: as a toast while the app
 * is on screen, and otherwise as a notification, which never names the patient.
 */
export function useNewBookingAlert() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { notifications, permissions } = useDeviceServices();
  const requestAlertPermission = useAlertPermissionRequest();
  const member = useCurrentMember();
  const ownBookingIds = useAppSelector(selectOwnBookingIds);
  const today = useToday();

  function isRelevant({ id, doctorId }: FeedEvent): boolean {
    return (
      member.permissions.includes('run_consultations') &&
      (member.role !== 'doctor' || member.doctorId === doctorId) &&
      !ownBookingIds.includes(id)
    );
  }

  async function showAlert(appointment: AppointmentView) {
    const formatStart =
      appointment.serviceDate === today ? formatTime : formatDateTime;
    const time = formatStart(appointment.startsAt);
    const isPermitted =
      (await permissions.checkPermission('notifications')) === 'granted';

    if (AppState.currentState !== 'background') {
      const offer = {
        label: t('queue.alerts.turnOn'),
        onPress: requestAlertPermission,
      };
      showToast({
        kind: 'info',
        message: t('appointments.newBooking', {
          name: appointment.patientName,
          time,
        }),
        action: isPermitted ? undefined : offer,
      });
    } else if (isPermitted) {
      await notifications.showNotification({
        id: appointment.id,
        title: t('queue.alerts.newBooking'),
        body: joinDetails(time, appointment.doctorName),
      });
    }
  }

  return async function announceBooking(event: FeedEvent): Promise<void> {
    if (!isRelevant(event)) {
      return;
    }
    const { data: appointment } = await dispatch(
      api.endpoints.getAppointment.initiate(
        { appointmentId: event.id },
        { subscribe: false },
      ),
    );
    if (appointment) {
      await showAlert(appointment);
    }
  };
}
