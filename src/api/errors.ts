import { isAxiosError } from 'axios';

import type { ErrorBody, ErrorCode, ErrorResponse } from './generated';

/** Returns null unless `error` is an answer in the server's error format. */
export function getErrorBody(error: unknown): ErrorBody | null {
  return isAxiosError<Partial<ErrorResponse> | null>(error) ? (error.response?.data?.error ?? null) : null;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return getErrorBody(error)?.code === code;
}

/** True for no answer, a timeout or a 5xx status: the request may succeed unchanged later. */
export function isServerUnreachable(error: unknown): boolean {
  return isAxiosError(error) && (error.response === undefined || error.response.status >= 500);
}
