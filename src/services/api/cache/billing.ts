import { generatedApi } from '../generated/endpoints';

generatedApi.enhanceEndpoints({ endpoints: {} });
