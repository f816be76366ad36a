import type { ErrorResponse } from './generated/endpoints';

export type ApiErrorCode = ErrorResponse['code'] | 'offline' | 'unreachable';

/** After these errors the client cannot tell whether the server applied the request. */
export const UNKNOWN_OUTCOME_CODES: ApiErrorCode[] = [
  'unreachable',
  'database_unavailable',
  'internal_error',
];

/** What a failed query holds, and what `unwrap()` rejects with. */
export interface ApiError extends Omit<ErrorResponse, 'code'> {
  code: ApiErrorCode;
}

/** With `codes`, the error must also have one of them. */
export function isApiError(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    !(error instanceof Error) &&
    'code' in error &&
    (codes.length === 0 || codes.some(code => code === error.code))
  );
}
