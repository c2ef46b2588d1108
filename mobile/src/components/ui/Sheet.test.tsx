import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressButton } from '../../../test/screenActions';
import { ReasonSheet } from './ReasonSheet';
import { Text } from './Text';

const DISCARD_TITLE = 'Leave without saving?';

const onClose = jest.fn();
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

function ScreenWithSheet() {
  return (
    <>
      <Text>Behind the sheet</Text>
      <ReasonSheet title="Cancel?" confirmLabel="Confirm" onConfirm={jest.fn()} onClose={onClose} />
    </>
  );
}

/** Like Android, calls the newest listener first and stops at the first one that handles the press. */
function pressHardwareBack(): void {
  const listeners = addBackListener.mock.calls.map(([, listener]) => listener).reverse();
  act(() => void listeners.some((listener) => listener({} as never)));
}

function pressBackdrop(): void {
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
}

beforeEach(async () => {
  jest.clearAllMocks();
  renderScreen(ScreenWithSheet);
  await screen.findByText('Cancel?');
});

test('closes the keyboard when it opens', () => {
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('hides the screen behind it from screen readers', () => {
  expect(screen.getByText('Behind the sheet', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText('Behind the sheet')).toBeNull();
});

describe.each<[string, () => unknown]>([
  ['the close button', () => pressButton('Close')],
  ['the cancel button', () => pressButton('Not now')],
  ['the backdrop', pressBackdrop],
  ["Android's back button", pressHardwareBack],
  ["VoiceOver's escape gesture", () => fireEvent(screen.getByLabelText('Cancel?'), 'accessibilityEscape')],
])('%s', (_name, requestClose) => {
  test('closes an unchanged sheet at once', async () => {
    await requestClose();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('asks before it discards typed text', async () => {
    await fillField('Reason', 'Road closed');

    await requestClose();

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});

test('the backdrop only closes the keyboard while the user types', async () => {
  await fillField('Reason', 'Road closed');
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
  dismissKeyboard.mockClear();

  pressBackdrop();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
});

describe('the discard confirmation', () => {
  beforeEach(async () => {
    await fillField('Reason', 'Road closed');
    await pressButton('Close');
  });

  test('hides the sheet behind it from screen readers', () => {
    expect(screen.queryByLabelText('Reason')).toBeNull();
  });

  test('closes the sheet on Leave', async () => {
    await pressButton('Leave');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each<[string, () => unknown]>([
    ['Keep editing', () => pressButton('Keep editing')],
    ["Android's back button", pressHardwareBack],
  ])('returns to the typed text on %s', async (_name, keepEditing) => {
    await keepEditing();

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Road closed');
    expect(onClose).not.toHaveBeenCalled();
  });
});
