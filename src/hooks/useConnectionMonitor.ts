import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';

import { api, useCheckHealthQuery } from '../services/api';
import { networkChanged } from '../shared/redux/connectionSlice';
import { useAppDispatch } from '../shared/redux/hooks';
import { useIsOffline } from './useIsOffline';

const PROBE_INTERVAL_MS = 3000;

// Otherwise the library probes a third-party host; the health route serves that purpose.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tracks connectivity, and refetches what is on screen when it returns. */
export function useConnectionMonitor(): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) =>
        dispatch(networkChanged(isConnected !== false)),
      ),
    [dispatch],
  );

  useCheckHealthQuery(undefined, {
    skip: !isOffline,
    pollingInterval: PROBE_INTERVAL_MS,
  });

  useEffect(() => {
    if (!isOffline) {
      dispatch(api.internalActions.onOnline());
    }
  }, [dispatch, isOffline]);
}
