import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { BlockedUserCard } from '../../components/settings/BlockedUserCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useBlockedUsers } from '../../hooks/moderation';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  return (
    <Screen header={<ScreenHeader title={t('settings.blocked.title')} />}>
      <PagedList
        query={query}
        errorTitle={t('common.loadErrors.users')}
        renderItem={(user) => <BlockedUserCard user={user} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('settings.blocked.emptyTitle')}
            message={t('settings.blocked.emptyText')}
          />
        }
      />
    </Screen>
  );
}
