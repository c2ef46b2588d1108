import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox } from '../../hooks/inbox';
import { useOwnProvider, useProviderOverview } from '../../hooks/ownProvider';
import { QueuedOffers } from '../queue/QueuedOffers';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SectionHeader } from '../ui/SectionHeader';
import { InboxCard } from './InboxCard';
import { OverviewTiles } from './OverviewTiles';
import { UnavailableNotice } from './UnavailableNotice';

/** The body of an approved provider's inbox. */
export function InboxList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inboxQuery = useInbox();
  const overviewQuery = useProviderOverview();
  const providerQuery = useOwnProvider();
  const provider = providerQuery.data;
  const isUnavailable = provider?.available === false;
  const requestCount = inboxQuery.data?.length ?? 0;

  // Only bidders are notified when a request ends, so the list can hold requests that are already taken.
  const refetchInbox = inboxQuery.refetch;
  useFocusEffect(useCallback(() => void refetchInbox({ cancelRefetch: false }), [refetchInbox]));

  const header = (
    <>
      <OverviewTiles />
      {isUnavailable && <UnavailableNotice provider={provider} />}
      <QueuedOffers />
      {requestCount > 0 && (
        <SectionHeader
          title={t('provider.inbox.title')}
          trailing={!inboxQuery.hasNextPage && t('provider.inbox.count', { count: requestCount })}
        />
      )}
    </>
  );
  const emptyState = (
    <EmptyState icon={Inbox} title={t('provider.inbox.emptyTitle')} message={t('provider.inbox.emptyText')}>
      <Button
        variant="secondary"
        label={t('provider.inbox.editAreas')}
        onPress={() => navigation.navigate('ProviderProfileEdit')}
      />
    </EmptyState>
  );
  return (
    <PagedList
      query={inboxQuery}
      errorTitle={t('common.loadErrors.requests')}
      header={header}
      renderItem={(item) => <InboxCard item={item} />}
      empty={isUnavailable ? null : emptyState}
      onRefresh={() => Promise.all([refetchInbox(), overviewQuery.refetch(), providerQuery.refetch()])}
    />
  );
}
