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
import { useSessionStore } from '../stores/session';
import { useMessages, useThread } from './chat';
import { useRequest } from './requests';
import { useBackgroundServices } from './useBackgroundServices';

const DETAIL_ROUTE = 'GET /requests/request-1';
const MESSAGES_ROUTE = 'GET /requests/request-1/messages';
const OFFER_TITLE = 'New offer on your request';

let server: FakeSocketServer;
let emitPush: (message: PushMessage) => void;

function RequestProbe() {
  useBackgroundServices();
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
  renderScreen(RequestProbe, { otherRoutes: ['Request', 'Chat'] });
  return runAndSettle(() => undefined);
}

beforeAll(() => jest.useFakeTimers());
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
  fakeApi.stubRoute('GET /requests/request-1/events', ({ query }) => server.listEvents(query.since));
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

  test('the request on screen has no toast', async () => {
    await runAndSettle(() => navigationRef.navigate('Request', { requestId: 'request-1' }));

    await sendNotification();

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    expect(countCalls('POST /notifications/notification-1/read')).toBe(1);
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
