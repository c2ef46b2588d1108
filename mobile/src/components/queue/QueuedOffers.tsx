import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { formatMoney, formatMoneyRange } from '../../format/money';
import type { RequestView } from '../../hooks/requests';
import { type QueueItemOf, useQueuedItems } from '../../services/queue';
import { DetailRow } from '../ui/DetailRow';
import { Text } from '../ui/Text';
import { QueuedCard } from './QueuedCard';

function QueuedOffer({ item, showsRequest }: { item: QueueItemOf<'offer'>; showsRequest: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestId, inspectionFee, estMin, estMax } = item.body;
  const request = queryClient.getQueryData<RequestView>(queryKeys.requestDetail(requestId));
  return (
    <QueuedCard
      item={item}
      onEdit={() => navigation.navigate('OfferForm', { requestId, queueItemId: item.id })}
    >
      <Text variant="cardTitle">{t('queue.offerTitle')}</Text>
      {showsRequest && request && (
        <Text variant="secondary" numberOfLines={2}>
          {request.description}
        </Text>
      )}
      <DetailRow label={t('requests.price.inspectionFee')} value={formatMoney(inspectionFee)} />
      <DetailRow label={t('requests.price.estimate')} value={formatMoneyRange(estMin, estMax)} />
    </QueuedCard>
  );
}

/** The unsent offers on one request, or on all requests. */
export function QueuedOffers({ requestId }: { requestId?: string }) {
  return useQueuedItems('offer')
    .filter((item) => !requestId || item.body.requestId === requestId)
    .map((item) => <QueuedOffer key={item.id} item={item} showsRequest={!requestId} />);
}
