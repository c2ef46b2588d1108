import CheckCheck from 'lucide-react-native/icons/check-check';
import { useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileValues } from '../../forms/providerForm';
import { useCities, useLocationNames } from '../../hooks/locations';
import { CityPills } from '../locations/CityPills';
import { Pill } from '../ui/Pill';
import { QueryFallback } from '../ui/QueryFallback';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { CheckboxPills } from './CheckboxPills';

/** One city, and any number of its areas. */
export function AreaPicker() {
  const { t } = useTranslation();
  const { getName } = useLocationNames();
  const citiesQuery = useCities();
  const { control, setValue } = useFormContext<ProfileValues>();
  const { field: cityField } = useController({ control, name: 'cityId' });
  const { field: areaField, fieldState } = useController({ control, name: 'areaIds' });
  // Returning to a city restores the areas that were selected in it.
  const areaIdsByCity = useRef(new Map<string, string[]>());
  if (!citiesQuery.data) {
    const skeleton = (
      <SkeletonGroup>
        <Skeleton height={220} />
      </SkeletonGroup>
    );
    return (
      <QueryFallback query={citiesQuery} skeleton={skeleton} errorTitle={t('common.loadErrors.areas')} />
    );
  }

  const areas = citiesQuery.data.find(({ id }) => id === cityField.value)?.areas ?? [];
  const isAllSelected = areaField.value.length === areas.length;
  const selectCity = (cityId: string) => {
    areaIdsByCity.current.set(cityField.value, areaField.value);
    setValue('areaIds', areaIdsByCity.current.get(cityId) ?? [], { shouldDirty: true });
    cityField.onChange(cityId);
  };
  return (
    <>
      <Column gap="xs">
        <SectionHeader title={t('application.areas.city')} />
        <CityPills cities={citiesQuery.data} cityId={cityField.value} onChange={selectCity} />
      </Column>
      <CheckboxPills
        label={t('application.areas.label')}
        summary={t('application.areas.count', { count: areaField.value.length })}
        options={areas.map((area) => ({ value: area.id, label: getName(area) }))}
        values={areaField.value}
        onChange={areaField.onChange}
        error={fieldState.error?.message}
      >
        <Pill
          role="checkbox"
          icon={CheckCheck}
          label={t('application.areas.selectAll')}
          isSelected={isAllSelected}
          onPress={() => areaField.onChange(isAllSelected ? [] : areas.map(({ id }) => id))}
        />
      </CheckboxPills>
    </>
  );
}
