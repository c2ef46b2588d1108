import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderListCard } from '../../components/providers/ProviderListCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SearchField } from '../../components/ui/SearchField';
import { useLocationNames } from '../../hooks/locations';
import { useProviders } from '../../hooks/providers';
import { SEARCH_DELAY_MS, useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePreferencesStore } from '../../stores/preferences';

export function ProviderSearchScreen() {
  const { t } = useTranslation();
  const cityId = usePreferencesStore((state) => state.location?.cityId);
  const city = useLocationNames().getCityName(cityId);
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const query = useProviders({ city: cityId, q: searchText }, { enabled: searchText !== '' });
  return (
    <Screen
      header={
        <>
          <ScreenHeader overline={city} title={t('browse.search.title')} />
          <SearchField autoFocus label={t('browse.search.label')} value={text} onChange={setText} />
        </>
      }
    >
      {searchText === '' ? (
        <ScrollBody>
          <EmptyState
            icon={Search}
            tone="neutral"
            title={t('browse.search.promptTitle')}
            message={t('browse.search.promptText', { city })}
          />
        </ScrollBody>
      ) : (
        <PagedList
          query={query}
          errorTitle={t('common.loadErrors.providers')}
          renderItem={(provider) => <ProviderListCard provider={provider} showsFields />}
          empty={
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={t('browse.search.noMatchTitle')}
              message={t('browse.search.noMatchText', { city })}
            />
          }
        />
      )}
    </Screen>
  );
}
