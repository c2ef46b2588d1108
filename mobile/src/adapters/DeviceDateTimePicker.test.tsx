import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { AndroidPicker, IosPicker } from './DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHOSEN_DATE = new Date('2027-01-12T12:00');
const CHOSEN_TIME = new Date('2027-01-12T16:30');

function renderPicker(Picker: typeof AndroidPicker | typeof IosPicker) {
  const props = {
    initialValue: new Date('2027-01-10T12:00'),
    minimumDate: new Date('2027-01-10T10:00'),
    maximumDate: new Date('2028-01-08T10:00'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  renderScreen(() => <Picker {...props} />);
  return props;
}

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

function confirmDialog(value: Date) {
  getOpenDialog().onValueChange?.({ nativeEvent: { timestamp: value.getTime(), utcOffset: 120 } }, value);
}

describe('on Android', () => {
  test('opens the time dialog on the chosen date', () => {
    renderPicker(AndroidPicker);

    confirmDialog(CHOSEN_DATE);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: CHOSEN_DATE });
  });

  test('confirms only the result of the time dialog', () => {
    const { onConfirm } = renderPicker(AndroidPicker);

    confirmDialog(CHOSEN_DATE);
    confirmDialog(CHOSEN_TIME);

    expect(onConfirm.mock.calls).toEqual([[CHOSEN_TIME]]);
  });

  test('cancels when the time dialog is dismissed', () => {
    const { onCancel } = renderPicker(AndroidPicker);

    confirmDialog(CHOSEN_DATE);
    getOpenDialog().onDismiss?.();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('cancels when a dialog fails to open', () => {
    const { onCancel } = renderPicker(AndroidPicker);

    getOpenDialog().onError?.(new Error('no activity'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test('confirms the value of the spinner', async () => {
    const { onConfirm } = renderPicker(IosPicker);

    fireEvent(await screen.findByTestId('date-time-picker'), 'valueChange', {}, CHOSEN_TIME);
    fireEvent.press(screen.getByRole('button', { name: 'Set time' }));

    expect(onConfirm.mock.calls).toEqual([[CHOSEN_TIME]]);
  });

  test('cancels when the sheet is closed', async () => {
    const { onCancel } = renderPicker(IosPicker);

    fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
