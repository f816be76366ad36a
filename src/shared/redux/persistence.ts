import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type PersistConfig } from 'redux-persist';

import type { api } from '../../services/api';
import type { Keychain } from '../../services/device/DeviceServices';
import { createEncryptedStorage } from './encryptedStorage';
import type { RootState } from './rootReducer';

const WRITE_INTERVAL_MS = 500;
// Tomorrow's list is fetched up to two days before it is last needed.
const DAY_RETENTION_MS = 2 * 24 * 60 * 60 * 1000;

// Patient records must never be listed here: each opening is audited.
const PERSISTED_ENDPOINTS: (keyof typeof api.endpoints)[] = [
  'getCollectionSummary',
  'getCounterSummary',
  'getCurrentMember',
  'listAppointments',
  'listDoctors',
];

type CachedQuery = RootState['api']['queries'][string];

/** A launch restarts RTK Query's own expiry, so old days would otherwise stay for ever. */
function isExpiredDay(query: CachedQuery): boolean {
  const ageMs = Date.now() - (query?.fulfilledTimeStamp ?? 0);
  return query?.endpointName === 'listAppointments' && ageMs > DAY_RETENTION_MS;
}

/** Keeps each listed query's last data, also while its refetch is pending or has failed. */
function selectPersistedQueries({ queries }: RootState['api']) {
  const entries = Object.entries(queries)
    .filter(
      ([, query]) =>
        query?.data !== undefined &&
        !isExpiredDay(query) &&
        PERSISTED_ENDPOINTS.some(name => name === query.endpointName),
    )
    .map(([cacheKey, query]) => [
      cacheKey,
      { ...query, status: QueryStatus.fulfilled, error: undefined },
    ]);
  return {
    queries: Object.fromEntries(entries),
    mutations: {},
    provided: { tags: {}, keys: {} },
  };
}

export function createPersistConfig(
  keychain: Keychain,
): PersistConfig<RootState> {
  return {
    key: 'root',
    storage: createEncryptedStorage(keychain),
    whitelist: ['api', 'clock'],
    throttle: WRITE_INTERVAL_MS,
    transforms: [
      createTransform(selectPersistedQueries, null, { whitelist: ['api'] }),
    ],
    // RTK Query merges its own state, through `extractRehydrationInfo`.
    stateReconciler: (stored: Partial<RootState>, _previous, current) => ({
      ...current,
      clock: stored?.clock ?? current.clock,
    }),
  };
}
