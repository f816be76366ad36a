import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectHasNetwork: state => state.hasNetwork,
    selectIsOffline: state => !state.hasNetwork || !state.isServerReachable,
  },
});

export const { networkChanged, reachabilityChanged } = connectionSlice.actions;
export const { selectHasNetwork, selectIsOffline } = connectionSlice.selectors;
