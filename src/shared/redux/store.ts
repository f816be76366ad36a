import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { api } from '../../services/api';
import { createApiClient } from '../../services/api/client';
import type { DeviceServices } from '../../services/device/DeviceServices';
import { clockOffsetMeasured } from './clockSlice';
import { reachabilityChanged, selectIsOffline } from './connectionSlice';
import { createPersistConfig } from './persistence';
import {
  type AppDispatch,
  rootReducer,
  type RootState,
  type ThunkDependencies,
} from './rootReducer';
import { selectAccessToken, selectSessionStage } from './sessionSlice';
import { endSession, restoreSession } from './sessionThunks';
import { sessionScopeMiddleware } from './waitingRoomStage';

/** The session stage is `restoring` until the cache and the keychain have been read. */
export function createStore(services: DeviceServices) {
  const getState = (): RootState => store.getState();
  const dispatch: AppDispatch = (action: Parameters<AppDispatch>[0]) =>
    store.dispatch(action);

  const dependencies: ThunkDependencies = {
    services,
    client: createApiClient({
      apiUrl: services.config.apiUrl,
      getAccessToken: () => selectAccessToken(getState()),
      onResponse(serverTimeMs) {
        dispatch(reachabilityChanged(true));
        dispatch(clockOffsetMeasured(serverTimeMs - Date.now()));
      },
      onUnreachable: () => dispatch(reachabilityChanged(false)),
      onSessionRejected: () => dispatch(endSession({ wasRevoked: true })),
    }),
    isWriteBlocked: () =>
      selectSessionStage(getState()) === 'signedIn' &&
      selectIsOffline(getState()),
    async clearCache() {
      dispatch(api.util.resetApiState());
      await persistor.flush();
    },
  };

  const store = configureStore({
    reducer: persistReducer(
      createPersistConfig(services.keychain),
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole query cache on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware, sessionScopeMiddleware),
  });
  const persistor = persistStore(store, null, () => dispatch(restoreSession()));
  return store;
}
