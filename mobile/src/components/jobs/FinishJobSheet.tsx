import { useTranslation } from 'react-i18next';

import type { ParticipantRequest } from '../../api/schema';
import { useAdvanceStage } from '../../hooks/providerActions';
import { PriceSummary } from '../requests/PriceSummary';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** The last stage asks for confirmation, because it fixes the price. */
export function FinishJobSheet({ request, onClose }: { request: ParticipantRequest; onClose(): void }) {
  const { t } = useTranslation();
  const advanceStage = useAdvanceStage(request.id);
  return (
    <ConfirmSheet
      title={t('provider.job.finishTitle')}
      message={t('provider.job.finishText')}
      confirmLabel={t('provider.job.finishConfirm')}
      isSubmitting={advanceStage.isPending}
      onConfirm={() => advanceStage.mutate({ status: 'done' }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <PriceSummary request={request} />
    </ConfirmSheet>
  );
}
