import { isAxiosError } from 'axios';
import type { ErrorBody, ErrorCode } from './apiTypes';

/** `network_failure` covers every request that the server did not answer, timeouts included. */
export type ApiErrorCode = ErrorCode | 'network_failure';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or null for a `network_failure`. */
  readonly status: number | null;

  constructor(code: ApiErrorCode, status: number | null, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isNetworkFailure(error: unknown): boolean {
  return hasErrorCode(error, 'network_failure');
}

export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

/** Statuses with which a proxy reports that it cannot reach the server. */
const GATEWAY_STATUSES = [502, 503, 504];

const FALLBACK_CODES: Record<number, ErrorCode> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  413: 'body_too_large',
};

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** Converts an axios failure to an `ApiError`. Any other value is returned unchanged. */
export function convertHttpError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') {
    return error;
  }
  if (error.response === undefined) {
    return new ApiError('network_failure', null, error.message);
  }
  const { status, data } = error.response;
  if (isErrorBody(data)) {
    return new ApiError(data.code, status, data.message);
  }
  if (GATEWAY_STATUSES.includes(status)) {
    return new ApiError('network_failure', null, error.message);
  }
  const code = FALLBACK_CODES[status] ?? (status < 500 ? 'invalid_request' : 'internal_error');
  return new ApiError(code, status, error.message);
}
