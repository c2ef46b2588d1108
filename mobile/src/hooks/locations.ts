import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import type { Area, City } from '../api/schema';

const CITIES_STALE_TIME_MS = 24 * 60 * 60 * 1000;

export function useCities() {
  return useQuery({
    queryKey: queryKeys.cities,
    queryFn: async () => (await callApi((api) => api.GET('/cities'))).items,
    staleTime: CITIES_STALE_TIME_MS,
    // A stale list refreshes on the next foreground, so it does not compete for bandwidth at start-up.
    refetchOnMount: false,
  });
}

/** Names in the current language. A name is empty until the cities have loaded. */
export function useLocationNames() {
  const { i18n } = useTranslation();
  const cities = useCities().data ?? [];
  const getName = (location?: City | Area) =>
    (i18n.language === 'ar' ? location?.nameAr : location?.nameEn) ?? '';
  return {
    getName,
    getCityName: (cityId?: string | null) => getName(cities.find((city) => city.id === cityId)),
    getAreaName: (areaId?: string | null) =>
      getName(cities.flatMap((city) => city.areas).find((area) => area.id === areaId)),
  };
}
