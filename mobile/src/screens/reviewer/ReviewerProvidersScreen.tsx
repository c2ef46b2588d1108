import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderAccountCard } from '../../components/reviewer/ProviderAccountCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { PillGroup } from '../../components/ui/PillGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { useProviderAccounts } from '../../hooks/reviewerLists';
import { SEARCH_DELAY_MS, useDebouncedValue } from '../../hooks/useDebouncedValue';

// Pending applications have a tab of their own.
const STATUS_FILTERS = ['all', 'approved', 'suspended', 'rejected'] as const;

export function ReviewerProvidersScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<(typeof STATUS_FILTERS)[number]>('all');
  const nameQuery = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = useProviderAccounts({
    status: status === 'all' ? undefined : status,
    q: nameQuery || undefined,
  });
  return (
    <Screen
      header={
        <>
          <ScreenHeader
            isTab
            overline={t('reviewer.providers.overline')}
            title={t('common.tabs.ReviewerProviders')}
          />
          <SearchField label={t('reviewer.providers.search')} value={searchText} onChange={setSearchText} />
        </>
      }
    >
      <PagedList
        query={query}
        errorTitle={t('common.loadErrors.providers')}
        header={
          <PillGroup
            label={t('reviewer.providers.statusFilter')}
            options={STATUS_FILTERS.map((value) => ({ value, label: t(`reviewer.status.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(account) => <ProviderAccountCard account={account} />}
        empty={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('reviewer.providers.emptyTitle')}
            message={t('reviewer.providers.emptyText')}
          />
        }
      />
    </Screen>
  );
}
