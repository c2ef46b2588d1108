import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { invalidateRequest } from '../../api/queryClient';
import type { BidderRequest } from '../../api/schema';
import { QueuedOffers } from '../queue/QueuedOffers';
import { RequestContent } from '../requests/RequestContent';
import { Hint } from '../ui/Hint';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { BiddingEndedNotice, getBiddingEndReason } from './BiddingEndedNotice';
import { OwnOfferCard } from './OwnOfferCard';

/** The body of a request, for a provider whose offer has not been accepted. */
export function BidderRequestBody({ request }: { request: BidderRequest }) {
  const { t } = useTranslation();
  const endReason = getBiddingEndReason(request);
  return (
    // The key scrolls back to the notice when the bidding ends.
    <ScrollBody key={endReason} onRefresh={() => invalidateRequest(request.id)}>
      {endReason && <BiddingEndedNotice reason={endReason} />}
      {request.allowedActions.includes('decline_request') && (
        <Notice
          tone="accent"
          icon={Send}
          title={t('provider.inbox.direct')}
          message={t('provider.request.direct')}
        />
      )}
      <QueuedOffers requestId={request.id} />
      {request.ownOffer && <OwnOfferCard offer={request.ownOffer} requestStatus={request.status} />}
      <RequestContent request={request} />
      {!endReason && <Hint icon={Lock} text={t('provider.request.privacy')} />}
    </ScrollBody>
  );
}
