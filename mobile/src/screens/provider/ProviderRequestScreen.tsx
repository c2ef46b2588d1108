import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/errors';
import type { BidderRequest, ParticipantRequest } from '../../api/schema';
import { ChatButton } from '../../components/chat/ChatButton';
import { ProviderJobBody } from '../../components/jobs/ProviderJobBody';
import { useProviderActions } from '../../components/jobs/useProviderActions';
import { useModerationMenu } from '../../components/moderation/useModerationMenu';
import { BidderRequestBody } from '../../components/offers/BidderRequestBody';
import { RequestFallbackScreen } from '../../components/offers/RequestFallbackScreen';
import { useBidderActions } from '../../components/offers/useBidderActions';
import { StageProgress } from '../../components/requests/StageProgress';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { formatName } from '../../format/names';
import { isolateText, joinWithDots } from '../../format/text';
import { useLocationNames } from '../../hooks/locations';
import { type RequestView, useRequest } from '../../hooks/requests';
import { useCurrentUser } from '../../stores/session';

/** A null `customerName` means a deleted account, which cannot be blocked. */
function useCustomerModeration(request: RequestView, customerName: string | null) {
  return useModerationMenu({
    report: { subjectType: 'request', subjectId: request.id },
    block: customerName === null ? undefined : { userId: request.customerId, name: customerName },
  });
}

function RequestPreview({ request }: { request: BidderRequest }) {
  const { t } = useTranslation();
  const { getAreaName } = useLocationNames();
  const user = useCurrentUser();
  const { footer, menuItems, sheet } = useBidderActions(request);
  const moderation = useCustomerModeration(request, request.customerFirstName);
  return (
    <Screen
      header={
        <ScreenHeader
          overline={joinWithDots(t(`common.fields.${request.field}`), getAreaName(request.areaId))}
          title={t('provider.request.title', { name: isolateText(formatName(request.customerFirstName)) })}
        >
          {user && request.hasThread && <ChatButton requestId={request.id} providerId={user.id} />}
          <OverflowMenu items={[...menuItems, ...moderation.menuItems]} />
        </ScreenHeader>
      }
      footer={footer}
    >
      <BidderRequestBody request={request} />
      {sheet}
      {moderation.sheet}
    </Screen>
  );
}

function getJobTitle({ status, pendingPrice, finalPrice }: ParticipantRequest, t: TFunction): string {
  if (pendingPrice !== null) return t('provider.job.pricePendingTitle');
  if (status === 'price_set' && finalPrice === null) return t('provider.job.priceRejectedTitle');
  if (status === 'accepted') return t('provider.job.acceptedTitle');
  if (status === 'closed' || status === 'cancelled') return t(`requests.job.title.${status}`);
  return t(`requests.status.${status}`);
}

function ProviderJob({ request }: { request: ParticipantRequest }) {
  const { t } = useTranslation();
  const { getAreaName } = useLocationNames();
  const { footer, menuItems, sheet, openSheet } = useProviderActions(request);
  const moderation = useCustomerModeration(request, request.customer.displayName);
  return (
    <Screen
      header={
        <>
          <ScreenHeader
            overline={joinWithDots(t(`common.fields.${request.field}`), getAreaName(request.areaId))}
            title={getJobTitle(request, t)}
          >
            <OverflowMenu items={[...menuItems, ...moderation.menuItems]} />
          </ScreenHeader>
          <StageProgress status={request.status} />
        </>
      }
      footer={footer}
    >
      <ProviderJobBody request={request} onOpenSheet={openSheet} />
      {sheet}
      {moderation.sheet}
    </Screen>
  );
}

export function ProviderRequestScreen({ requestId }: { requestId: string }) {
  const query = useRequest(requestId);
  const request = query.data;
  if (!request || isNotFoundError(query.error)) return <RequestFallbackScreen query={query} />;
  return request.view === 'participant' ? (
    <ProviderJob request={request} />
  ) : (
    <RequestPreview request={request} />
  );
}
