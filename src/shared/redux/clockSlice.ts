import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// The Date header has a resolution of one second, and arrives after some latency.
const OFFSET_TOLERANCE_MS = 3000;

export const clockSlice = createSlice({
  name: 'clock',
  /** `offsetMs` is the server's time minus the device's. */
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured(state, { payload: offsetMs }: PayloadAction<number>) {
      if (Math.abs(offsetMs - state.offsetMs) > OFFSET_TOLERANCE_MS) {
        state.offsetMs = offsetMs;
      }
    },
  },
  selectors: { selectClockOffsetMs: state => state.offsetMs },
});

export const { clockOffsetMeasured } = clockSlice.actions;
export const { selectClockOffsetMs } = clockSlice.selectors;
