import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProviderSort } from '../../api/schema';
import { ProviderListCard } from '../../components/providers/ProviderListCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { PillGroup } from '../../components/ui/PillGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { joinWithDots } from '../../format/text';
import { useLocationNames } from '../../hooks/locations';
import { useProviders } from '../../hooks/providers';
import type { ScreenProps } from '../../navigation/routes';
import { requireAccount } from '../../navigation/signInFlow';
import { usePreferencesStore } from '../../stores/preferences';

const SORTS: ProviderSort[] = ['rating', 'jobs'];

/** The providers of one field: in the user's area, or in the whole of `cityId` if that is given. */
export function ProviderListScreen({ navigation, route }: ScreenProps<'ProviderList'>) {
  const { field, cityId } = route.params;
  const { t } = useTranslation();
  const location = usePreferencesStore((state) => state.location);
  const { getCityName, getAreaName } = useLocationNames();
  const [sort, setSort] = useState<ProviderSort>('rating');
  const query = useProviders(
    cityId ? { field, sort, city: cityId } : { field, sort, area: location?.areaId },
  );
  const overline = joinWithDots(
    getCityName(cityId ?? location?.cityId),
    cityId ? t('browse.list.wholeCity') : getAreaName(location?.areaId),
  );
  const isEmpty = query.data?.length === 0;

  const requestOffers = () =>
    requireAccount(() => navigation.navigate('NewRequest', { prefill: { field, areaId: location?.areaId } }));
  const emptyState = (
    <EmptyState
      icon={SearchX}
      title={t('browse.list.emptyTitle')}
      message={t(cityId ? 'browse.list.emptyCityText' : 'browse.list.emptyText')}
    >
      {!cityId && (
        <Button
          label={t('browse.list.showCity')}
          onPress={() => navigation.setParams({ cityId: location?.cityId })}
        />
      )}
    </EmptyState>
  );
  return (
    <Screen
      header={
        <>
          <ScreenHeader overline={overline} title={t(`common.fields.${field}`)} />
          {!isEmpty && (
            <PillGroup
              label={t('browse.list.sortBy')}
              options={SORTS.map((value) => ({ value, label: t(`browse.list.sort.${value}`) }))}
              value={sort}
              onChange={setSort}
            />
          )}
        </>
      }
      footer={
        !isEmpty && !cityId && <Button label={t('browse.list.requestFromAll')} onPress={requestOffers} />
      }
    >
      <PagedList
        key={sort}
        query={query}
        renderItem={(provider) => <ProviderListCard provider={provider} />}
        empty={emptyState}
        errorTitle={t('common.loadErrors.providers')}
      />
    </Screen>
  );
}
