import { useTranslation } from 'react-i18next';

import type { ParticipantRequest } from '../../api/schema';
import { formatMoney } from '../../format/money';
import { useCurrentUser } from '../../stores/session';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { SectionHeader } from '../ui/SectionHeader';
import { OfferTerms } from './OfferTerms';

/** The offer's estimate until a price is agreed, and that price afterwards. */
export function PriceSummary({
  request: { acceptedOffer, finalPrice, totalPrice },
}: {
  request: ParticipantRequest;
}) {
  const { t } = useTranslation();
  const isProvider = useCurrentUser()?.role === 'provider';
  if (!acceptedOffer) return null;
  return (
    <Card testID="price-summary">
      <SectionHeader title={t('requests.price.summary')} />
      {finalPrice === null || totalPrice === null ? (
        <OfferTerms offer={acceptedOffer} />
      ) : (
        <>
          <DetailRow
            label={t('requests.price.inspectionFee')}
            value={formatMoney(acceptedOffer.inspectionFee)}
          />
          <DetailRow label={t('requests.price.repair')} value={formatMoney(finalPrice)} />
          <Divider />
          <DetailRow
            label={t(isProvider ? 'provider.price.total' : 'requests.price.total')}
            value={formatMoney(totalPrice)}
            valueColor="accent"
          />
        </>
      )}
    </Card>
  );
}
