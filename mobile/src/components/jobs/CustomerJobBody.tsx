import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { invalidateRequest } from '../../api/queryClient';
import type { ParticipantRequest } from '../../api/schema';
import { EarlierChats } from '../chat/EarlierChats';
import { ContactCard } from '../requests/ContactCard';
import { PriceSummary } from '../requests/PriceSummary';
import { ReceiptCard } from '../requests/ReceiptCard';
import { RequestContent } from '../requests/RequestContent';
import { isJobStage } from '../requests/stages';
import { Timeline } from '../requests/Timeline';
import { ReviewCard } from '../reviews/ReviewCard';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { CancelRequestButton } from './CancelRequestButton';
import { CustomerJobNotice } from './CustomerJobNotice';

interface CustomerJobBodyProps {
  request: ParticipantRequest;
  onCancel(): void;
}

/** The body of a request that is no longer open, for its customer. */
export function CustomerJobBody({ request, onCancel }: CustomerJobBodyProps) {
  const { t } = useTranslation();
  const { provider, review } = request;
  const hasAgreedPrice = request.finalPrice !== null;
  // A pending price has its own card, and a closed job has its receipt.
  const priceSummary = isJobStage(request.status) && request.pendingPrice === null && (
    <PriceSummary request={request} />
  );
  // A new status or price starts at the top, where its notice is.
  const scrollKey = `${request.status} ${request.pendingPriceChangeId}`;
  return (
    <ScrollBody key={scrollKey} onRefresh={() => invalidateRequest(request.id)}>
      {request.isProviderSuspended && request.allowedActions.includes('cancel') && (
        <Notice
          tone="danger"
          icon={ShieldAlert}
          title={t('requests.job.suspendedTitle')}
          message={t('requests.job.suspendedText')}
        >
          <CancelRequestButton onPress={onCancel} />
        </Notice>
      )}
      <CustomerJobNotice request={request} onCancel={onCancel} />
      <ReceiptCard request={request} />
      {review && <ReviewCard title={t('requests.rating.yours')} review={review} />}
      {hasAgreedPrice && priceSummary}
      {provider && <ContactCard requestId={request.id} providerId={provider.id} contact={provider} />}
      {provider && <Timeline request={request} />}
      {!hasAgreedPrice && priceSummary}
      <RequestContent request={request} addressText={request.addressText} />
      <EarlierChats request={request} />
    </ScrollBody>
  );
}
