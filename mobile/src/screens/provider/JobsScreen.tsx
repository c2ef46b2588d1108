import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatusGroup } from '../../api/schema';
import { OpenInboxButton } from '../../components/inbox/OpenInboxButton';
import { RequestCard } from '../../components/requests/RequestCard';
import { StatusGroupPills } from '../../components/requests/StatusGroupPills';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useRequestList } from '../../hooks/requests';

export function JobsScreen() {
  const { t } = useTranslation();
  const [statusGroup, setStatusGroup] = useState<StatusGroup>('active');
  const activeQuery = useRequestList('active');
  const query = useRequestList(statusGroup);
  return (
    <Screen
      header={
        <>
          <ScreenHeader isTab overline={t('requests.list.overline')} title={t('common.tabs.Jobs')} />
          <StatusGroupPills value={statusGroup} onChange={setStatusGroup} activeQuery={activeQuery} />
        </>
      }
    >
      <PagedList
        key={statusGroup}
        query={query}
        errorTitle={t('common.loadErrors.jobs')}
        renderItem={(job) => <RequestCard request={job} />}
        empty={
          <EmptyState
            icon={Briefcase}
            title={t(`provider.jobs.empty.${statusGroup}.title`)}
            message={t(`provider.jobs.empty.${statusGroup}.text`)}
          >
            <OpenInboxButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
