import { listDates, toIstDate } from '../../../shared/utils/dates';
import {
  type ClinicPhotoView,
  generatedApi,
  type SlotView,
} from '../generated/endpoints';
import { OFFLINE_RETENTION_SECONDS } from './retention';

const PHOTOS_TAG = { type: 'Clinic', id: 'photos' } as const;
const DEPARTMENTS_TAG = { type: 'Doctors', id: 'departments' } as const;
const SLOT_SUMMARY_TAG = { type: 'Slots', id: 'summary' } as const;

// A doctor decides the clinic's status, a login's patients and the names on appointments.
const doctorMutation = {
  invalidatesTags: [
    'Doctors',
    'Clinic',
    'CurrentMember',
    'Appointments',
    'Slots',
  ] as const,
};

const slotMutation = {
  invalidatesTags: (slot?: SlotView) =>
    slot ? [SLOT_SUMMARY_TAG] : (['Slots'] as const),
};

/** Shows a changed slot at once, without refetching its day. */
export function updateCachedSlot(slot: SlotView) {
  return generatedApi.util.updateQueryData(
    'listSlots',
    { doctorId: slot.doctorId, date: toIstDate(slot.startsAt) },
    day => {
      day.items = day.items.map(item => (item.id === slot.id ? slot : item));
    },
  );
}

/** A refetch may have listed `photo` already, if the response to an earlier attempt was lost. */
export function appendCachedPhoto(photo: ClinicPhotoView) {
  return generatedApi.util.updateQueryData(
    'listClinicPhotos',
    undefined,
    photos => {
      photos.items = [
        ...photos.items.filter(({ id }) => id !== photo.id),
        photo,
      ];
    },
  );
}

generatedApi.enhanceEndpoints({
  endpoints: {
    getClinic: { providesTags: ['Clinic'] },
    getSetupChecklist: { providesTags: ['Clinic'] },
    updateClinic: { invalidatesTags: ['Clinic', 'CurrentMember'] },

    listClinicPhotos: { providesTags: [PHOTOS_TAG] },
    setCoverPhoto: { invalidatesTags: [PHOTOS_TAG] },
    deleteClinicPhoto: { invalidatesTags: [PHOTOS_TAG] },

    listDepartments: { providesTags: [DEPARTMENTS_TAG] },
    createDepartment: { invalidatesTags: [DEPARTMENTS_TAG] },
    renameDepartment: { invalidatesTags: [DEPARTMENTS_TAG] },
    deleteDepartment: { invalidatesTags: [DEPARTMENTS_TAG] },

    listDoctors: {
      providesTags: ['Doctors'],
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    },
    createDoctor: doctorMutation,
    updateDoctor: doctorMutation,
    deactivateDoctor: doctorMutation,
    reactivateDoctor: doctorMutation,
    listUpcomingAppointments: {
      providesTags: result => [
        'Appointments',
        ...(result?.items ?? []).map(({ serviceDate }) => ({
          type: 'Appointments' as const,
          id: serviceDate,
        })),
      ],
    },

    listSlots: {
      providesTags: (_result, _error, { date }) => [
        { type: 'Slots', id: date },
      ],
    },
    getSlotSummary: { providesTags: [SLOT_SUMMARY_TAG] },
    blockSlot: slotMutation,
    unblockSlot: slotMutation,
    previewBulkSlots: {
      keepUnusedDataFor: 0,
      // Bookings change only a block's preview.
      providesTags: (_result, _error, { bulkSlotRequest: request }) =>
        request.action === 'block'
          ? listDates(request.startDate, request.endDate).map(id => ({
              type: 'Slots',
              id,
            }))
          : [],
    },
    applyBulkSlots: { invalidatesTags: ['Slots'] },
  },
});
