import { isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';

import { isApiError } from '../../services/api';
import type { AppDispatch, AppThunk, RootState } from './rootReducer';
import { selectAccessToken, selectSessionStage } from './sessionSlice';
import { startSession } from './sessionThunks';

type SwitchableStage = 'signedIn' | 'waitingRoom';

const STAGES_BY_SCOPE: Partial<Record<string, SwitchableStage>> = {
  full: 'signedIn',
  waiting_room: 'waitingRoom',
};

/** Enters or leaves the board. The cache is dropped, so that the board's phone holds no name. */
export function switchStage(stage: SwitchableStage): AppThunk {
  return async (dispatch, getState, { services, clearCache }) => {
    const accessToken = selectAccessToken(getState());
    if (accessToken === null || selectSessionStage(getState()) === stage) {
      return;
    }
    await dispatch(startSession({ accessToken, stage }));
    await Promise.all([
      clearCache(),
      services.notifications.cancelAllNotifications(),
    ]);
  };
}

/** Follows the server's scope, after the response to opening or leaving the board was lost. */
export const sessionScopeMiddleware: Middleware<
  object,
  RootState,
  AppDispatch
> =
  ({ dispatch }) =>
  next =>
  action => {
    if (
      isRejectedWithValue(action) &&
      isApiError(action.payload, 'wrong_scope')
    ) {
      const stage = STAGES_BY_SCOPE[action.payload.sessionScope ?? ''];
      if (stage) {
        dispatch(switchStage(stage));
      }
    }
    return next(action);
  };
