import type { ErrorCode, ErrorResponse } from './schema';

export type ApiErrorCode = ErrorCode | 'network_error';
export type ResponseHead = Pick<Response, 'status' | 'headers'>;

export class ApiError extends Error {
  constructor(
    /** 0 if no response arrived. */
    readonly status: number,
    readonly code: ApiErrorCode,
    message: string,
    readonly fieldErrors: Record<string, string> = {},
    /** How long the server asks the client to wait before it repeats the call. */
    readonly retryAfterSeconds: number | null = null,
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

/** Null for a missing header, and for its date form, which would depend on the phone's clock. */
function parseRetryAfter(header: string | null): number | null {
  return header && /^\d+$/.test(header) ? Number(header) : null;
}

/** A proxy in front of the server can answer with a body that has no code. */
export function createApiError({ status, headers }: ResponseHead, body: unknown): ApiError {
  const retryAfterSeconds = parseRetryAfter(headers.get('Retry-After'));
  if (isErrorResponse(body))
    return new ApiError(status, body.code, body.message, body.fieldErrors, retryAfterSeconds);
  const code = status === 413 ? 'body_too_large' : 'service_unavailable';
  return new ApiError(status, code, `status=${status} without an error code`, {}, retryAfterSeconds);
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}
