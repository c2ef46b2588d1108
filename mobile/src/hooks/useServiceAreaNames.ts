import { useTranslation } from 'react-i18next';

import type { ProviderProfile } from '../api/schema';
import { useCities, useLocationNames } from './locations';

/** The areas that a provider serves, as one phrase if they are the whole city. */
export function useServiceAreaNames({ cityId, areaIds }: ProviderProfile): string {
  const { t } = useTranslation();
  const { getAreaName } = useLocationNames();
  const city = useCities().data?.find(({ id }) => id === cityId);
  const servesWholeCity = areaIds.length === city?.areas.length;
  return servesWholeCity
    ? t('browse.list.wholeCity')
    : areaIds.map(getAreaName).join(t('common.listSeparator'));
}
