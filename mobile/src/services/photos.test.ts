import { buildUser } from '../../test/builders';
import { fakeApi } from '../../test/fakeApi';
import { getAdapters } from '../adapters/registry';
import type { UploadRequest } from '../adapters/types';
import { UPLOAD_IDLE_TIMEOUT_MS } from '../api/upload';
import { useSessionStore } from '../stores/session';
import { uploadPhoto } from './photos';

const PHOTO = { id: 'p1', uri: 'file:///photos/p1.jpg' };

function getFiles() {
  return jest.mocked(getAdapters().files);
}

beforeEach(() => {
  useSessionStore.setState({ token: 'token', user: buildUser() });
  fakeApi.stubRoute('POST /media', { path: '/media/p1' });
});

afterEach(() => jest.useRealTimers());

test('uploads with the photo id, the purpose and the bearer token', async () => {
  expect(await uploadPhoto(PHOTO, 'request')).toBe('/media/p1');

  expect(getFiles().uploadFile.mock.lastCall?.[1]).toMatchObject({
    fields: { id: 'p1', purpose: 'request' },
    headers: { Authorization: 'Bearer token' },
  });
});

test('does not upload a photo that has a path', async () => {
  await uploadPhoto({ ...PHOTO, path: '/media/p1' }, 'request');

  expect(getFiles().uploadFile).not.toHaveBeenCalled();
});

test('shares one upload between concurrent calls', async () => {
  await Promise.all([uploadPhoto(PHOTO, 'request'), uploadPhoto(PHOTO, 'request')]);

  expect(getFiles().uploadFile).toHaveBeenCalledTimes(1);
});

test('expires the session on a 401', async () => {
  fakeApi.stubError('POST /media', 401, 'unauthorized');

  await expect(uploadPhoto(PHOTO, 'request')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(useSessionStore.getState().isExpired).toBe(true);
});

test('rejects a missing file with a permanent error', async () => {
  getFiles().resolveUri.mockReturnValue(null);

  await expect(uploadPhoto(PHOTO, 'request')).rejects.toMatchObject({
    code: 'invalid_image',
    isTransient: false,
  });
});

test.each([200, 502])('rejects an HTML body with status=%i as transient', async (status) => {
  getFiles().uploadFile.mockResolvedValue({ status, body: '<html>' });

  await expect(uploadPhoto(PHOTO, 'request')).rejects.toMatchObject({ isTransient: true });
});

test("rejects with a 429's Retry-After", async () => {
  getFiles().uploadFile.mockResolvedValue({ status: 429, headers: { 'retry-after': '20' }, body: '' });

  await expect(uploadPhoto(PHOTO, 'request')).rejects.toMatchObject({ retryAfterSeconds: 20 });
});

describe('the idle timeout', () => {
  function startPendingUpload() {
    jest.useFakeTimers();
    getFiles().uploadFile.mockImplementation(
      (_uri, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    const result = uploadPhoto(PHOTO, 'request').catch((error: unknown) => error);
    return { result, request: getFiles().uploadFile.mock.lastCall?.[1] as UploadRequest };
  }

  test('aborts an upload that makes no progress', async () => {
    const { result } = startPendingUpload();

    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS);

    expect(await result).toMatchObject({ code: 'network_error' });
  });

  test('restarts at each progress event', async () => {
    const { result, request } = startPendingUpload();

    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
    request.onProgress(0.1);
    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);

    expect(request.signal.aborted).toBe(false);
    jest.runOnlyPendingTimers();
    await result;
  });
});
