import { api, type PasswordSession } from '../../services/api';
import type { AppThunk } from './rootReducer';
import {
  type Session,
  sessionEnded,
  sessionSchema,
  sessionStarted,
} from './sessionSlice';

export function startSession(session: Session): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.keychain.setSecret('session', JSON.stringify(session));
    dispatch(sessionStarted(session));
  };
}

/** Stored like a full session, because the OS may stop the app while the authenticator is open. */
export function startPasswordSession(session: PasswordSession): AppThunk {
  return startSession({
    accessToken: session.accessToken,
    stage: session.isEnrolled ? 'code' : 'enrolment',
  });
}

/** Ends the session on this device only. */
export function endSession({ wasRevoked = false } = {}): AppThunk {
  return async (dispatch, _getState, { services, clearCache }) => {
    dispatch(sessionEnded({ wasRevoked }));
    await Promise.all([
      services.keychain.deleteSecret('session'),
      services.notifications.cancelAllNotifications(),
      clearCache(),
    ]);
  };
}

/** Does not wait for the server: a session that it never hears of ends when idle. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { client }) => {
    client.post('/auth/signout').catch(() => undefined);
    await dispatch(endSession());
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    try {
      const json = await services.keychain.getSecret('session');
      if (json !== null) {
        dispatch(sessionStarted(sessionSchema.parse(JSON.parse(json))));
        return;
      }
    } catch (error) {
      services.crashReporter.captureError(error);
    }
    dispatch(sessionEnded({ wasRevoked: false }));
    dispatch(api.util.resetApiState());
  };
}
