import createClient, { type Client } from 'openapi-fetch';

import { getAdapters } from '../adapters/registry';
import { expireToken, useSessionStore } from '../stores/session';
import { ApiError, createApiError, type ResponseHead } from './errors';
import type { paths } from './schema';

/** Long enough for a round trip on 2G. */
const DEFAULT_TIMEOUT_MS = 30_000;

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export function buildApiUrl(path: string): string {
  return `${getAdapters().apiUrl}${path}`;
}

export function buildAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Also ends the session if the server rejected `token`. */
export function throwApiError(response: ResponseHead, body: unknown, token: string | null): never {
  const error = createApiError(response, body);
  if (error.code === 'unauthorized' && token) expireToken(token);
  throw error;
}

/** Makes one call as the signed-in user. Resolves to the response body, or rejects with an ApiError. */
export async function callApi<Data>(
  send: (api: Client<paths>) => Promise<ApiResult<Data>>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Data> {
  const { token } = useSessionStore.getState();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const api = createClient<paths>({
    baseUrl: getAdapters().apiUrl,
    headers: buildAuthorizationHeaders(token),
    signal: controller.signal,
  });

  const { data, error, response } = await send(api)
    .catch((cause: unknown) => {
      throw new ApiError(0, 'network_error', String(cause));
    })
    .finally(() => clearTimeout(timer));

  // On Android, a connection that drops between the headers and the body yields an empty body and no error.
  if (response.status === 200 && data === undefined)
    throw new ApiError(0, 'network_error', 'status=200 without a JSON body');
  if (response.ok) return data as Data;
  return throwApiError(response, error, token);
}
