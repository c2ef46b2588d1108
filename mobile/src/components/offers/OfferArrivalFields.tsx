import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../format/time';
import { ARRIVAL_PRESET_MINUTES, DURATION_UNITS } from '../../forms/offerForm';
import { PillField } from '../ui/PillField';
import { PillGroup } from '../ui/PillGroup';
import { Column } from '../ui/Stack';
import { TextField } from '../ui/TextField';
import type { OfferFieldsProps } from './OfferPriceFields';

export function OfferArrivalFields({ form }: OfferFieldsProps) {
  const { t } = useTranslation();
  const { preset, duration, unit } = useWatch({ control: form.control, name: 'arrival' });
  const presetOptions = [
    ...ARRIVAL_PRESET_MINUTES.map((value) => ({ value, label: formatDuration(value) })),
    { value: 'custom', label: t('provider.offerForm.custom') },
  ];
  const selectUnit = (value: typeof unit) => {
    form.setValue('arrival.unit', value, { shouldDirty: true });
    if (duration !== '') void form.trigger('arrival.duration');
  };
  return (
    <>
      <PillField
        control={form.control}
        name="arrival.preset"
        label={t('provider.offerForm.arrival')}
        options={presetOptions}
      />
      {preset === 'custom' && (
        <Column gap="sm">
          <TextField
            control={form.control}
            name="arrival.duration"
            label={t('provider.offerForm.duration')}
            inputMode="decimal"
          />
          <PillGroup
            label={t('provider.offerForm.unit')}
            options={DURATION_UNITS.map((value) => ({
              value,
              label: t(`provider.offerForm.units.${value}`),
            }))}
            value={unit}
            onChange={selectUnit}
          />
        </Column>
      )}
    </>
  );
}
