import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/errors';
import type { BidderRequest, InboxItem } from '../../api/schema';
import { BiddingEndedNotice, getBiddingEndReason } from '../../components/offers/BiddingEndedNotice';
import { OfferArrivalFields } from '../../components/offers/OfferArrivalFields';
import { OfferPriceFields } from '../../components/offers/OfferPriceFields';
import { OfferRequestSummary } from '../../components/offers/OfferRequestSummary';
import { RequestFallbackScreen } from '../../components/offers/RequestFallbackScreen';
import { QueuedOffers } from '../../components/queue/QueuedOffers';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Hint';
import { NoteField } from '../../components/ui/NoteField';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SkeletonForm } from '../../components/ui/Skeleton';
import { useDiscardConfirmation } from '../../components/ui/useDiscardConfirmation';
import { formatName } from '../../format/names';
import { isolateText, joinWithDots } from '../../format/text';
import { buildOfferValues, offerSchema } from '../../forms/offerForm';
import { useInbox } from '../../hooks/inbox';
import { useLocationNames } from '../../hooks/locations';
import { useRequest } from '../../hooks/requests';
import { useSendOffer } from '../../hooks/sentOffers';
import type { ScreenProps } from '../../navigation/routes';
import { useQueuedItems } from '../../services/queue';

interface OfferFormProps {
  request: BidderRequest | InboxItem;
  isNotFound: boolean;
  queueItemId?: string;
}

function OfferForm({ request, isNotFound, queueItemId }: OfferFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getAreaName } = useLocationNames();
  const sendOffer = useSendOffer();
  // One id for all attempts. The id of a failed queue item makes the new offer replace that item.
  const [offerId] = useState(() => queueItemId ?? randomUUID());
  const queuedOffers = useQueuedItems('offer').filter(({ body }) => body.requestId === request.id);
  const detail = 'view' in request ? request : null;
  const pendingOffer = detail?.ownOffer?.status === 'pending' ? detail.ownOffer : null;
  const form = useForm({
    resolver: zodResolver(offerSchema),
    mode: 'onTouched',
    defaultValues: buildOfferValues(queuedOffers.find(({ id }) => id === offerId)?.body ?? pendingOffer),
  });

  const endReason = isNotFound ? 'unavailable' : detail && getBiddingEndReason(detail);
  const hasOtherQueuedOffer = queuedOffers.some(({ id }) => id !== offerId);
  const discardSheet = useDiscardConfirmation(form.formState.isDirty && !sendOffer.isSuccess && !endReason);
  const submit = form.handleSubmit((terms) =>
    sendOffer.mutate({ ...terms, id: offerId, requestId: request.id, replacesOfferId: pendingOffer?.id }),
  );
  // An effect, because the discard confirmation must be off before the screen is left.
  useEffect(() => {
    if (sendOffer.isSuccess) navigation.goBack();
  }, [sendOffer.isSuccess, navigation]);

  const name = isolateText(formatName(request.customerFirstName));
  return (
    <Screen
      header={
        <ScreenHeader
          overline={joinWithDots(t(`common.fields.${request.field}`), getAreaName(request.areaId))}
          title={pendingOffer ? t('provider.offerForm.reviseTitle') : t('provider.offerForm.title', { name })}
        />
      }
      footer={
        endReason ? (
          <BiddingEndedNotice reason={endReason} />
        ) : (
          <Button
            label={t('provider.offerForm.submit')}
            isDisabled={hasOtherQueuedOffer}
            isLoading={sendOffer.isPending}
            onPress={() => void submit()}
          />
        )
      }
    >
      <ScrollBody gap="lg">
        {hasOtherQueuedOffer && <QueuedOffers requestId={request.id} />}
        <OfferRequestSummary request={request} />
        <OfferPriceFields form={form} />
        <OfferArrivalFields form={form} />
        {request.preferredAt && <Hint text={t('provider.offerForm.preferredTimeHint')} />}
        <NoteField control={form.control} name="note" label={t('provider.offerForm.note')} />
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}

export function OfferFormScreen({ route, navigation }: ScreenProps<'OfferForm'>) {
  const { requestId, queueItemId } = route.params;
  const query = useRequest(requestId);
  // Offline, the inbox's copy is enough for a first offer. A revision needs the pending offer's terms.
  const inboxItem = useInbox().data?.find(
    ({ id, offerStatus }) => id === requestId && offerStatus !== 'pending',
  );
  const request = query.data?.view === 'bidder' ? query.data : inboxItem;
  const isAccepted = query.data?.view === 'participant';

  useEffect(() => {
    if (isAccepted) navigation.popTo('Request', { requestId });
  }, [isAccepted, navigation, requestId]);

  if (!request || isAccepted) return <RequestFallbackScreen query={query} skeleton={<SkeletonForm />} />;
  return (
    <OfferForm
      key={queueItemId}
      request={request}
      isNotFound={isNotFoundError(query.error)}
      queueItemId={queueItemId}
    />
  );
}
