import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { SuspendedCustomerCard } from '../../components/reviewer/SuspendedCustomerCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSuspendedCustomers } from '../../hooks/reviewerLists';

export function SuspendedCustomersScreen() {
  const { t } = useTranslation();
  const query = useSuspendedCustomers();
  return (
    <Screen header={<ScreenHeader title={t('reviewer.customers.title')} />}>
      <PagedList
        query={query}
        errorTitle={t('common.loadErrors.users')}
        renderItem={(customer) => <SuspendedCustomerCard customer={customer} />}
        empty={
          <EmptyState
            icon={UserRoundX}
            title={t('reviewer.customers.emptyTitle')}
            message={t('reviewer.customers.emptyText')}
          />
        }
      />
    </Screen>
  );
}
