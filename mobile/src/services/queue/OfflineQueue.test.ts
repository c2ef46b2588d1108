import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { ApiError } from '../../api/errors';
import type { NewQueueItem, QueueItem } from './items';
import { OfflineQueue, type QueueHandlers } from './OfflineQueue';
import { readStoredItems } from './storage';

const USER_ID = 'customer-1';
const NETWORK_ERROR = new ApiError(0, 'network_error', 'timeout');

function buildItem(id: string, requestId = 'request-1', hasPhoto = false): NewQueueItem {
  const photos = hasPhoto ? [{ id: `photo-${id}`, uri: `${id}.jpg` }] : [];
  return { kind: 'message', id, body: { requestId, providerId: 'provider-1', text: id }, photos };
}

function createQueue(handlers: Partial<QueueHandlers> = {}, userId = USER_ID) {
  return new OfflineQueue(userId, {
    uploadPhoto: async (photo) => `/media/${photo.id}`,
    sendItem: () => Promise.reject(NETWORK_ERROR),
    onChange: () => undefined,
    onDelivered: () => undefined,
    onRejected: () => undefined,
    onDeferred: () => undefined,
    ...handlers,
  });
}

/** Lets every pending promise callback run. The fakes use no timers. */
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const getStoredIds = async () => (await readStoredItems(USER_ID)).map(({ id }) => id);

async function addItems(queue: OfflineQueue, ...items: NewQueueItem[]) {
  await Promise.all(items.map((item) => queue.addItem(item)));
  await flushPromises();
}

test('an item is stored before it is sent', async () => {
  const storedIdsAtSend: string[] = [];
  const queue = createQueue({ sendItem: async () => storedIdsAtSend.push(...(await getStoredIds())) });

  await addItems(queue, buildItem('1'));

  expect(storedIdsAtSend).toEqual(['1']);
});

test('an item that cannot be stored is rejected and not sent', async () => {
  const sendItem = jest.fn();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(createQueue({ sendItem }).addItem(buildItem('1'))).rejects.toThrow('disk is full');
  expect(sendItem).not.toHaveBeenCalled();
});

test.each([0, 401, 429, 500, 503])('status %i keeps an item waiting', async (status) => {
  const queue = createQueue({ sendItem: () => Promise.reject(new ApiError(status, 'internal_error', '')) });

  await addItems(queue, buildItem('1'));

  expect(queue.getItem('1')).toMatchObject({ errorCode: null, retryCount: 1 });
});

describe('after a 429', () => {
  async function createRateLimitedQueue(retryAfterSeconds: number) {
    const error = new ApiError(429, 'rate_limited', '', {}, retryAfterSeconds);
    const sendItem = jest.fn().mockRejectedValueOnce(error);
    const queue = createQueue({ sendItem });
    await addItems(queue, buildItem('1'));
    return { queue, sendItem };
  }

  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  test('no item is sent before Retry-After has passed', async () => {
    const { queue, sendItem } = await createRateLimitedQueue(40);

    await jest.advanceTimersByTimeAsync(39_999);
    await addItems(queue, buildItem('2', 'request-2'));

    expect(sendItem).toHaveBeenCalledTimes(1);
  });

  test.each([
    [40, 40_000],
    [86_400, 300_000],
  ])('an item with retryAfterSeconds=%i is sent after %i ms', async (retryAfterSeconds, expectedDelayMs) => {
    await createRateLimitedQueue(retryAfterSeconds);

    await jest.advanceTimersByTimeAsync(expectedDelayMs);

    expect(await getStoredIds()).toEqual([]);
  });
});

test('a rejected item keeps its cause and does not block the next', async () => {
  const sendItem = jest.fn().mockRejectedValueOnce(new ApiError(422, 'validation_failed', ''));
  const queue = createQueue({ sendItem });

  await addItems(queue, buildItem('1'), buildItem('2'));

  expect(await readStoredItems(USER_ID)).toMatchObject([{ id: '1', errorCode: 'validation_failed' }]);
});

test('a waiting item does not block another request', async () => {
  const queue = createQueue({ sendItem: async ({ id }) => id === '1' && Promise.reject(NETWORK_ERROR) });

  await addItems(queue, buildItem('1'), buildItem('2', 'request-2'));

  expect(await getStoredIds()).toEqual(['1']);
});

test('an uploaded photo is not uploaded again after a restart', async () => {
  await addItems(createQueue(), buildItem('1', 'request-1', true));
  const handlers = { uploadPhoto: jest.fn(), sendItem: jest.fn() };

  await createQueue(handlers).flush();

  expect(handlers.uploadPhoto).not.toHaveBeenCalled();
  expect(handlers.sendItem.mock.calls[0][0].photos).toMatchObject([{ path: '/media/photo-1' }]);
});

test("a queue does not send another user's items", async () => {
  await addItems(createQueue(), buildItem('1'));
  const sendItem = jest.fn();

  await createQueue({ sendItem }, 'customer-2').flush();

  expect(sendItem).not.toHaveBeenCalled();
});

test.each([
  ['truncated JSON', '{"version":1,"it'],
  ['an item without a body', '{"version":1,"item":{"kind":"message","id":"bad"}}'],
  ['a later format version', '{"version":2,"item":{}}'],
])('%s is left in storage and the other items are sent', async (_name, text) => {
  const key = `mizan.queue.${USER_ID}.bad`;
  await addItems(createQueue(), buildItem('1'));
  await AsyncStorage.setItem(key, text);
  const sendItem = jest.fn();

  await createQueue({ sendItem }).flush();

  expect(sendItem).toHaveBeenCalledTimes(1);
  expect(await AsyncStorage.getItem(key)).toBe(text);
});

const REQUEST_IDS = ['request-1', 'request-2'];
const stepArbitrary = fc.oneof(
  fc.record({ type: fc.constant('add'), requestId: fc.constantFrom(...REQUEST_IDS), hasPhoto: fc.boolean() }),
  fc.record({ type: fc.constantFrom('succeed', 'fail', 'loseResponse'), callIndex: fc.nat() }),
  fc.record({ type: fc.constantFrom('retry', 'restart') }),
);

/** Holds each call until a step decides its outcome. Like the API, it stores an id once. */
class ScriptedServer {
  readonly rows: QueueItem[] = [];
  readonly confirmedIds: string[] = [];
  readonly calls: ((outcome: string) => void)[] = [];

  readonly handlers: Partial<QueueHandlers> = {
    uploadPhoto: (photo) => this.holdCall(() => `/media/${photo.id}`),
    sendItem: (item) =>
      this.holdCall(() => this.rows.some(({ id }) => id === item.id) || this.rows.push(item)),
    onDelivered: ({ id }) => this.confirmedIds.push(id),
  };

  finishCall(callIndex: number, outcome: string) {
    this.calls.splice(callIndex % this.calls.length, 1)[0]?.(outcome);
  }

  private holdCall<Result>(commit: () => Result) {
    return new Promise<Result>((resolve, reject) => {
      this.calls.push((outcome) => {
        if (outcome === 'succeed') return resolve(commit());
        if (outcome === 'loseResponse') commit();
        reject(NETWORK_ERROR);
      });
    });
  }
}

test('each item is delivered once and in order through failures, lost responses and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      await AsyncStorage.clear();
      const server = new ScriptedServer();
      const items: NewQueueItem[] = [];
      let queue = createQueue(server.handlers);
      for (const step of steps) {
        if (step.type === 'add') {
          const item = buildItem(`item-${items.length}`, step.requestId, step.hasPhoto);
          items.push(item);
          await queue.addItem(item);
        } else if ('callIndex' in step) {
          server.finishCall(step.callIndex, step.type);
        } else {
          // A killed app's calls stay in flight, and can still reach the server.
          if (step.type === 'restart') queue = await queue.close().then(() => createQueue(server.handlers));
          void queue.flush();
        }
        await flushPromises();
      }
      do {
        server.finishCall(0, 'succeed');
        void queue.flush();
        await flushPromises();
      } while (server.calls.length > 0);

      for (const requestId of REQUEST_IDS) {
        const selectIds = (list: NewQueueItem[]) =>
          list
            .filter((item) => item.kind === 'message' && item.body.requestId === requestId)
            .map(({ id }) => id);
        expect(selectIds(server.rows)).toEqual(selectIds(items));
      }
      expect(server.confirmedIds.sort()).toEqual(items.map(({ id }) => id).sort());
      expect(server.rows.flatMap(({ photos }) => photos).filter(({ path }) => !path)).toEqual([]);
      expect(await getStoredIds()).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 200 });
});
