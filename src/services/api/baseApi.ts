import type { Action } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  type CombinedState,
  createApi,
} from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';
import { REHYDRATE } from 'redux-persist';

import { type RequestError, toRequestError } from './requestError';

/** The part of the thunk `extra` argument that the base query uses. */
export interface ApiDependencies {
  client: AxiosInstance;
  isWriteBlocked(): boolean;
}

interface Request {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
}

const sendRequest: BaseQueryFn<Request, unknown, RequestError> = async (
  { body, ...config },
  { extra, signal, type },
) => {
  const { client, isWriteBlocked } = extra as ApiDependencies;
  if (type === 'mutation' && isWriteBlocked()) {
    return { error: { code: 'offline', message: 'write blocked offline' } };
  }
  try {
    const response = await client.request({ ...config, data: body, signal });
    return { data: response.data };
  } catch (error) {
    return { error: toRequestError(error) };
  }
};

const TAG_TYPES = [
  'Appointments',
  'Billing',
  'Clinic',
  'CurrentMember',
  'Doctors',
  'Patients',
  'Slots',
  'Staff',
  'WaitingQueue',
] as const;

interface RehydrateAction extends Action {
  payload?: { api?: CombinedState<{}, (typeof TAG_TYPES)[number], 'api'> };
}

export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // By default, one slow request would hold back every live update.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action: RehydrateAction) =>
    action.type === REHYDRATE ? action.payload?.api : undefined,
  endpoints: () => ({}),
});
