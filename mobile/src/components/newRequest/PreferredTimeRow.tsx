import { addHours } from 'date-fns/addHours';
import { isAfter } from 'date-fns/isAfter';
import { startOfHour } from 'date-fns/startOfHour';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '../../adapters/registry';
import { formatDateTime } from '../../format/time';
import { getLatestPreferredTime } from '../../forms/requestSchema';
import type { RequestForm } from '../../hooks/useRequestForm';
import { PickerRow } from './PickerRow';

const DEFAULT_HOURS_AHEAD = 2;

function getInitialValue(preferredAt: string | null, now: Date): Date {
  if (preferredAt && isAfter(preferredAt, now)) return new Date(preferredAt);
  return startOfHour(addHours(now, DEFAULT_HOURS_AHEAD));
}

export function PreferredTimeRow({ form: { control, setValue } }: { form: RequestForm }) {
  const { t } = useTranslation();
  const { DateTimePicker } = getAdapters();
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const {
    field: { value },
    fieldState: { error },
  } = useController({ control, name: 'preferredAt' });

  // Validates at once, because Android's time dialog allows a time earlier today.
  const selectTime = (time: Date | null) => {
    setValue('preferredAt', time?.toISOString() ?? null, { shouldValidate: true });
    setOpenedAt(null);
  };
  return (
    <>
      <PickerRow
        icon={CalendarClock}
        title={t('compose.time.title')}
        selection={value && formatDateTime(value)}
        placeholder={t('compose.time.soonest')}
        error={error?.message}
        onPress={() => setOpenedAt(new Date())}
        onClear={() => selectTime(null)}
      />
      {openedAt && (
        <DateTimePicker
          initialValue={getInitialValue(value, openedAt)}
          minimumDate={openedAt}
          maximumDate={getLatestPreferredTime(openedAt)}
          onConfirm={selectTime}
          onCancel={() => setOpenedAt(null)}
        />
      )}
    </>
  );
}
