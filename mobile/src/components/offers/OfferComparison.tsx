import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { invalidateRequest } from '../../api/queryClient';
import type { ParticipantRequest, ReceivedOffer } from '../../api/schema';
import { useReceivedOffers } from '../../hooks/receivedOffers';
import {
  getLeadingCriteria,
  OFFER_CRITERIA,
  type OfferCriterion,
  selectLatestOffers,
  sortOffers,
} from '../../services/offerComparison';
import { RequestContent } from '../requests/RequestContent';
import { Timeline } from '../requests/Timeline';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { PillGroup } from '../ui/PillGroup';
import { QueryFallback } from '../ui/QueryFallback';
import { SkeletonCards } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { EndedOfferCard } from './EndedOfferCard';
import { OfferCard } from './OfferCard';
import { RoutingNotice } from './RoutingNotice';

interface OfferComparisonProps {
  request: ParticipantRequest;
  onCancel(): void;
}

/** The body of an open request, for its customer. */
export function OfferComparison({ request, onCancel }: OfferComparisonProps) {
  const { t } = useTranslation();
  const offersQuery = useReceivedOffers(request.id);
  const [criterion, setCriterion] = useState<OfferCriterion>('total');
  const offers = selectLatestOffers(offersQuery.data ?? []);
  const pendingOffers = sortOffers(
    offers.filter(({ status }) => status === 'pending'),
    criterion,
  );
  const endedOffers = offers.filter(({ status }) => status === 'withdrawn' || status === 'declined');

  const renderHeader = () => {
    if (request.offerCount === 0) return <RoutingNotice request={request} />;
    if (!offersQuery.data)
      return (
        <QueryFallback
          query={offersQuery}
          errorTitle={t('common.loadErrors.offers')}
          skeleton={<SkeletonCards count={Math.min(request.offerCount, 3)} />}
        />
      );
    if (pendingOffers.length < 2) return null;
    const options = OFFER_CRITERIA.map((value) => ({ value, label: t(`requests.offers.sort.${value}`) }));
    return (
      <PillGroup
        label={t('requests.offers.sortBy')}
        options={options}
        value={criterion}
        onChange={setCriterion}
      />
    );
  };

  const renderOffer = (offer: ReceivedOffer) => {
    if (offer.status !== 'pending') return <EndedOfferCard offer={offer} />;
    return (
      <Animated.View entering={FadeInDown}>
        <OfferCard
          offer={offer}
          leadingCriteria={getLeadingCriteria(offer, offers)}
          canAccept={request.allowedActions.includes('accept_offer')}
        />
      </Animated.View>
    );
  };

  return (
    <CardList
      data={[...pendingOffers, ...endedOffers]}
      renderItem={({ item }) => renderOffer(item)}
      ListHeaderComponent={renderHeader()}
      ListFooterComponent={
        <Column>
          <RequestContent request={request} addressText={request.addressText} />
          <Timeline request={request} />
          <Button isCompact variant="danger" label={t('requests.cancel.openAction')} onPress={onCancel} />
        </Column>
      }
      onRefresh={() => invalidateRequest(request.id)}
    />
  );
}
