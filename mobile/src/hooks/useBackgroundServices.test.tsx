import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRequest } from '../../test/builders';
import {
  buildMessage,
  buildNotification,
  buildThread,
  NOTIFICATION_SETTINGS,
  THREAD_KEY,
} from '../../test/chatBuilders';
import { buildPage, fakeApi } from '../../test/fakeApi';
import { FakeSocketServer } from '../../test/FakeSocketServer';
import { renderScreen } from '../../test/renderScreen';
import { getAdapters } from '../adapters/registry';
import type { PushMessage } from '../adapters/types';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { NotificationResponse } from '../api/schema';
import { Text } from '../components/ui/Text';
import { navigationRef } from '../navigation/navigationRef';
import { enqueueMessage } from '../services/queue';
import { POLL_INTERVAL_MS } from '../services/realtime/polling';
import { RESPONSE_TIMEOUT_MS } from '../services/realtime/SocketConnection';
import { useSessionStore } from '../stores/session';
import { useMessages, useThread } from './chat';
import { useUnreadNotificationCount } from './notifications';
import { useRequest, useRequestList } from './requests';
import { useBackgroundServices } from './useBackgroundServices';

const DETAIL_ROUTE = 'GET /requests/request-1';
const MESSAGES_ROUTE = 'GET /requests/request-1/messages';
const EVENTS_ROUTE = 'GET /requests/request-1/events';
const LIST_ROUTE = 'GET /requests';
const UNREAD_COUNT_ROUTE = 'GET /notifications/unread-count';
const OFFER_TITLE = 'New offer on your request';

let server: FakeSocketServer;
let emitPush: (message: PushMessage) => void;

function RequestProbe() {
  useBackgroundServices();
  useUnreadNotificationCount();
  useRequestList('active');
  const { requestId, providerId } = THREAD_KEY;
  const request = useRequest(requestId).data;
  const texts = useMessages(requestId, providerId).data?.map(({ text }) => text);
  const thread = useThread(requestId, providerId).data;
  return <Text>{`status=${request?.status} messages=${texts} unread=${thread?.unreadCount}`}</Text>;
}

/** Runs `action`, then every refresh and reconnection that it causes. */
async function runAndSettle(action: () => unknown) {
  await act(async () => void action());
  for (let step = 0; step < 4; step += 1) await act(() => jest.advanceTimersByTimeAsync(500));
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await runAndSettle(() => undefined);
}

function sendNotification(overrides: Partial<NotificationResponse> = {}) {
  return runAndSettle(() =>
    server.sendFrame({ type: 'notification', notification: buildNotification(overrides) }),
  );
}

/** Holds the route's next response, which has `body`, until the returned function is called. */
function holdResponse(route: string, body: object) {
  let release: () => void;
  fakeApi.stubRoute(route, () => new Promise((resolve) => (release = () => resolve(body))));
  return () => release();
}

const countCalls = (route: string) => fakeApi.getCalls(route).length;

function startApp() {
  renderScreen(RequestProbe, { otherRoutes: ['Request', 'OfferForm', 'Chat'] });
  return runAndSettle(() => undefined);
}

beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.spyOn(Math, 'random').mockRestore());
beforeEach(() => {
  server = new FakeSocketServer();
  getAdapters().pushGateway = {
    register: async () => 'push-token',
    onNotification: (listener) => {
      emitPush = listener;
      return () => undefined;
    },
  };
  fakeApi.stubRoute(DETAIL_ROUTE, buildRequest());
  fakeApi.stubRoute(MESSAGES_ROUTE, buildPage([]));
  fakeApi.stubRoute('GET /requests/request-1/threads', buildPage([buildThread()]));
  fakeApi.stubRoute(EVENTS_ROUTE, ({ query }) => server.listEvents(query.since));
  fakeApi.stubRoute(LIST_ROUTE, buildPage([]));
  fakeApi.stubRoute(UNREAD_COUNT_ROUTE, { unreadCount: 1 });
  fakeApi.stubRoute('GET /me/notification-settings', { ...NOTIFICATION_SETTINGS, reminders: false });
  fakeApi.stubRoute('POST /notifications/read', { unreadCount: 0 });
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

describe('with a blocked socket', () => {
  beforeEach(() => {
    server.isReachable = false;
    return startApp();
  });
  afterEach(() => focusManager.setFocused(undefined));

  test('a new message is shown after a poll', async () => {
    fakeApi.stubRoute(MESSAGES_ROUTE, buildPage([buildMessage()]));
    server.recordEvent({}, buildMessage());

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText(/messages=On my way/)).toBeOnTheScreen();
  });

  test('a changed unread count refreshes the lists', async () => {
    fakeApi.stubRoute(UNREAD_COUNT_ROUTE, { unreadCount: 2 });

    await advanceTime(POLL_INTERVAL_MS);

    expect(countCalls(LIST_ROUTE)).toBe(2);
  });

  test('a read refreshes the lists', async () => {
    await runAndSettle(() => navigationRef.navigate('Request', { requestId: 'request-1' }));

    expect(countCalls(LIST_ROUTE)).toBe(2);
  });

  test('a poll that finds no change refetches nothing', async () => {
    await advanceTime(POLL_INTERVAL_MS);

    expect([EVENTS_ROUTE, DETAIL_ROUTE, MESSAGES_ROUTE, LIST_ROUTE].map(countCalls)).toEqual([1, 1, 1, 1]);
  });

  test('a poll does not start while the previous one is in flight', async () => {
    holdResponse(EVENTS_ROUTE, buildPage([]));

    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(countCalls(EVENTS_ROUTE)).toBe(1);
  });

  test.each([
    ['in the background', () => focusManager.setFocused(false)],
    ['offline', () => onlineManager.setOnline(false)],
    ['once the socket is open', () => (server.isReachable = true)],
  ])('there is no poll %s', async (_name, changeState) => {
    await runAndSettle(changeState);

    await advanceTime(3 * POLL_INTERVAL_MS);

    expect(countCalls(EVENTS_ROUTE)).toBe(0);
  });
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

  test('an application decision refreshes the account', async () => {
    const queryKeyList = [queryKeys.me, queryKeys.ownProvider];
    for (const queryKey of queryKeyList) queryClient.setQueryData(queryKey, {});

    await sendNotification({ type: 'application_approved', category: null, requestId: null });

    expect(queryKeyList.map((queryKey) => queryClient.getQueryState(queryKey)?.isInvalidated)).toEqual([
      true,
      true,
    ]);
  });

  test("a tap on a notification's toast opens its request", async () => {
    await sendNotification();

    await runAndSettle(() => fireEvent.press(screen.getByText(OFFER_TITLE)));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Request',
      params: { requestId: 'request-1' },
    });
  });

  test('a category that is switched off has no toast', async () => {
    await sendNotification({ category: 'reminders' });

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test.each(['Request', 'OfferForm'] as const)(
    'the request on the %s screen has no toast',
    async (routeName) => {
      await runAndSettle(() => navigationRef.navigate(routeName, { requestId: 'request-1' }));

      await sendNotification();

      expect(screen.queryByText(OFFER_TITLE)).toBeNull();
      expect(countCalls('POST /notifications/notification-1/read')).toBe(1);
    },
  );

  test('a declined offer has a toast on the offer form', async () => {
    await runAndSettle(() => navigationRef.navigate('OfferForm', { requestId: 'request-1' }));

    await sendNotification({ type: 'offer_declined' });

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  test.each([
    ['the chat on screen has no toast', 'provider-1', 0],
    ['another chat of the same request has a toast', 'provider-2', 1],
  ])('a message in %s', async (_name, providerId, toastCount) => {
    await runAndSettle(() => navigationRef.navigate('Chat', THREAD_KEY));

    await sendNotification({ type: 'message_received', category: 'messages', providerId });

    expect(screen.queryAllByText('New message')).toHaveLength(toastCount);
  });

  test('opening a request reads its notifications', async () => {
    await runAndSettle(() => navigationRef.navigate('Request', { requestId: 'request-1' }));

    expect(fakeApi.getCalls('POST /notifications/read')).toMatchObject([
      { body: { requestId: 'request-1' } },
    ]);
  });

  test('the push token is stored on the server', () => {
    expect(fakeApi.getCalls('PUT /me/push-token')).toMatchObject([{ body: { token: 'push-token' } }]);
  });

  test('a tapped push opens its screen', async () => {
    fakeApi.stubRoute('GET /notifications', buildPage([buildNotification({ type: 'message_received' })]));

    emitPush({ notificationId: 'notification-1', isOpened: true });

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Chat', params: THREAD_KEY }),
    );
  });
});
