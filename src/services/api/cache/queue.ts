import { type AppointmentView, generatedApi } from '../generated/endpoints';
import { OFFLINE_RETENTION_SECONDS } from './retention';

/** The tags that a change to an appointment on `serviceDate` invalidates. */
export function getDayTags(serviceDate: string) {
  return [
    { type: 'Appointments' as const, id: serviceDate },
    { type: 'Slots' as const, id: serviceDate },
    'Billing' as const,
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

// A refusal invalidates every day, since it means that the cache was stale.
const appointmentMutation = {
  invalidatesTags: (appointment?: AppointmentView) =>
    appointment
      ? getDayTags(appointment.serviceDate)
      : (['Appointments', 'Slots'] as const),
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
      providesTags: result => [
        { type: 'Appointments', id: result?.serviceDate },
      ],
    },
    createAppointment: {
      invalidatesTags: result => [
        ...appointmentMutation.invalidatesTags(result),
        'Patients',
      ],
    },
    checkInPatient: appointmentMutation,
    startConsultation: appointmentMutation,
    endConsultation: appointmentMutation,
    markNoShow: appointmentMutation,
    undoFinalStatus: appointmentMutation,
  },
});
