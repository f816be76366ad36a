import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../contexts/ConfirmationContext';
import { useHasPermission } from '../contexts/CurrentMemberContext';
import { useToast } from '../contexts/ToastContext';
import { api, type AppointmentView, isApiError } from '../services/api';
import { updateCachedAppointment } from '../services/api/cache/queue';
import { formatWaitEstimate } from '../shared/i18n/formatWaitEstimate';
import { useAppDispatch } from '../shared/redux/hooks';
import { joinDetails } from '../shared/utils/text';
import { useAppointmentFailure } from './useAppointmentFailure';
import { useCancelAppointment } from './useCancelAppointment';

export type StatusAction =
  'checkIn' | 'start' | 'end' | 'noShow' | 'undo' | 'moveToEnd' | 'cancel';

/** Returns a function that runs a status change, with its prompts and messages. */
export function useAppointmentActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showFailure = useAppointmentFailure();
  const cancelAppointment = useCancelAppointment();
  const canCreateRecalls = useHasPermission('create_recalls');

  async function sendChange(
    endpointName:
      | 'checkInPatient'
      | 'endConsultation'
      | 'markNoShow'
      | 'undoFinalStatus'
      | 'moveToQueueEnd',
    { id }: AppointmentView,
  ) {
    const request = api.endpoints[endpointName].initiate({ appointmentId: id });
    dispatch(updateCachedAppointment(await dispatch(request).unwrap()));
  }

  async function checkInPatient(appointment: AppointmentView) {
    await sendChange('checkInPatient', appointment);
    const { data: estimate } = await dispatch(
      api.endpoints.getWaitEstimate.initiate(
        { appointmentId: appointment.id },
        { subscribe: false, forceRefetch: true },
      ),
    );
    showToast({
      message: joinDetails(
        t('appointments.checkedIn', { token: appointment.token }),
        estimate && formatWaitEstimate(estimate),
      ),
    });
  }

  async function moveToQueueEnd(appointment: AppointmentView) {
    await sendChange('moveToQueueEnd', appointment);
    showToast({
      message: t('appointments.movedToEnd', { name: appointment.patientName }),
    });
  }

  async function startConsultation(
    appointment: AppointmentView,
    endAppointmentId?: string,
  ): Promise<void> {
    const request = api.endpoints.startConsultation.initiate({
      appointmentId: appointment.id,
      startRequest: { endAppointmentId },
    });
    try {
      dispatch(updateCachedAppointment(await dispatch(request).unwrap()));
    } catch (error) {
      if (!isApiError(error, 'doctor_busy') || !error.currentAppointment) {
        throw error;
      }
      const current = error.currentAppointment;
      const isConfirmed = await requestConfirmation({
        title: t('appointments.confirmEndFirst.title', {
          doctor: current.doctorName,
          current: current.patientName,
        }),
        message: t('appointments.confirmEndFirst.message', {
          name: appointment.patientName,
        }),
        confirmLabel: t('appointments.confirmEndFirst.confirm'),
      });
      if (isConfirmed) {
        await startConsultation(appointment, current.id);
      }
    }
  }

  async function endConsultation(appointment: AppointmentView) {
    await sendChange('endConsultation', appointment);
    const { patientId, patientName, doctorId } = appointment;
    const addRecall = {
      label: t('appointments.sheet.addRecall'),
      onPress: () =>
        navigation.navigate('AddRecall', { patientId, patientName, doctorId }),
    };
    showToast({
      message: t('appointments.ended', { name: patientName }),
      action: canCreateRecalls ? addRecall : undefined,
    });
  }

  async function markNoShow(appointment: AppointmentView) {
    const isConfirmed = await requestConfirmation({
      title: t('appointments.confirmNoShow.title', {
        name: appointment.patientName,
      }),
      message: t('appointments.confirmNoShow.message', {
        token: appointment.token,
      }),
      confirmLabel: t('appointments.confirmNoShow.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendChange('markNoShow', appointment);
    }
  }

  const handlers: Record<
    StatusAction,
    (appointment: AppointmentView) => Promise<unknown>
  > = {
    checkIn: checkInPatient,
    start: startConsultation,
    end: endConsultation,
    noShow: markNoShow,
    undo: appointment => sendChange('undoFinalStatus', appointment),
    moveToEnd: moveToQueueEnd,
    cancel: cancelAppointment,
  };

  return function runAction(
    action: StatusAction,
    appointment: AppointmentView,
  ) {
    return handlers[action](appointment).catch(showFailure);
  };
}
