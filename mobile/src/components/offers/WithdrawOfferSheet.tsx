import { useTranslation } from 'react-i18next';

import type { OfferResponse } from '../../api/schema';
import { useWithdrawOffer } from '../../hooks/sentOffers';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function WithdrawOfferSheet({ offer, onClose }: { offer: OfferResponse; onClose(): void }) {
  const { t } = useTranslation();
  const withdrawOffer = useWithdrawOffer(offer);
  return (
    <ConfirmSheet
      isDestructive
      title={t('provider.offers.withdrawTitle')}
      message={t('provider.offers.withdrawText')}
      confirmLabel={t('provider.offers.withdrawConfirm')}
      cancelLabel={t('provider.offers.keep')}
      isSubmitting={withdrawOffer.isPending}
      onConfirm={() => withdrawOffer.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
