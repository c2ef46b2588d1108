import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, ScrollView, View } from 'react-native';

import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressButton } from '../../../test/screenActions';
import { ReasonSheet } from './ReasonSheet';
import { Text } from './Text';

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
function pressHardwareBack() {
  const listeners = addBackListener.mock.calls.map(([, listener]) => listener).reverse();
  act(() => void listeners.some((listener) => listener({} as never)));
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

test('closes on the back button while nothing is typed', () => {
  pressHardwareBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('keeps typed text after the back button and Keep editing', async () => {
  await fillField('Reason', 'Road closed');

  pressHardwareBack();
  await pressButton('Keep editing');

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Road closed');
});

test('discards typed text after the back button and Leave', async () => {
  await fillField('Reason', 'Road closed');

  pressHardwareBack();
  await pressButton('Leave');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [600, []],
  [300, [[{ y: 132, animated: false }]]],
])(
  'with a focused input that ends at y=400, a viewport of height=%i scrolls by %j',
  (height, expectedCalls) => {
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_content, onSuccess) => onSuccess(0, 300, 350, 100));
    const setViewportHeight = (value: number) =>
      fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: value } } });
    setViewportHeight(600);
    fireEvent(screen.getByLabelText('Reason'), 'focus');

    setViewportHeight(height);

    expect(scrollView.instance.scrollTo.mock.calls).toEqual(expectedCalls);
  },
);
