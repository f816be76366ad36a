import { createSlice } from '@reduxjs/toolkit';

import { api } from '../../services/api';

const MAX_ID_COUNT = 20;

/** The ids of this device's latest bookings, recorded before the feed can report them. */
export const ownBookingsSlice = createSlice({
  name: 'ownBookings',
  initialState: [] as string[],
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      api.endpoints.createAppointment.matchPending,
      (ids, { meta }) =>
        [...ids, meta.arg.originalArgs.bookingRequest.id].slice(-MAX_ID_COUNT),
    ),
  selectors: { selectOwnBookingIds: ids => ids },
});

export const { selectOwnBookingIds } = ownBookingsSlice.selectors;
