import { useTranslation } from 'react-i18next';

import { useDeclineRequest } from '../../hooks/inbox';
import { Hint } from '../ui/Hint';
import { ReasonSheet } from '../ui/ReasonSheet';

export function DeclineRequestSheet({ requestId, onClose }: { requestId: string; onClose(): void }) {
  const { t } = useTranslation();
  const declineRequest = useDeclineRequest(requestId);
  return (
    <ReasonSheet
      isOptional
      isDestructive
      title={t('provider.decline.title')}
      message={t('provider.decline.text')}
      suggestions={t('provider.decline.reasons', { returnObjects: true })}
      confirmLabel={t('provider.decline.confirm')}
      isSubmitting={declineRequest.isPending}
      onConfirm={(reason) => declineRequest.mutate(reason, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Hint text={t('provider.decline.maskingHint')} />
    </ReasonSheet>
  );
}
