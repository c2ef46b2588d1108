import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';

import { ProviderAccountCard } from '../../components/reviewer/ProviderAccountCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useProviderAccounts } from '../../hooks/reviewerLists';

export function ApplicationsScreen() {
  const { t } = useTranslation();
  const query = useProviderAccounts({ status: 'pending' });
  return (
    <Screen
      header={
        <ScreenHeader isTab overline={t('reviewer.queueOverline')} title={t('common.tabs.Applications')} />
      }
    >
      <PagedList
        query={query}
        errorTitle={t('common.loadErrors.applications')}
        renderItem={(account) => <ProviderAccountCard account={account} />}
        empty={
          <EmptyState
            icon={IdCard}
            title={t('reviewer.applications.emptyTitle')}
            message={t('reviewer.applications.emptyText')}
          />
        }
      />
    </Screen>
  );
}
