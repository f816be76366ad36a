import { generatedApi } from '../generated/endpoints';
import { OFFLINE_RETENTION_SECONDS } from './retention';

generatedApi.enhanceEndpoints({
  endpoints: {
    getCurrentMember: {
      providesTags: ['CurrentMember'],
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    },
  },
});
