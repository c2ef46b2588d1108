import { fireEvent, render, screen } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

test('a press beside the switch toggles it', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Email" isOn onChange={onChange} />);

  fireEvent.press(screen.getByTestId('switch-row-target', { includeHiddenElements: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});
