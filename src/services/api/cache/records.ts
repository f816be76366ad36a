import { generatedApi } from '../generated/endpoints';

const RECALLS_TAG = { type: 'Patients', id: 'recalls' } as const;

generatedApi.enhanceEndpoints({
  endpoints: {
    searchPatients: { providesTags: ['Patients'] },
    listRecentPatients: { providesTags: ['Patients'] },
    listDueRecalls: { providesTags: [RECALLS_TAG] },
    // Appointments and ledger rows carry the patient's name.
    updatePatient: { invalidatesTags: ['Patients', 'Appointments', 'Billing'] },
    createRecall: { invalidatesTags: [RECALLS_TAG] },
    setRecallStatus: { invalidatesTags: [RECALLS_TAG] },
  },
});
