import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { invalidateRequest } from '../../api/queryClient';
import type { ParticipantRequest } from '../../api/schema';
import { ContactCard } from '../requests/ContactCard';
import { PriceSummary } from '../requests/PriceSummary';
import { ReceiptCard } from '../requests/ReceiptCard';
import { RequestContent } from '../requests/RequestContent';
import { isJobStage } from '../requests/stages';
import { Timeline } from '../requests/Timeline';
import { ReviewCard } from '../reviews/ReviewCard';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { CustomerJobNotice } from './CustomerJobNotice';

/** The body of a request that is no longer open, for its customer. */
export function CustomerJobBody({ request }: { request: ParticipantRequest }) {
  const { t } = useTranslation();
  const { provider, review } = request;
  const isActiveJob = isJobStage(request.status);
  const hasAgreedPrice = request.finalPrice !== null && request.pendingPrice === null;
  return (
    <ScrollBody onRefresh={() => invalidateRequest(request.id)}>
      {request.isProviderSuspended && request.allowedActions.includes('cancel') && (
        <Notice
          tone="danger"
          icon={ShieldAlert}
          title={t('requests.job.suspendedTitle')}
          message={t('requests.job.suspendedText')}
        />
      )}
      <CustomerJobNotice request={request} />
      <ReceiptCard request={request} />
      {review && <ReviewCard title={t('requests.rating.yours')} review={review} />}
      {isActiveJob && hasAgreedPrice && <PriceSummary request={request} />}
      {provider && <ContactCard requestId={request.id} providerId={provider.id} contact={provider} />}
      {provider && <Timeline request={request} />}
      {isActiveJob && request.finalPrice === null && request.pendingPrice === null && (
        <PriceSummary request={request} />
      )}
      <RequestContent request={request} addressText={request.addressText} />
    </ScrollBody>
  );
}
