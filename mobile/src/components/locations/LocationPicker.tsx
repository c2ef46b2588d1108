import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Area, City } from '../../api/schema';
import { normalizeSearchText } from '../../format/text';
import { useCities, useLocationNames } from '../../hooks/locations';
import type { Location } from '../../stores/preferences';
import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { QueryFallback } from '../ui/QueryFallback';
import { SearchField } from '../ui/SearchField';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CityPills } from './CityPills';

const MAX_MATCH_COUNT = 30;

interface LocationPickerProps {
  value: Location | null;
  onChange(value: Location): void;
}

/** Searches every city, in both languages. */
function findAreas(cities: City[], query: string): { city: City; area: Area }[] {
  const searchText = normalizeSearchText(query);
  return cities
    .flatMap((city) => city.areas.map((area) => ({ city, area })))
    .filter(({ city, area }) =>
      normalizeSearchText(`${area.nameAr} ${city.nameAr} ${area.nameEn} ${city.nameEn}`).includes(searchText),
    )
    .slice(0, MAX_MATCH_COUNT);
}

function AreaSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: 7 }, (_, index) => (
        <Skeleton key={index} height={44} />
      ))}
    </SkeletonGroup>
  );
}

/** A city, then an area within it. Place it in a scrolling body. */
export function LocationPicker({ value, onChange }: LocationPickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const citiesQuery = useCities();
  const { getName } = useLocationNames();
  const [chosenCityId, setChosenCityId] = useState(value?.cityId);
  const [query, setQuery] = useState('');
  const cities = citiesQuery.data;
  const city = cities?.find(({ id }) => id === chosenCityId) ?? cities?.[0];
  if (!cities || !city) {
    return (
      <QueryFallback
        query={citiesQuery}
        skeleton={<AreaSkeleton />}
        errorTitle={t('common.loadErrors.areas')}
      />
    );
  }

  const isSearching = query.trim() !== '';
  const rows = isSearching ? findAreas(cities, query) : city.areas.map((area) => ({ city, area }));
  const selectCity = (cityId: string) => {
    setChosenCityId(cityId);
    setQuery('');
  };
  const selectArea = (location: Location) => {
    setChosenCityId(location.cityId);
    onChange(location);
  };
  return (
    <Column>
      <CityPills cities={cities} cityId={city.id} onChange={selectCity} />
      <SearchField label={t('auth.location.search')} value={query} onChange={setQuery} />
      <Column gap="none" role="radiogroup" aria-label={t('requests.content.area')}>
        {rows.map((row) => {
          const isSelected = row.area.id === value?.areaId;
          return (
            <PressableScale
              key={row.area.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectArea({ cityId: row.city.id, areaId: row.area.id })}
              style={[styles.row, { borderBottomColor: colors.border }]}
            >
              <Row grows>
                <Text color={isSelected ? 'accent' : 'text'} weight={isSelected ? 'semibold' : 'regular'}>
                  {getName(row.area)}
                </Text>
                {isSearching && <Text variant="caption">{getName(row.city)}</Text>}
              </Row>
              {isSelected && <Icon icon={CircleCheck} size={22} color="accent" />}
            </PressableScale>
          );
        })}
      </Column>
      {rows.length === 0 && <Text variant="secondary">{t('auth.location.noMatch')}</Text>}
      <Hint text={t('auth.location.nearestHint')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderBottomWidth: 1 },
});
