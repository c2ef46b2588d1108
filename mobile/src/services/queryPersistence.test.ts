import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildRequest, buildUser } from '../../test/builders';
import { buildPage } from '../../test/fakeApi';
import { signInAs } from '../../test/renderScreen';
import { ApiError } from '../api/errors';
import { CACHE_LIFETIME_MS, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { expireToken } from '../stores/session';
import { startAccountCache } from './accountCache';
import { CACHE_STORAGE_KEY, discardQueryCache, MAX_CACHE_BYTES, restoreQueryCache } from './queryPersistence';
import { signOut } from './session';

const DETAIL_KEY = queryKeys.requestDetail('request-1');
/** Longer than the persister's throttle. */
const WRITE_DELAY_MS = 3000;

let stopCache: () => void;

async function readStoredCache() {
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  return (await AsyncStorage.getItem(CACHE_STORAGE_KEY)) ?? '';
}

async function closeApp() {
  stopCache();
  await readStoredCache();
  queryClient.clear();
}

async function restartApp() {
  await closeApp();
  await restoreQueryCache();
}

function failRefresh(error: ApiError) {
  return queryClient.prefetchQuery({
    queryKey: DETAIL_KEY,
    queryFn: () => Promise.reject(error),
    staleTime: 0,
  });
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  signInAs(buildUser());
  stopCache = startAccountCache();
  queryClient.setQueryData(DETAIL_KEY, buildRequest());
});
afterEach(closeApp);

test('a viewed request is restored, and is due for a refresh', async () => {
  await restartApp();

  expect(queryClient.getQueryState(DETAIL_KEY)).toMatchObject({ data: buildRequest(), isInvalidated: true });
});

test('the cities are restored without being due for a refresh', async () => {
  queryClient.setQueryData(queryKeys.cities, []);

  await restartApp();

  expect(queryClient.getQueryState(queryKeys.cities)).toMatchObject({ data: [], isInvalidated: false });
});

test('only the first page of a list is restored', async () => {
  const pages = [buildPage(['first'], 'cursor'), buildPage(['second'])];
  queryClient.setQueryData(queryKeys.inbox, { pages, pageParams: [null, 'cursor'] });

  await restartApp();

  expect(queryClient.getQueryData(queryKeys.inbox)).toEqual({ pages: [pages[0]], pageParams: [null] });
});

test('data whose refresh failed for lack of a network is restored', async () => {
  await failRefresh(new ApiError(0, 'network_error', 'timeout'));

  await restartApp();

  expect(queryClient.getQueryState(DETAIL_KEY)).toMatchObject({ status: 'success', data: buildRequest() });
});

test('data that the server no longer shows is not restored', async () => {
  await failRefresh(new ApiError(404, 'not_found', 'request_id=request-1'));

  await restartApp();

  expect(queryClient.getQueryData(DETAIL_KEY)).toBeUndefined();
});

test('data older than 14 days is not restored', async () => {
  queryClient.setQueryData(DETAIL_KEY, buildRequest(), { updatedAt: Date.now() - CACHE_LIFETIME_MS });

  await restartApp();

  expect(queryClient.getQueryData(DETAIL_KEY)).toBeUndefined();
});

test('the oldest data is dropped to stay under 1 MB', async () => {
  const twoByteText = 'م'.repeat(MAX_CACHE_BYTES / 5);
  for (const age of [1, 2, 3])
    queryClient.setQueryData(['large', age], twoByteText, { updatedAt: Date.now() - age });

  expect(new TextEncoder().encode(await readStoredCache()).length).toBeLessThan(1_000_000);
  await restartApp();
  expect([1, 2, 3].filter((age) => queryClient.getQueryData(['large', age]))).toEqual([1, 2]);
});

test.each(['{"buster":', 'null', '{"clientState":{"queries":[{}]}}'])(
  'corrupt data %s is deleted',
  async (text) => {
    // The persister logs the error in development.
    for (const method of ['error', 'warn'] as const)
      jest.spyOn(console, method).mockImplementationOnce(() => undefined);
    await closeApp();
    await AsyncStorage.setItem(CACHE_STORAGE_KEY, text);

    await expect(restoreQueryCache()).rejects.toThrow();

    expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toBeNull();
  },
);

test("a reviewer's data is never stored", async () => {
  signInAs(buildUser({ id: 'reviewer-1', role: 'reviewer' }));

  queryClient.setQueryData([...queryKeys.reviewer, 'applications'], 'private');
  queryClient.setQueryData(DETAIL_KEY, 'private');

  expect(await readStoredCache()).not.toContain('private');
});

test("another account's stored cache is not restored", async () => {
  await closeApp();

  signInAs(buildUser({ id: 'customer-2' }));
  await restoreQueryCache();

  expect(queryClient.getQueryData(DETAIL_KEY)).toBeUndefined();
});

test.each([
  ['sign-out', signOut],
  ['a 401', () => expireToken('token-of-customer-1')],
  ['crash recovery', discardQueryCache],
])('%s empties the cache in memory and in storage', async (_name, clearCache) => {
  expect(await readStoredCache()).toContain('request-1');

  await clearCache();

  expect(queryClient.getQueryData(DETAIL_KEY)).toBeUndefined();
  expect(await readStoredCache()).not.toContain('request-1');
});
