import { useTranslation } from 'react-i18next';

import type { ParticipantRequest } from '../../api/schema';
import { formatMoney } from '../../format/money';
import { useCancelRequest } from '../../hooks/requests';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ReasonSheet } from '../ui/ReasonSheet';

/** The index of "The provider didn't come" in `requests.cancel.reasons`. */
const NO_SHOW_REASON_INDEX = 0;

export function CustomerCancelSheet({ request, onClose }: { request: ParticipantRequest; onClose(): void }) {
  const { t } = useTranslation();
  const cancelRequest = useCancelRequest(request.id);
  const sheetProps = {
    title: t('requests.cancel.title'),
    confirmLabel: t('requests.cancel.confirm'),
    cancelLabel: t('requests.cancel.keep'),
    isDestructive: true,
    isSubmitting: cancelRequest.isPending,
    onConfirm: (reason = '') => cancelRequest.mutate(reason, { onSuccess: onClose }),
    onClose,
  };
  if (!request.acceptedOffer) return <ConfirmSheet {...sheetProps} message={t('requests.cancel.openText')} />;

  const hasProviderArrived = request.timeline.some(({ status }) => status === 'inspecting');
  const isFeeDue = hasProviderArrived && !request.isProviderSuspended;
  const reasons = t('requests.cancel.reasons', { returnObjects: true });
  const amount = formatMoney(request.acceptedOffer.inspectionFee);
  return (
    <ReasonSheet
      {...sheetProps}
      message={isFeeDue ? t('requests.cancel.feeText', { amount }) : t('requests.cancel.jobText')}
      suggestions={
        hasProviderArrived ? reasons.filter((_, index) => index !== NO_SHOW_REASON_INDEX) : reasons
      }
    />
  );
}
