import type { ErrorResponse } from './generated/endpoints';

export type ApiErrorCode = ErrorResponse['code'] | 'offline' | 'unreachable';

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
