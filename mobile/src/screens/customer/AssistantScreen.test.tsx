import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { navigationRef } from '../../navigation/navigationRef';
import { AssistantScreen } from './AssistantScreen';

const UNAVAILABLE = 'Assistant unavailable — choose a field yourself';
const SUGGESTION = {
  field: 'plumbing',
  candidateFields: [],
  description: 'The tap drips.',
  questions: [
    { text: 'When?', options: ['Always', 'At night'], answers: ['It is constant.', 'It is at night.'] },
  ],
  isHazard: false,
};

function sendMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Describe the problem'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

function startConversation(suggestion?: object, options = {}) {
  if (suggestion) fakeApi.stubRoute('POST /assistant', { ...SUGGESTION, ...suggestion });
  renderScreen(AssistantScreen, { otherRoutes: ['NewRequest', 'SignIn'], ...options });
  sendMessage('the tap drips');
}

async function pressControl(role: 'button' | 'radio', name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function submitSuggestion() {
  await pressControl('button', 'Use this');
  return navigationRef.getCurrentRoute();
}

afterEach(() => jest.useRealTimers());

test('opens the form with the field and the description, including a selected answer', async () => {
  startConversation({});

  await pressControl('radio', 'At night');

  expect(await submitSuggestion()).toMatchObject({
    name: 'NewRequest',
    params: { prefill: { field: 'plumbing', description: 'The tap drips. It is at night.' } },
  });
});

test('removes an answer that is pressed twice', async () => {
  startConversation({});

  await pressControl('radio', 'Always');
  await pressControl('radio', 'Always');

  expect(screen.getByText('The tap drips.')).toBeOnTheScreen();
});

test('uses the field that the user chose instead', async () => {
  startConversation({});

  await pressControl('button', 'Change');
  await pressControl('radio', 'Carpentry');

  expect((await submitSuggestion())?.params).toMatchObject({ prefill: { field: 'carpentry' } });
});

test('asks a guest to sign in first', async () => {
  startConversation({}, { user: null });

  expect((await submitSuggestion())?.name).toBe('SignIn');
});

test('appends the answer of the chosen candidate field', async () => {
  const question = {
    text: 'Which first?',
    options: ['A', 'B'],
    answers: ['I need wiring.', 'I need a painter.'],
  };
  startConversation({ field: null, candidateFields: ['electric', 'painting'], questions: [question] });

  await pressControl('radio', 'Painting');

  expect(screen.getByText('The tap drips. I need a painter.')).toBeOnTheScreen();
});

test('sends a follow-up message with the description so far', async () => {
  startConversation({});
  await pressControl('radio', 'Always');

  sendMessage('in the kitchen');

  await screen.findByText('One moment…');
  await screen.findByTestId('suggestion');
  expect(fakeApi.getCalls('POST /assistant')[1]?.body).toMatchObject({
    text: 'The tap drips. It is constant. in the kitchen',
  });
});

test('keeps a message over the limit in the input without sending it', () => {
  renderScreen(AssistantScreen);

  sendMessage('a'.repeat(1001));

  expect(screen.getByText(/1000 characters at most/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a'.repeat(1001))).toBeOnTheScreen();
});

test.each([
  ['Call civil defence 102', 'tel:102'],
  ['Call an ambulance 101', 'tel:101'],
])('offers "%s" for a hazard', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  startConversation({ isHazard: true });

  await pressControl('button', label);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('offers the emergency numbers after a failure', async () => {
  startConversation();

  await screen.findByText(UNAVAILABLE);

  expect(screen.getAllByRole('button', { name: /^Call .* 10[12]$/ })).toHaveLength(2);
});

test('shows the emergency numbers once when a failure follows a hazard', async () => {
  startConversation({ isHazard: true });
  await screen.findByTestId('suggestion');
  fakeApi.stubError('POST /assistant', 503, 'service_unavailable');

  sendMessage('in the kitchen');
  await screen.findByText(UNAVAILABLE);

  expect(screen.getAllByRole('button', { name: 'Call civil defence 102' })).toHaveLength(1);
});

test('carries the typed text into the form after a failure', async () => {
  startConversation();
  await screen.findByText(UNAVAILABLE);

  await pressControl('radio', 'Plumbing');

  expect((await submitSuggestion())?.params).toEqual({
    prefill: { field: 'plumbing', description: 'the tap drips' },
  });
});

test('shows the suggestion on Retry after a failure', async () => {
  startConversation();
  await screen.findByText(UNAVAILABLE);

  fakeApi.stubRoute('POST /assistant', SUGGESTION);
  await pressControl('button', 'Retry');

  expect(await screen.findByText('Suggested field')).toBeOnTheScreen();
});

test('falls back after 8 seconds without a response', async () => {
  jest.useFakeTimers();
  globalThis.fetch = (request) =>
    new Promise((_resolve, reject) => (request as Request).signal.addEventListener('abort', reject));
  startConversation();

  await act(() => jest.advanceTimersByTimeAsync(7900));
  expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
});
