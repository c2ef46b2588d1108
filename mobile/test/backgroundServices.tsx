import { act } from '@testing-library/react-native';

import { Text } from '../src/components/ui/Text';
import { useMessages, useThread } from '../src/hooks/chat';
import { useUnreadNotificationCount } from '../src/hooks/notifications';
import { useRequest, useRequestList } from '../src/hooks/requests';
import { useBackgroundServices } from '../src/hooks/useBackgroundServices';
import { buildRequest } from './builders';
import { buildThread, NOTIFICATION_SETTINGS, THREAD_KEY } from './chatBuilders';
import { buildPage, fakeApi } from './fakeApi';
import { FakeSocketServer } from './FakeSocketServer';
import { renderScreen } from './renderScreen';

export const DETAIL_ROUTE = 'GET /requests/request-1';
export const MESSAGES_ROUTE = 'GET /requests/request-1/messages';
export const EVENTS_ROUTE = 'GET /requests/request-1/events';
export const LIST_ROUTE = 'GET /requests';
export const UNREAD_COUNT_ROUTE = 'GET /notifications/unread-count';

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
export async function runAndSettle(action: () => unknown) {
  await act(async () => void action());
  for (let step = 0; step < 4; step += 1) await act(() => jest.advanceTimersByTimeAsync(500));
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await runAndSettle(() => undefined);
}

/** Holds the route's next response, which has `body`, until the returned function is called. */
export function holdResponse(route: string, body: object) {
  let release: () => void;
  fakeApi.stubRoute(route, () => new Promise((resolve) => (release = () => resolve(body))));
  return () => release();
}

export const countCalls = (route: string) => fakeApi.getCalls(route).length;

export function startApp() {
  renderScreen(RequestProbe, { otherRoutes: ['Request', 'OfferForm', 'Chat'] });
  return runAndSettle(() => undefined);
}

/** Answers the calls and the socket of `startApp`. */
export function startFakeServer() {
  const server = new FakeSocketServer();
  fakeApi.stubRoute(DETAIL_ROUTE, buildRequest());
  fakeApi.stubRoute(MESSAGES_ROUTE, buildPage([]));
  fakeApi.stubRoute('GET /requests/request-1/threads', buildPage([buildThread()]));
  fakeApi.stubRoute(EVENTS_ROUTE, ({ query }) => server.listEvents(query.since));
  fakeApi.stubRoute(LIST_ROUTE, buildPage([]));
  fakeApi.stubRoute(UNREAD_COUNT_ROUTE, { unreadCount: 1 });
  fakeApi.stubRoute('GET /me/notification-settings', { ...NOTIFICATION_SETTINGS, reminders: false });
  fakeApi.stubRoute('POST /notifications/read', { unreadCount: 0 });
  return server;
}
