import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { buildJob, buildRequest, buildUser } from '../../../test/builders';
import { buildMessage, buildThread, THREAD_KEY } from '../../../test/chatBuilders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { buildPriceChange } from '../../../test/priceBuilders';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import type { MessageResponse, ThreadResponse } from '../../api/schema';
import { navigationRef } from '../../navigation/navigationRef';
import { ChatScreen } from './ChatScreen';

const MESSAGES_PATH = '/requests/request-1/messages';

function stubChat(
  thread: Partial<ThreadResponse> = {},
  messages: MessageResponse[] = [],
  request = buildRequest(),
) {
  fakeApi.stubRoute('GET /requests/request-1', request);
  fakeApi.stubRoute('GET /requests/request-1/threads', buildPage([buildThread(thread)]));
  fakeApi.stubRoute(`GET ${MESSAGES_PATH}`, buildPage(messages));
  fakeApi.stubRoute(`POST ${MESSAGES_PATH}/read`, buildThread());
}

async function openChat(user = buildUser()) {
  renderScreen(ChatScreen, { params: THREAD_KEY, user, otherRoutes: ['Request'] });
  await screen.findByText('Samer Odeh');
}

const typeText = (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text);

function sendText(text: string) {
  typeText(text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

beforeEach(() => {
  focusManager.setFocused(true);
  stubChat();
});

test('an empty chat invites the first message', async () => {
  await openChat();

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('a failed history offers Retry and is not shown as empty', async () => {
  fakeApi.stubError(`GET ${MESSAGES_PATH}`, 503, 'service_unavailable');
  await openChat();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No messages yet')).toBeNull();
});

test('a thread that does not exist is explained', async () => {
  fakeApi.stubRoute('GET /requests/request-1/threads', buildPage([]));

  renderScreen(ChatScreen, { params: THREAD_KEY });

  expect(await screen.findByText("This chat isn't available")).toBeOnTheScreen();
});

test('older messages load at the end of the list', async () => {
  const olderMessage = buildMessage({ id: 'older', text: 'Older', sentAt: '2027-01-09T10:00:00.000000Z' });
  fakeApi.stubRoute(`GET ${MESSAGES_PATH}`, ({ query }) =>
    query.cursor ? buildPage([olderMessage]) : buildPage([buildMessage()], 'cursor'),
  );
  await openChat();

  fireEvent(await screen.findByTestId('message-list'), 'endReached');

  expect(await screen.findByText('Older')).toBeOnTheScreen();
});

test.each([
  ['is shown as stored', 'Call •••'],
  ['tells its sender why', 'We hid contact details in your text'],
])('a masked message %s', async (_name, expectedText) => {
  stubChat({ masksContacts: true });
  fakeApi.stubRoute(`POST ${MESSAGES_PATH}`, buildMessage({ senderId: 'customer-1', text: 'Call •••' }));
  await openChat();

  sendText('Call 0599123456');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a message sent offline waits for the connection', async () => {
  await openChat();
  act(() => onlineManager.setOnline(false));

  sendText('Hello');

  expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('Edit returns a rejected message to the composer', async () => {
  fakeApi.stubError(`POST ${MESSAGES_PATH}`, 422, 'validation_failed');
  await openChat();
  sendText('Hello');

  fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  expect(screen.queryByTestId('queued-message')).toBeNull();
});

test.each([
  ['blank text', '  \n', true],
  ['2,000 emoji', '🔧'.repeat(2000), false],
  ['2,001 characters', 'a'.repeat(2001), true],
])('Send is disabled only for invalid text: %s', async (_name, text, disabled) => {
  await openChat();

  typeText(text);

  expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
});

test('the composer is inside the view that the keyboard shrinks', async () => {
  await openChat();

  const [container] = screen.UNSAFE_getAllByProps({ behavior: 'padding' });

  expect(container?.type).toBe(KeyboardAvoidingView);
  expect(within(container!).getByLabelText('Message')).toBeOnTheScreen();
});

test.each([
  ['is kept for its author', 'customer-1', 'Unsent'],
  ['is hidden from another user', 'customer-2', ''],
])('a draft %s', async (_name, userId, expectedText) => {
  await openChat();
  typeText('Unsent');
  screen.unmount();

  await openChat(buildUser({ id: userId }));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(expectedText);
});

test('a read-only chat says why and has no composer', async () => {
  stubChat({ readOnlyReason: 'other_offer_accepted' });

  await openChat();

  expect(screen.getByText('Another offer was accepted for this request.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('the accepted provider can be called', async () => {
  stubChat({}, [], buildJob());

  await openChat();

  expect(await screen.findByRole('button', { name: 'Call' })).toBeOnTheScreen();
});

test("a competing provider's thread has no call button and none of the job's events", async () => {
  const job = buildJob();
  stubChat({}, [], { ...job, provider: job.provider && { ...job.provider, id: 'provider-2' } });

  await openChat();

  await screen.findByText(/Plumbing/);
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  expect(screen.queryByText(/Offer accepted/)).toBeNull();
});

test('the read receipt waits until the app is in the foreground', async () => {
  stubChat({ unreadCount: 1 }, [buildMessage()]);
  focusManager.setFocused(false);
  await openChat();
  await screen.findByText('On my way');
  expect(fakeApi.getCalls(`POST ${MESSAGES_PATH}/read`)).toEqual([]);

  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(fakeApi.getCalls(`POST ${MESSAGES_PATH}/read`)).toHaveLength(1));
});

test.each([
  ['Read', '2027-01-10T10:05:00.000001Z'],
  ['Sent', '2027-01-10T10:04:59.999999Z'],
])('an own message is marked %s when the other side read up to %s', async (label, counterpartReadAt) => {
  stubChat({ counterpartReadAt }, [buildMessage({ senderId: 'customer-1' })]);

  await openChat();

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('a hidden message leaves a placeholder', async () => {
  stubChat({}, [buildMessage({ text: null, isHidden: true })]);

  await openChat();

  expect(await screen.findByText('Our reviewers hid this message')).toBeOnTheScreen();
});

test('a long press on a received message offers to report it', async () => {
  stubChat({}, [buildMessage()]);
  await openChat();

  fireEvent(await screen.findByText('On my way'), 'longPress');

  expect(await screen.findByRole('button', { name: /Report/ })).toBeOnTheScreen();
});

test('a pending price links to its request', async () => {
  stubChat({}, [], buildJob({ status: 'price_set', priceChanges: [buildPriceChange()] }));
  await openChat();

  await pressButton('View request');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Request',
    params: { requestId: 'request-1' },
  });
});
