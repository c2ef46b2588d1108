import { useTranslation } from 'react-i18next';

import type { ParticipantRequest } from '../../api/schema';
import { formatMoney } from '../../format/money';
import { useCancelRequest } from '../../hooks/requests';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ReasonSheet } from '../ui/ReasonSheet';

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

  const isFeeDue =
    request.timeline.some(({ status }) => status === 'inspecting') && !request.isProviderSuspended;
  const amount = formatMoney(request.acceptedOffer.inspectionFee);
  return (
    <ReasonSheet
      {...sheetProps}
      message={isFeeDue ? t('requests.cancel.feeText', { amount }) : t('requests.cancel.jobText')}
      suggestions={t('requests.cancel.reasons', { returnObjects: true })}
    />
  );
}
