import { isApiError } from '../../services/api';
import { t } from '.';

/** The user's text for a failed request. The server's own message is never shown. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) {
    return t('errors.internal_error');
  }
  const { code, remainingAttemptCount, retryAfterSeconds } = error;
  const sentences = [
    // The second key serves a code that is newer than this app.
    t([`errors.${code}`, 'errors.internal_error']),
    remainingAttemptCount &&
      t('common.triesLeft', { count: remainingAttemptCount }),
    retryAfterSeconds &&
      t('common.tryAgainIn', { count: Math.ceil(retryAfterSeconds / 60) }),
  ];
  return sentences.filter(Boolean).join(' ');
}
