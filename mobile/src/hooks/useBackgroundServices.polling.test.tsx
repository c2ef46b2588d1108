import { focusManager, onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  countCalls,
  DETAIL_ROUTE,
  EVENTS_ROUTE,
  holdResponse,
  LIST_ROUTE,
  MESSAGES_ROUTE,
  runAndSettle,
  startApp,
  startFakeServer,
  UNREAD_COUNT_ROUTE,
} from '../../test/backgroundServices';
import { buildMessage } from '../../test/chatBuilders';
import { buildPage, fakeApi } from '../../test/fakeApi';
import type { FakeSocketServer } from '../../test/FakeSocketServer';
import { navigationRef } from '../navigation/navigationRef';
import { POLL_INTERVAL_MS } from '../services/realtime/polling';

let server: FakeSocketServer;

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  server = startFakeServer();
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
