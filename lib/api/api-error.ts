import { isAxiosError } from 'axios';

/** A failed request. `code` is the server's error code, or "network" or "timeout" for no reply. */
export class ApiError extends Error {
  /** When the request may be repeated, in epoch milliseconds on this device's clock. */
  readonly retryAtMs: number;

  constructor(
    readonly code: string,
    readonly status: number | null = null,
    readonly body: Record<string, unknown> = {},
  ) {
    super(`The request failed with code "${code}" and status ${status}.`);
    this.name = 'ApiError';
    this.retryAtMs = Date.now() + Number(body.retryAfterSeconds ?? 0) * 1000;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Converts an axios error to an ApiError. A cancellation or any other error is returned as is. */
export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Record<string, unknown> | undefined>(error)) return error;
  if (error.code === 'ERR_CANCELED') return error;
  if (!error.response) return new ApiError(error.code === 'ECONNABORTED' ? 'timeout' : 'network');

  const { status, data } = error.response;
  // A proxy in front of the server replies with HTML, which has no code.
  return typeof data?.code === 'string'
    ? new ApiError(data.code, status, data)
    : new ApiError('unknown', status);
}
