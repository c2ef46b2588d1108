import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { ParticipantRequest } from '../../api/schema';
import { CustomerJobBody } from '../../components/jobs/CustomerJobBody';
import { useCustomerActions } from '../../components/jobs/useCustomerActions';
import { useModerationMenu } from '../../components/moderation/useModerationMenu';
import { OfferComparison } from '../../components/offers/OfferComparison';
import { needsAnotherProvider } from '../../components/requests/directRequests';
import { RequestSkeleton } from '../../components/requests/RequestSkeleton';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { joinWithDots } from '../../format/text';
import { formatApproximateDuration, formatDay } from '../../format/time';
import { useReceivedOffers } from '../../hooks/receivedOffers';
import { useRequest } from '../../hooks/requests';

function getOpenTitle(request: ParticipantRequest, t: TFunction): string {
  if (request.offerCount > 0) return t('requests.offers.title', { count: request.offerCount });
  if (request.mode === 'open') return t('requests.offers.waiting');
  return t(
    needsAnotherProvider(request) ? 'requests.offers.declinedTitle' : 'requests.offers.waitingForReply',
  );
}

function getTitle(request: ParticipantRequest, t: TFunction): string {
  const { status, pendingPrice, finalPrice } = request;
  if (status === 'open') return getOpenTitle(request, t);
  if (pendingPrice !== null) return t('requests.job.pricePendingTitle');
  if (status === 'price_set' && finalPrice === null) return t('requests.job.priceRejectedTitle');
  return t(`requests.job.title.${status}`);
}

function getOverline({ field, status, createdAt, expiresAt }: ParticipantRequest, t: TFunction): string {
  const duration = formatApproximateDuration(Math.max(differenceInMinutes(expiresAt, new Date()), 1));
  return joinWithDots(
    t(`common.fields.${field}`),
    status === 'open' ? t('requests.offers.expiresIn', { duration }) : formatDay(createdAt),
  );
}

function LoadedRequest({ request }: { request: ParticipantRequest }) {
  const { t } = useTranslation();
  const { footer, openCancelSheet, menuItems, sheet } = useCustomerActions(request);
  const providerId = request.provider?.id ?? request.targetProviderId;
  // A deleted account has no name, and can be neither reported nor blocked.
  const name = request.provider ? request.provider.displayName : request.targetProviderName;
  const moderation = useModerationMenu(
    providerId && name
      ? { report: { subjectType: 'profile', subjectId: providerId }, block: { userId: providerId, name } }
      : {},
  );
  return (
    <Screen
      header={
        <ScreenHeader overline={getOverline(request, t)} title={getTitle(request, t)}>
          <OverflowMenu items={[...menuItems, ...moderation.menuItems]} />
        </ScreenHeader>
      }
      footer={footer}
    >
      {request.status === 'open' ? (
        <OfferComparison request={request} onCancel={openCancelSheet} />
      ) : (
        <CustomerJobBody request={request} onCancel={openCancelSheet} />
      )}
      {sheet}
      {moderation.sheet}
    </Screen>
  );
}

export function CustomerRequestScreen({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const query = useRequest(requestId);
  // Loading the offers beside the request saves a round trip on a slow link.
  useReceivedOffers(requestId, { enabled: query.data === undefined });
  if (query.data?.view !== 'participant')
    return (
      <QueryFallbackScreen
        title={t('requests.content.title')}
        query={query}
        skeleton={<RequestSkeleton />}
        errorTitle={t('common.loadErrors.request')}
      />
    );
  return <LoadedRequest request={query.data} />;
}
