import { isApiError, UNKNOWN_OUTCOME_CODES } from '../apiError';
import { type AppointmentView, generatedApi } from '../generated/endpoints';
import { OFFLINE_RETENTION_SECONDS } from './retention';

/** The tags that a change to an appointment on `serviceDate` invalidates. */
export function getDayTags(serviceDate: string) {
  return [
    { type: 'Appointments' as const, id: serviceDate },
    { type: 'Slots' as const, id: serviceDate },
    'Billing' as const,
    'WaitingQueue' as const,
  ];
}

/** Shows a changed appointment at once, without waiting for its day's refetch. */
export function updateCachedAppointment(appointment: AppointmentView) {
  return generatedApi.util.updateQueryData(
    'listAppointments',
    { date: appointment.serviceDate },
    day => {
      day.items = day.items.map(item =>
        item.id === appointment.id ? appointment : item,
      );
    },
  );
}

/** The tags that a change on an unknown day invalidates. */
export const ALL_DAY_TAGS = [
  'Appointments',
  'Slots',
  'Billing',
  'WaitingQueue',
] as const;

/**
 * A refusal means that the cache was stale. An outage invalidates nothing,
 * since that would drop the days that are cached for offline use.
 */
function getRefusalTags(error: unknown) {
  return isApiError(error, 'offline', ...UNKNOWN_OUTCOME_CODES)
    ? []
    : ALL_DAY_TAGS;
}

const appointmentMutation = {
  invalidatesTags: (
    appointment: AppointmentView | undefined,
    error: unknown,
  ) =>
    appointment ? getDayTags(appointment.serviceDate) : getRefusalTags(error),
};

generatedApi.enhanceEndpoints({
  endpoints: {
    listAppointments: {
      providesTags: (_result, _error, { date }) => [
        { type: 'Appointments', id: date },
      ],
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    },
    getAppointment: {
      // Until the appointment is found, a change on any day may concern it.
      providesTags: result =>
        result
          ? [{ type: 'Appointments', id: result.serviceDate }]
          : ALL_DAY_TAGS,
    },
    getWaitEstimate: { providesTags: ['WaitingQueue'] },
    getWaitingRoom: { providesTags: ['WaitingQueue'] },
    createExtraSlot: { invalidatesTags: ['Slots'] },
    createAppointment: {
      invalidatesTags: (result, error) => [
        ...appointmentMutation.invalidatesTags(result, error),
        'Patients',
      ],
    },
    checkInPatient: appointmentMutation,
    startConsultation: appointmentMutation,
    endConsultation: appointmentMutation,
    markNoShow: appointmentMutation,
    undoFinalStatus: appointmentMutation,
    moveToQueueEnd: appointmentMutation,
    cancelAppointment: appointmentMutation,
    // The result does not name the day that the appointment left.
    rescheduleAppointment: {
      invalidatesTags: (result, error) =>
        result ? ALL_DAY_TAGS : getRefusalTags(error),
    },
  },
});
