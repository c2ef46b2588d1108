import type { ErrorCode, ErrorResponse } from './schema';

export type ApiErrorCode = ErrorCode | 'network_error';

export class ApiError extends Error {
  constructor(
    /** 0 if no response arrived. */
    readonly status: number,
    readonly code: ApiErrorCode,
    message: string,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
  }

  /** Whether the same call can succeed later without a change. */
  get isTransient(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** A proxy in front of the server can answer with a body that has no code. */
export function createApiError(status: number, body: unknown): ApiError {
  if (isErrorResponse(body)) return new ApiError(status, body.code, body.message, body.fieldErrors);
  const code = status === 413 ? 'body_too_large' : 'service_unavailable';
  return new ApiError(status, code, `status=${status} without an error code`);
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}
