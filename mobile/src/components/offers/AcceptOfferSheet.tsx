import { useTranslation } from 'react-i18next';

import type { ReceivedOffer } from '../../api/schema';
import { formatName } from '../../format/names';
import { isolateText } from '../../format/text';
import { formatDuration } from '../../format/time';
import { useAcceptOffer } from '../../hooks/receivedOffers';
import { OfferTerms } from '../requests/OfferTerms';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { DetailRow } from '../ui/DetailRow';
import { Hint } from '../ui/Hint';
import { Quote } from '../ui/Quote';

export function AcceptOfferSheet({ offer, onClose }: { offer: ReceivedOffer; onClose(): void }) {
  const { t } = useTranslation();
  const acceptOffer = useAcceptOffer(offer);
  return (
    <ConfirmSheet
      title={t('requests.offers.acceptTitle', { name: isolateText(formatName(offer.provider.displayName)) })}
      confirmLabel={t('requests.offers.acceptConfirm')}
      isSubmitting={acceptOffer.isPending}
      onConfirm={() => acceptOffer.mutate()}
      onClose={onClose}
    >
      <Card>
        <DetailRow label={t('requests.offers.arrivesIn')} value={formatDuration(offer.arrivalMinutes)} />
        <OfferTerms offer={offer} />
      </Card>
      <Quote text={offer.note} />
      <Hint text={t('requests.offers.acceptText')} />
    </ConfirmSheet>
  );
}
