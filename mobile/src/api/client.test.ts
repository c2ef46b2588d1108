import { buildUser } from '../../test/builders';
import { buildErrorResponse, fakeApi } from '../../test/fakeApi';
import { useSessionStore } from '../stores/session';
import { callApi } from './client';

const getMe = (timeoutMs?: number) => callApi((api) => api.GET('/me'), timeoutMs);

test('an error response rejects with its code and field errors', async () => {
  fakeApi.stubError('GET /me', 422, 'validation_failed', { phone: 'invalid' });

  await expect(getMe()).rejects.toMatchObject({
    code: 'validation_failed',
    fieldErrors: { phone: 'invalid' },
  });
});

test("a proxy's error page is a transient error", async () => {
  fakeApi.stubRoute('GET /me', () => new Response('<h1>Bad gateway</h1>', { status: 502 }));

  await expect(getMe()).rejects.toMatchObject({ code: 'service_unavailable', isTransient: true });
});

test('a response that ends before its body is a network error', async () => {
  fakeApi.stubRoute('GET /me', () => new Response('', { status: 200 }));

  await expect(getMe()).rejects.toMatchObject({ code: 'network_error' });
});

test.each([
  ['20', 20],
  ['Sun, 10 Jan 2027 10:00:00 GMT', null],
])('Retry-After %j gives retryAfterSeconds=%s', async (header, retryAfterSeconds) => {
  fakeApi.stubRoute('GET /me', () => new Response('', { status: 429, headers: { 'Retry-After': header } }));

  await expect(getMe()).rejects.toMatchObject({ retryAfterSeconds });
});

test('a call that gets no response ends as a network error', async () => {
  globalThis.fetch = (request) =>
    new Promise((_, reject) => request.signal.addEventListener('abort', () => reject(new Error('aborted'))));

  await expect(getMe(1)).rejects.toMatchObject({ code: 'network_error' });
});

test('a 401 ends the session', async () => {
  useSessionStore.setState({ token: 'token', user: buildUser() });
  fakeApi.stubError('GET /me', 401, 'unauthorized');

  await expect(getMe()).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({ token: null, isExpired: true });
});

test('a late 401 for an earlier token keeps the new session', async () => {
  useSessionStore.setState({ token: 'earlier', user: buildUser() });
  fakeApi.stubRoute('GET /me', () => {
    useSessionStore.setState({ token: 'new' });
    return buildErrorResponse(401, 'unauthorized');
  });

  await expect(getMe()).rejects.toThrow();

  expect(useSessionStore.getState().token).toBe('new');
});
