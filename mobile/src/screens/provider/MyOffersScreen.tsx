import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { OpenInboxButton } from '../../components/inbox/OpenInboxButton';
import { SentOfferCard } from '../../components/offers/SentOfferCard';
import { QueuedOffers } from '../../components/queue/QueuedOffers';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSentOffers } from '../../hooks/sentOffers';
import { useQueuedItems } from '../../services/queue';

export function MyOffersScreen() {
  const { t } = useTranslation();
  const query = useSentOffers();
  const hasQueuedOffers = useQueuedItems('offer').length > 0;
  const emptyState = (
    <EmptyState icon={Tag} title={t('provider.offers.emptyTitle')} message={t('provider.offers.emptyText')}>
      <OpenInboxButton />
    </EmptyState>
  );
  return (
    <Screen
      header={<ScreenHeader isTab overline={t('requests.list.overline')} title={t('common.tabs.MyOffers')} />}
    >
      <PagedList
        query={query}
        errorTitle={t('common.loadErrors.offers')}
        header={hasQueuedOffers && <QueuedOffers />}
        renderItem={(offer) => <SentOfferCard offer={offer} />}
        empty={hasQueuedOffers ? null : emptyState}
      />
    </Screen>
  );
}
