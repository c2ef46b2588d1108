import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { DateTimeSheet } from '../components/newRequest/DateTimeSheet';
import { useIsDark } from '../theme/useColors';
import type { DateTimePickerProps } from './types';

/** Levantine month names with Western digits. */
const ARABIC_LOCALE = 'ar_PS@numbers=latn';

/** Android has no combined picker, so the time dialog follows the date dialog. */
export function AndroidPicker({
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const openDialogs = useEffectEvent(() => {
    const cancellation = { onDismiss: onCancel, onError: onCancel };
    DateTimePickerAndroid.open({
      ...cancellation,
      mode: 'date',
      value: initialValue,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) =>
        DateTimePickerAndroid.open({
          ...cancellation,
          mode: 'time',
          value: date,
          is24Hour: false,
          onValueChange: (_timeEvent, dateTime) => onConfirm(dateTime),
        }),
    });
  });
  useEffect(() => openDialogs(), []);
  return null;
}

export function IosPicker({
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { i18n } = useTranslation();
  const isDark = useIsDark();
  const [value, setValue] = useState(initialValue);
  return (
    <DateTimeSheet onConfirm={() => onConfirm(value)} onCancel={onCancel}>
      <NativeDateTimePicker
        testID="date-time-picker"
        mode="datetime"
        display="spinner"
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        minuteInterval={15}
        locale={i18n.language === 'ar' ? ARABIC_LOCALE : 'en_US'}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, dateTime) => setValue(dateTime)}
        style={styles.picker}
      />
    </DateTimeSheet>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
