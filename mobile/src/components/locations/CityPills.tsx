import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { City } from '../../api/schema';
import { useLocationNames } from '../../hooks/locations';
import { spacing } from '../../theme/layout';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

interface CityPillsProps {
  cities: City[];
  cityId: string | undefined;
  onChange(cityId: string): void;
}

export function CityPills({ cities, cityId, onChange }: CityPillsProps) {
  const { t } = useTranslation();
  const { getName } = useLocationNames();
  // The city that was selected on opening comes first, so that it is visible.
  const [initialCityId] = useState(cityId);
  const orderedCities = [
    ...cities.filter(({ id }) => id === initialCityId),
    ...cities.filter(({ id }) => id !== initialCityId),
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label={t('auth.location.city')} style={styles.row}>
        {orderedCities.map((city) => (
          <Pill
            key={city.id}
            label={getName(city)}
            isSelected={city.id === cityId}
            onPress={() => onChange(city.id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.page },
  row: { paddingHorizontal: spacing.page, paddingVertical: 3 },
});
