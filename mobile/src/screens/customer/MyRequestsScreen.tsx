import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatusGroup } from '../../api/schema';
import { GuestState } from '../../components/auth/GuestState';
import { QueuedRequests } from '../../components/queue/QueuedRequests';
import { RequestCard } from '../../components/requests/RequestCard';
import { StatusGroupPills } from '../../components/requests/StatusGroupPills';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useRequestList } from '../../hooks/requests';
import { useQueuedItems } from '../../services/queue';
import { useCurrentUser } from '../../stores/session';

export function MyRequestsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [statusGroup, setStatusGroup] = useState<StatusGroup>('active');
  const queries = { active: useRequestList('active'), history: useRequestList('history') };
  const hasQueuedRequests = useQueuedItems('request').length > 0;
  const headerProps = {
    isTab: true,
    overline: t('requests.list.overline'),
    title: t('common.tabs.MyRequests'),
  };
  if (!user) {
    return (
      <Screen header={<ScreenHeader {...headerProps} />}>
        <GuestState
          icon={ClipboardList}
          title={t('requests.list.guestTitle')}
          message={t('requests.list.guestText')}
        />
      </Screen>
    );
  }

  const openNewRequest = () => navigation.navigate('NewRequest');
  const hasHistory = Boolean(queries.history.data?.length);
  const showsQueue = statusGroup === 'active' && hasQueuedRequests;
  const isCreateActionInBody = statusGroup === 'active' && queries.active.data?.length === 0 && !showsQueue;
  const emptyStates = {
    active: (
      <EmptyState
        icon={ClipboardList}
        title={t(hasHistory ? 'requests.list.noActiveTitle' : 'requests.list.emptyTitle')}
        message={t('requests.list.emptyText')}
      >
        <Button label={t('common.newRequest')} onPress={openNewRequest} />
      </EmptyState>
    ),
    history: (
      <EmptyState
        icon={ClipboardList}
        title={t('requests.list.noHistoryTitle')}
        message={t('requests.list.noHistoryText')}
      />
    ),
  };
  return (
    <Screen
      header={
        <>
          <ScreenHeader {...headerProps}>
            {!isCreateActionInBody && (
              <Button
                isCompact
                variant="inverted"
                icon={Plus}
                label={t('common.newRequest')}
                onPress={openNewRequest}
              />
            )}
          </ScreenHeader>
          <StatusGroupPills value={statusGroup} onChange={setStatusGroup} activeQuery={queries.active} />
        </>
      }
    >
      <PagedList
        key={statusGroup}
        query={queries[statusGroup]}
        errorTitle={t('common.loadErrors.requests')}
        renderItem={(request) => <RequestCard request={request} />}
        header={showsQueue && <QueuedRequests />}
        empty={showsQueue ? null : emptyStates[statusGroup]}
      />
    </Screen>
  );
}
