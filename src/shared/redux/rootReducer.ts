import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api } from '../../services/api';
import type { ApiDependencies } from '../../services/api/baseApi';
import type { DeviceServices } from '../../services/device/DeviceServices';
import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { ownBookingsSlice } from './ownBookingsSlice';
import { sessionSlice } from './sessionSlice';

export const rootReducer = combineSlices(
  api,
  clockSlice,
  connectionSlice,
  ownBookingsSlice,
  sessionSlice,
);

export interface ThunkDependencies extends ApiDependencies {
  services: DeviceServices;
  /** Drops all server data, from memory and from disk. */
  clearCache(): Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
