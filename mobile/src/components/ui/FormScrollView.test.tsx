import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { FormScrollView } from './FormScrollView';
import { Input } from './Input';

const INPUT_TOP = 300;
const INPUT_HEIGHT = 100;

function setViewportHeight(height: number): void {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

function getScrollTo(): jest.Mock {
  return screen.UNSAFE_getByType(ScrollView).instance.scrollTo;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_content, onSuccess) => onSuccess(0, INPUT_TOP, 350, INPUT_HEIGHT));
  render(
    <FormScrollView contentStyle={null}>
      <Input aria-label="Reason" value="" />
    </FormScrollView>,
  );
  setViewportHeight(600);
  fireEvent(screen.getByLabelText('Reason'), 'focus');
});

test('does not scroll while the focused input is visible', () => {
  expect(getScrollTo()).not.toHaveBeenCalled();
});

test('scrolls to the focused input and its error line when the viewport shrinks', () => {
  setViewportHeight(300);

  expect(getScrollTo()).toHaveBeenCalledWith({ y: 132, animated: false });
});

test('keeps the first line visible in a viewport that fits only the input', () => {
  setViewportHeight(INPUT_HEIGHT);

  expect(getScrollTo()).toHaveBeenCalledWith({ y: INPUT_TOP, animated: false });
});
