import type { DateTimePickerProps } from '@mizan/mobile/src/adapters/types';
import { DateTimeSheet } from '@mizan/mobile/src/components/newRequest/DateTimeSheet';
import { radius, spacing } from '@mizan/mobile/src/theme/layout';
import { useColors, useIsDark } from '@mizan/mobile/src/theme/useColors';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

function formatInputValue(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const isDark = useIsDark();
  const [text, setText] = useState(formatInputValue(initialValue));
  return (
    // An incomplete input has an empty value.
    <DateTimeSheet onConfirm={() => (text ? onConfirm(new Date(text)) : onCancel())} onCancel={onCancel}>
      <input
        type="datetime-local"
        aria-label={t('compose.time.title')}
        value={text}
        min={formatInputValue(minimumDate)}
        max={formatInputValue(maximumDate)}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.borderStrong}`,
          borderRadius: radius.card,
          background: colors.card,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: '16px latin-regular',
        }}
      />
    </DateTimeSheet>
  );
}
