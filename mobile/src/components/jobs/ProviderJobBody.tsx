import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';

import { invalidateRequest } from '../../api/queryClient';
import type { ParticipantRequest } from '../../api/schema';
import { openInMaps } from '../../services/maps';
import { ContactCard } from '../requests/ContactCard';
import { PriceSummary } from '../requests/PriceSummary';
import { ReceiptCard } from '../requests/ReceiptCard';
import { RequestContent } from '../requests/RequestContent';
import { isJobStage } from '../requests/stages';
import { Timeline } from '../requests/Timeline';
import { ReviewCard } from '../reviews/ReviewCard';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ScrollBody } from '../ui/ScrollBody';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ProviderJobNotice, type ProviderJobProps } from './ProviderJobNotice';

function CustomerAddress({ request: { addressText, lat, lng } }: { request: ParticipantRequest }) {
  const { t } = useTranslation();
  if (!addressText) return null;
  return (
    <>
      <Divider />
      <Row align="flex-start">
        <Icon icon={MapPin} />
        <Text selectable>{addressText}</Text>
      </Row>
      {lat !== null && lng !== null && (
        <Button
          isCompact
          variant="secondary"
          icon={Navigation}
          label={t('provider.job.openMaps')}
          onPress={() => openInMaps({ lat, lng })}
        />
      )}
    </>
  );
}

/** The body of a job, for the provider whose offer was accepted. */
export function ProviderJobBody({ request, onAnnounceDelay }: ProviderJobProps) {
  const { t } = useTranslation();
  const { provider, review, finalPrice } = request;
  const isActiveJob = isJobStage(request.status);
  // A new key scrolls back to the notice when the stage or a price's status changes.
  const scrollKey = `${request.status} ${request.priceChanges.at(-1)?.status}`;
  return (
    <ScrollBody key={scrollKey} onRefresh={() => invalidateRequest(request.id)}>
      <ProviderJobNotice request={request} onAnnounceDelay={onAnnounceDelay} />
      {review && <ReviewCard title={t('provider.review.title')} review={review} />}
      <ReceiptCard request={request} />
      {isActiveJob && finalPrice !== null && <PriceSummary request={request} />}
      {provider && (
        <ContactCard requestId={request.id} providerId={provider.id} contact={request.customer}>
          <CustomerAddress request={request} />
        </ContactCard>
      )}
      <RequestContent request={request} />
      {isActiveJob && finalPrice === null && <PriceSummary request={request} />}
      <Timeline request={request} />
    </ScrollBody>
  );
}
