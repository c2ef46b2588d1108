import { THREAD_KEY } from '../../../test/chatBuilders';
import { FakeSocketServer } from '../../../test/FakeSocketServer';
import { ApiError } from '../../api/errors';
import { SocketClient } from './SocketClient';
import { HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from './SocketConnection';

const FIRST_RETRY_MS = 1000;
const MESSAGE = { ...THREAD_KEY, id: 'message-1', text: 'Hello' };

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function startClient() {
  const server = new FakeSocketServer();
  const eventIds: string[] = [];
  const handlers = {
    fetchEvents: jest.fn(async (_requestId: string, since: string | null) => server.listEvents(since)),
    onFirstJoin: jest.fn(),
    onOpen: jest.fn(),
    onNotification: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const client = new SocketClient({ ...handlers, onEvent: ({ event }) => eventIds.push(event.id) });
  const unsubscribe = client.subscribe('request-1');
  client.start('ws://api.test/ws', 'token-1', handlers);
  client.resume();
  await advanceTime();
  return { server, client, handlers, eventIds, unsubscribe };
}

function recordEvents(server: FakeSocketServer, count: number) {
  for (let index = 0; index < count; index += 1) server.recordEvent();
}

const getEventIds = (server: FakeSocketServer) => server.events.map(({ id }) => id);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('connection', () => {
  test('sends the token as a subprotocol and not in the URL', async () => {
    const { server } = await startClient();

    expect(server.connectionAttempts).toMatchObject([
      { url: 'ws://api.test/ws', protocols: ['bearer', 'token-1'] },
    ]);
  });

  test('keeps one socket however often it resumes', async () => {
    const { server, client } = await startClient();

    client.resume();
    client.resume();
    await advanceTime();

    expect(server.connectionAttempts).toHaveLength(1);
  });

  test('keeps a socket that answers its heartbeats', async () => {
    const { server } = await startClient();

    await advanceTime(4 * HEARTBEAT_INTERVAL_MS);

    expect(server.receivedFrames.filter(({ type }) => type === 'ping')).toHaveLength(4);
    expect(server.connectionAttempts).toHaveLength(1);
  });

  test('replaces a socket that stops answering', async () => {
    const { server } = await startClient();

    server.isResponding = false;
    await advanceTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + FIRST_RETRY_MS);

    expect(server.connectionAttempts).toHaveLength(2);
  });

  test('backs off while the server is unreachable', async () => {
    const { server } = await startClient();

    server.isReachable = false;
    server.closeSockets();
    await advanceTime(15_000);

    // The delays are at most 1, 2, 4 and 8 s, and at least half of that.
    expect(server.connectionAttempts).toHaveLength(1 + 4);
  });

  test('reports close code 4401 and does not reconnect', async () => {
    const { server, handlers } = await startClient();

    server.closeSockets(4401);
    await advanceTime(60_000);

    expect(handlers.onUnauthorized).toHaveBeenCalledTimes(1);
    expect(server.connectionAttempts).toHaveLength(1);
  });

  test('does not reconnect after stop', async () => {
    const { server, client } = await startClient();

    server.closeSockets();
    client.stop();
    await advanceTime(60_000);

    expect(server.connectionAttempts).toHaveLength(1);
  });
});

describe('events', () => {
  test('stay subscribed until the last screen leaves', async () => {
    const { server, client, eventIds, unsubscribe } = await startClient();
    const unsubscribeSecond = client.subscribe('request-1');

    unsubscribe();
    await advanceTime();
    server.recordEvent();
    unsubscribeSecond();
    await advanceTime();
    server.recordEvent();
    await advanceTime();

    expect(eventIds).toEqual(['event-1']);
  });

  test('several missed pages arrive once and in order on a phone whose clock is 5 minutes fast', async () => {
    jest.setSystemTime(new Date('2027-01-10T11:05:00Z'));
    const { server, eventIds } = await startClient();
    recordEvents(server, 2);
    await advanceTime();

    server.closeSockets();
    recordEvents(server, 45);
    await advanceTime(FIRST_RETRY_MS);

    expect(eventIds).toEqual(getEventIds(server));
  });

  test('a live event during catch-up waits for the missed ones', async () => {
    const { server, handlers, eventIds } = await startClient();
    handlers.fetchEvents.mockImplementation(async (_requestId, since) => {
      const page = server.listEvents(since);
      server.recordEvent();
      await Promise.resolve();
      return page;
    });

    server.closeSockets();
    recordEvents(server, 25);
    await advanceTime(FIRST_RETRY_MS);

    expect(eventIds).toHaveLength(27);
    expect(eventIds).toEqual(getEventIds(server));
  });

  test('a failed catch-up is repeated before any later event is delivered', async () => {
    const { server, handlers, eventIds } = await startClient();
    handlers.fetchEvents.mockImplementationOnce(async () => {
      server.recordEvent();
      throw new ApiError(0, 'network_error', 'timeout');
    });

    server.closeSockets();
    recordEvents(server, 2);
    await advanceTime(2 * FIRST_RETRY_MS);

    expect(eventIds).toEqual(['event-1', 'event-2', 'event-3']);
  });

  test('returning to the foreground catches up on a socket that stayed open', async () => {
    const { server, client, eventIds } = await startClient();
    for (const socket of server.sockets) socket.channels.clear();
    server.recordEvent();

    client.resume();
    await advanceTime();

    expect(eventIds).toEqual(['event-1']);
  });

  test('an event between a leave and an immediate second join is not lost', async () => {
    const { server, client, eventIds, unsubscribe } = await startClient();
    const handleFrame = server.handleFrame.bind(server);
    jest.spyOn(server, 'handleFrame').mockImplementation((socket, frame) => {
      handleFrame(socket, frame);
      if (frame.type === 'leave') server.recordEvent();
    });

    client.resume();
    unsubscribe();
    client.subscribe('request-1');
    await advanceTime();

    expect(eventIds).toEqual(['event-1']);
  });

  test('a reconnection does not repeat the events that polling delivered', async () => {
    const { server, client, eventIds } = await startClient();

    server.closeSockets();
    server.recordEvent();
    await client.pollEvents();
    server.recordEvent();
    await advanceTime(FIRST_RETRY_MS);

    expect(eventIds).toEqual(['event-1', 'event-2']);
  });

  test('a reconnection that missed nothing fetches nothing', async () => {
    const { server, handlers } = await startClient();
    server.recordEvent();
    await advanceTime();

    server.closeSockets();
    await advanceTime(FIRST_RETRY_MS);

    expect(handlers.onOpen).toHaveBeenCalledTimes(2);
    expect(handlers.fetchEvents).not.toHaveBeenCalled();
    expect(handlers.onFirstJoin).toHaveBeenCalledTimes(1);
  });
});

describe('sendMessage', () => {
  test('resolves to the stored message', async () => {
    const { client } = await startClient();

    await expect(client.sendMessage(MESSAGE)).resolves.toMatchObject(MESSAGE);
  });

  test("rejects with the error frame's status and code", async () => {
    const { server, client } = await startClient();
    server.messageError = { status: 409, code: 'thread_read_only' };

    await expect(client.sendMessage(MESSAGE)).rejects.toMatchObject(server.messageError);
  });

  test("rejects with the error frame's retryAfterSeconds", async () => {
    const { server, client } = await startClient();
    server.messageError = { status: 429, code: 'rate_limited', retryAfterSeconds: 20 };

    await expect(client.sendMessage(MESSAGE)).rejects.toMatchObject({ retryAfterSeconds: 20 });
  });

  test('rejects with a transient error when no ack arrives', async () => {
    const { server, client } = await startClient();
    server.isResponding = false;

    const result = client.sendMessage(MESSAGE).catch((error) => error);
    await advanceTime(RESPONSE_TIMEOUT_MS);

    expect((await result).isTransient).toBe(true);
  });
});
