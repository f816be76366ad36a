import axios, { type AxiosInstance, isAxiosError, isCancel } from 'axios';

import { toRequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  getAccessToken(): string | null;
  /** `serverTimeMs` is NaN if the response has no Date header. */
  onResponse(serverTimeMs: number): void;
  onUnreachable(): void;
  onSessionRejected(): void;
}

export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });

  function buildAuthorization(): string | undefined {
    const accessToken = options.getAccessToken();
    return accessToken === null ? undefined : `Bearer ${accessToken}`;
  }

  client.interceptors.request.use(
    config => {
      config.headers.Authorization = buildAuthorization();
      return config;
    },
    null,
    { synchronous: true },
  );

  client.interceptors.response.use(
    response => {
      options.onResponse(Date.parse(response.headers.date));
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && !isCancel(error)) {
        const { code } = toRequestError(error);
        if (code === 'unreachable') {
          options.onUnreachable();
        } else if (
          code === 'unauthenticated' &&
          // A late response for a previous session must not end the current one.
          error.config?.headers.Authorization === buildAuthorization()
        ) {
          options.onSessionRejected();
        }
      }
      throw error;
    },
  );

  return client;
}
