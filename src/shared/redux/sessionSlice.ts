import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const sessionSchema = z.object({
  accessToken: z.string(),
  stage: z.enum(['enrolment', 'code', 'signedIn', 'waitingRoom']),
});

export type Session = z.infer<typeof sessionSchema>;

interface SessionState {
  stage: Session['stage'] | 'restoring' | 'signedOut';
  accessToken: string | null;
  /** The server ended the last session; the user did not sign out. */
  wasRevoked: boolean;
  wasAccountDeleted?: boolean;
}

const initialState: SessionState = {
  stage: 'restoring',
  accessToken: null,
  wasRevoked: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Session>) => ({
      ...action.payload,
      wasRevoked: false,
    }),
    sessionEnded: (_state, action: PayloadAction<{ wasRevoked: boolean }>) => ({
      stage: 'signedOut' as const,
      accessToken: null,
      wasRevoked: action.payload.wasRevoked,
    }),
    accountDeleted(state) {
      state.wasAccountDeleted = true;
    },
  },
  selectors: {
    selectWasAccountDeleted: state => state.wasAccountDeleted,
    selectSessionStage: state => state.stage,
    selectAccessToken: state => state.accessToken,
    selectWasSessionRevoked: state => state.wasRevoked,
  },
});

export const { accountDeleted, sessionStarted, sessionEnded } =
  sessionSlice.actions;
export const {
  selectSessionStage,
  selectAccessToken,
  selectWasAccountDeleted,
  selectWasSessionRevoked,
} = sessionSlice.selectors;
