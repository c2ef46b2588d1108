import { useTranslation } from 'react-i18next';

import type { OfferResponse } from '../../api/schema';
import { formatMoney, formatMoneyRange } from '../../format/money';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';

/** The rows of an offer's price, for a card or a sheet. */
export function OfferTerms({ offer }: { offer: OfferResponse }) {
  const { t } = useTranslation();
  return (
    <>
      <DetailRow label={t('requests.price.inspectionFee')} value={formatMoney(offer.inspectionFee)} />
      <DetailRow label={t('requests.price.estimate')} value={formatMoneyRange(offer.estMin, offer.estMax)} />
      <Divider />
      <DetailRow
        label={t('requests.price.maxTotal')}
        value={formatMoney(offer.maxTotal)}
        valueColor="accent"
      />
    </>
  );
}
