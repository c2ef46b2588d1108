import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  countCalls,
  DETAIL_ROUTE,
  holdResponse,
  LIST_ROUTE,
  MESSAGES_ROUTE,
  runAndSettle,
  startApp,
  startFakeServer,
  UNREAD_COUNT_ROUTE,
} from '../../test/backgroundServices';
import { buildRequest } from '../../test/builders';
import { buildMessage, THREAD_KEY } from '../../test/chatBuilders';
import { buildPage, fakeApi } from '../../test/fakeApi';
import type { FakeSocketServer } from '../../test/FakeSocketServer';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { enqueueMessage } from '../services/queue';
import { POLL_INTERVAL_MS } from '../services/realtime/polling';
import { RESPONSE_TIMEOUT_MS } from '../services/realtime/SocketConnection';
import { useSessionStore } from '../stores/session';

let server: FakeSocketServer;

beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.spyOn(Math, 'random').mockRestore());
beforeEach(() => {
  server = startFakeServer();
});

test("a change between a screen's first fetch and its join is shown", async () => {
  fakeApi.stubRoute(DETAIL_ROUTE, () =>
    buildRequest({ status: countCalls(DETAIL_ROUTE) > 1 ? 'accepted' : 'open' }),
  );
  server.recordEvent();

  await startApp();

  expect(screen.getByText(/status=accepted/)).toBeOnTheScreen();
});

test('start-up fetches a list once', async () => {
  await startApp();

  expect(countCalls(LIST_ROUTE)).toBe(1);
});

test('a notification between the first fetches and the opening of the socket refreshes the lists', async () => {
  fakeApi.stubRoute(UNREAD_COUNT_ROUTE, () => ({ unreadCount: countCalls(UNREAD_COUNT_ROUTE) > 1 ? 1 : 0 }));

  await startApp();

  expect(countCalls(LIST_ROUTE)).toBe(2);
});

test('the first opening of the socket refreshes the lists after an outage at start-up', async () => {
  server.isReachable = false;
  queryClient.setQueryData(queryKeys.unreadCount, { unreadCount: 1 }, { updatedAt: 0 });
  fakeApi.stubError(UNREAD_COUNT_ROUTE, 503, 'service_unavailable');
  await startApp();

  fakeApi.stubRoute(UNREAD_COUNT_ROUTE, { unreadCount: 1 });
  server.isReachable = true;
  await advanceTime(POLL_INTERVAL_MS / 2);

  expect(countCalls(LIST_ROUTE)).toBe(2);
});

describe('with an open socket', () => {
  beforeEach(startApp);

  test('a burst of events causes one refetch', async () => {
    const callCount = countCalls(DETAIL_ROUTE);

    await runAndSettle(() => [1, 2, 3].forEach(() => server.recordEvent()));

    expect(countCalls(DETAIL_ROUTE)).toBe(callCount + 1);
  });

  test('an event leaves favourites untouched', async () => {
    for (const queryKey of [queryKeys.favourites, queryKeys.inbox]) queryClient.setQueryData(queryKey, []);

    await runAndSettle(() => server.recordEvent());

    expect(queryClient.getQueryState(queryKeys.inbox)?.isInvalidated).toBe(true);
    expect(queryClient.getQueryState(queryKeys.favourites)?.isInvalidated).toBe(false);
  });

  test('a response that was in flight when an event arrived is replaced', async () => {
    const releaseResponse = holdResponse(DETAIL_ROUTE, buildRequest({ status: 'accepted' }));
    await runAndSettle(() => server.recordEvent());
    fakeApi.stubRoute(DETAIL_ROUTE, buildRequest({ status: 'on_the_way' }));

    await runAndSettle(() => server.recordEvent());
    await runAndSettle(releaseResponse);

    expect(screen.getByText(/status=on_the_way/)).toBeOnTheScreen();
  });

  test('a pushed message is appended and counted without a refetch', async () => {
    const callCount = countCalls(MESSAGES_ROUTE);

    await runAndSettle(() => server.recordEvent({}, buildMessage()));

    expect(screen.getByText(/messages=On my way unread=1/)).toBeOnTheScreen();
    expect(countCalls(MESSAGES_ROUTE)).toBe(callCount);
  });

  test('a pushed message outlives an older response that was in flight', async () => {
    const releaseResponse = holdResponse(MESSAGES_ROUTE, buildPage([]));
    await runAndSettle(() =>
      queryClient.refetchQueries({ queryKey: queryKeys.requestMessages('request-1') }),
    );
    await runAndSettle(() => server.recordEvent({}, buildMessage()));
    fakeApi.stubError(MESSAGES_ROUTE, 503, 'service_unavailable');

    await runAndSettle(releaseResponse);

    expect(screen.getByText(/messages=On my way/)).toBeOnTheScreen();
  });

  test('a message that a reviewer hides loses its text', async () => {
    await runAndSettle(() => server.recordEvent({}, buildMessage()));
    fakeApi.stubRoute(MESSAGES_ROUTE, buildPage([buildMessage({ text: null, isHidden: true })]));

    await runAndSettle(() =>
      server.recordEvent({ type: 'message', subjectId: 'message-1', status: 'hidden' }),
    );

    expect(screen.getByText(/messages= unread/)).toBeOnTheScreen();
  });

  test('a message missed during a drop is shown after the reconnection', async () => {
    fakeApi.stubRoute(MESSAGES_ROUTE, buildPage([buildMessage()]));

    await runAndSettle(() => {
      server.closeSockets();
      server.recordEvent({}, buildMessage());
    });

    expect(screen.getByText(/messages=On my way/)).toBeOnTheScreen();
  });

  test('a message goes over the socket and not by POST', async () => {
    await runAndSettle(() => enqueueMessage({ ...THREAD_KEY, text: 'Hello' }));

    expect(screen.getByText(/messages=Hello/)).toBeOnTheScreen();
    expect(countCalls('POST /requests/request-1/messages')).toBe(0);
  });

  test('a message that the socket does not acknowledge is repeated by POST', async () => {
    fakeApi.stubRoute('POST /requests/request-1/messages', buildMessage({ text: 'Hello' }));
    server.isResponding = false;
    // With equal delays, the socket reconnects before the queue retries.
    jest.spyOn(Math, 'random').mockReturnValue(0.5);

    await runAndSettle(() => enqueueMessage({ ...THREAD_KEY, text: 'Hello' }));
    await advanceTime(RESPONSE_TIMEOUT_MS);

    expect(screen.getByText(/messages=Hello/)).toBeOnTheScreen();
  });

  test('a reconnection refreshes the lists', async () => {
    await runAndSettle(() => server.closeSockets());

    expect(countCalls(LIST_ROUTE)).toBe(2);
  });

  test('close code 4401 ends the session', async () => {
    await runAndSettle(() => server.closeSockets(4401));

    expect(useSessionStore.getState()).toMatchObject({ token: null, isExpired: true });
  });
});
