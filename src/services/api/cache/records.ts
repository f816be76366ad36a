import { generatedApi } from '../generated/endpoints';

generatedApi.enhanceEndpoints({
  endpoints: { searchPatients: { providesTags: ['Patients'] } },
});
