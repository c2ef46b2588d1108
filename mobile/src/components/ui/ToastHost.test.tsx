import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import { navigationRef } from '../../navigation/navigationRef';
import { showToast } from '../../services/toasts';
import { spacing } from '../../theme/layout';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** The height of the frame in react-native-safe-area-context's mock. */
const WINDOW_HEIGHT = 640;
const FOOTER_HEIGHT = 76;
const CARD_HEIGHT = 50;
const TOAST_HEIGHT = CARD_HEIGHT + 2 * spacing.sm;

function ScreenWithFooter() {
  return (
    <Screen header={null} footer={<Text>Footer</Text>}>
      <Text>Body</Text>
    </Screen>
  );
}

function ScreenWithSheet() {
  return <Sheet title="Sheet" onClose={jest.fn()} />;
}

/** Reports `height` as the layout of the nearest measured view around `text`. */
function setHeight(text: string, height: number): void {
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { height } } });
}

function setKeyboardHeight(height: number): void {
  const state = { height, isVisible: height > 0 };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(state as never));
}

function expectBottomOffset(bottom: number): void {
  expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom });
}

beforeEach(() => setKeyboardHeight(0));

describe('position', () => {
  test("is above the screen's footer", () => {
    renderScreen(ScreenWithFooter);

    setHeight('Footer', FOOTER_HEIGHT);

    expectBottomOffset(FOOTER_HEIGHT);
  });

  test('is above the footer that the keyboard has raised', () => {
    setKeyboardHeight(300);
    renderScreen(ScreenWithFooter);

    setHeight('Footer', FOOTER_HEIGHT);

    expectBottomOffset(300 + FOOTER_HEIGHT);
  });

  test('ignores the footer of a screen that is not focused', () => {
    renderScreen(ScreenWithFooter, { otherRoutes: ['Notifications'] });
    setHeight('Footer', FOOTER_HEIGHT);

    act(() => navigationRef.navigate('Notifications'));

    expectBottomOffset(0);
  });

  test('is above an open sheet', () => {
    renderScreen(ScreenWithSheet);

    setHeight('Sheet', 250);

    expectBottomOffset(250);
  });

  test('stays inside the window when a sheet fills it', () => {
    renderScreen(ScreenWithSheet);
    act(() => showToast('error', 'Not saved'));

    setHeight('Sheet', WINDOW_HEIGHT);
    setHeight('Not saved', CARD_HEIGHT);

    expectBottomOffset(WINDOW_HEIGHT - TOAST_HEIGHT);
  });
});

describe('a visible toast', () => {
  const onPress = jest.fn();

  beforeEach(() => {
    onPress.mockClear();
    renderScreen(ScreenWithFooter);
    act(() => showToast('notification', 'New offer', { onPress }));
  });

  test('shortens the body above a footer', () => {
    setHeight('New offer', CARD_HEIGHT);

    expect(screen.getByTestId('screen-body')).toHaveStyle({ marginBottom: TOAST_HEIGHT });
  });

  test('restores the body when it closes', async () => {
    setHeight('New offer', CARD_HEIGHT);

    await pressButton('Hide this notice');

    expect(screen.getByTestId('screen-body')).toHaveStyle({ marginBottom: 0 });
  });

  test('runs its action on a press', () => {
    fireEvent.press(screen.getByText('New offer'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('closes without its action on its close button', async () => {
    await pressButton('Hide this notice');

    expect(screen.queryByText('New offer')).toBeNull();
    expect(onPress).not.toHaveBeenCalled();
  });
});
