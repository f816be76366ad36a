import { isAxiosError } from 'axios';

/** The base query cannot import the generated `ErrorResponse`, which imports it. */
export interface RequestError {
  code: string;
  message: string;
}

function hasErrorCode(value: unknown): value is RequestError {
  return typeof value === 'object' && value !== null && 'code' in value;
}

/** A response without the API's error shape comes from a proxy, not from the server. */
export function toRequestError(error: unknown): RequestError {
  const body: unknown = isAxiosError(error) ? error.response?.data : undefined;
  return hasErrorCode(body)
    ? body
    : { code: 'unreachable', message: String(error) };
}
