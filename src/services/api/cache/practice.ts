import { generatedApi } from '../generated/endpoints';
import { OFFLINE_RETENTION_SECONDS } from './retention';

generatedApi.enhanceEndpoints({
  endpoints: {
    listDoctors: {
      providesTags: ['Doctors'],
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    },
    listSlots: {
      providesTags: (_result, _error, { date }) => [
        { type: 'Slots', id: date },
      ],
    },
  },
});
