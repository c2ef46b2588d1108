import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { countCalls, runAndSettle, startApp, startFakeServer } from '../../test/backgroundServices';
import { buildNotification, THREAD_KEY } from '../../test/chatBuilders';
import { buildPage, fakeApi } from '../../test/fakeApi';
import type { FakeSocketServer } from '../../test/FakeSocketServer';
import { getAdapters } from '../adapters/registry';
import type { PushMessage } from '../adapters/types';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { NotificationResponse } from '../api/schema';
import { navigationRef } from '../navigation/navigationRef';

const OFFER_TITLE = 'New offer on your request';

let server: FakeSocketServer;
let emitPush: (message: PushMessage) => void;

function sendNotification(overrides: Partial<NotificationResponse> = {}) {
  return runAndSettle(() =>
    server.sendFrame({ type: 'notification', notification: buildNotification(overrides) }),
  );
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  server = startFakeServer();
  getAdapters().pushGateway = {
    register: async () => 'push-token',
    onNotification: (listener) => {
      emitPush = listener;
      return () => undefined;
    },
  };
  return startApp();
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

  expect(fakeApi.getCalls('POST /notifications/read')).toMatchObject([{ body: { requestId: 'request-1' } }]);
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
