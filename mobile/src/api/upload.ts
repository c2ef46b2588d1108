import { getAdapters } from '../adapters/registry';
import { useSessionStore } from '../stores/session';
import { buildApiUrl, buildAuthorizationHeaders, throwApiError } from './client';
import { ApiError } from './errors';
import type { MediaPurpose, MediaResponse } from './schema';

/** Restarts at each progress event, because the total duration on 2G has no useful bound. */
export const UPLOAD_IDLE_TIMEOUT_MS = 120_000;

/** Returns undefined for a body that is not JSON, such as a proxy's error page. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Calls POST /media as the signed-in user. Resolves to the media path, or rejects with an ApiError. */
export async function postMedia(
  uri: string,
  fields: { id: string; purpose: MediaPurpose },
  onProgress: (fraction: number) => void,
): Promise<string> {
  const { token } = useSessionStore.getState();
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), UPLOAD_IDLE_TIMEOUT_MS);
  let timer = startTimer();

  const response = await getAdapters()
    .files.uploadFile(uri, {
      url: buildApiUrl('/media'),
      headers: buildAuthorizationHeaders(token),
      fields,
      signal: controller.signal,
      onProgress: (fraction) => {
        clearTimeout(timer);
        timer = startTimer();
        onProgress(fraction);
      },
    })
    .catch((cause: unknown) => {
      throw new ApiError(0, 'network_error', String(cause));
    })
    .finally(() => clearTimeout(timer));

  const body = parseJson(response.body);
  if (response.status === 200) {
    if (!body) throw new ApiError(0, 'network_error', 'status=200 without a JSON body');
    return (body as MediaResponse).path;
  }
  return throwApiError({ status: response.status, headers: new Headers(response.headers) }, body, token);
}
