import { useTranslation } from 'react-i18next';

import type { OfferResponse, RequestStatus } from '../../api/schema';
import { formatDuration } from '../../format/time';
import { OfferTerms } from '../requests/OfferTerms';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Quote } from '../ui/Quote';
import { SectionHeader } from '../ui/SectionHeader';
import { OfferOutcomeTag } from './OfferOutcomeTag';

export function OwnOfferCard({
  offer,
  requestStatus,
}: {
  offer: OfferResponse;
  requestStatus: RequestStatus;
}) {
  const { t } = useTranslation();
  return (
    <Card testID="own-offer" variant={offer.status === 'pending' ? 'outlined' : 'default'}>
      <SectionHeader
        title={t('provider.offers.yours')}
        trailing={<OfferOutcomeTag offerStatus={offer.status} requestStatus={requestStatus} />}
      />
      <DetailRow label={t('provider.offers.arrival')} value={formatDuration(offer.arrivalMinutes)} />
      <OfferTerms offer={offer} />
      <Quote text={offer.note} />
    </Card>
  );
}
