import { useTranslation } from 'react-i18next';

import { useCancelRequest } from '../../hooks/requests';
import { ReasonSheet } from '../ui/ReasonSheet';

export function ProviderCancelSheet({ requestId, onClose }: { requestId: string; onClose(): void }) {
  const { t } = useTranslation();
  const cancelRequest = useCancelRequest(requestId);
  return (
    <ReasonSheet
      isDestructive
      title={t('provider.cancel.title')}
      message={t('provider.cancel.text')}
      suggestions={t('provider.cancel.reasons', { returnObjects: true })}
      confirmLabel={t('provider.cancel.confirm')}
      cancelLabel={t('provider.cancel.keep')}
      isSubmitting={cancelRequest.isPending}
      onConfirm={(reason) => cancelRequest.mutate(reason, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
