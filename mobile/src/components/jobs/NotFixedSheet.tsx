import { useTranslation } from 'react-i18next';

import { useReopenJob } from '../../hooks/customerActions';
import { ReasonSheet } from '../ui/ReasonSheet';

export function NotFixedSheet({ requestId, onClose }: { requestId: string; onClose(): void }) {
  const { t } = useTranslation();
  const reopenJob = useReopenJob(requestId);
  return (
    <ReasonSheet
      title={t('requests.job.notFixed')}
      message={t('requests.job.notFixedText')}
      suggestions={t('requests.job.notFixedReasons', { returnObjects: true })}
      confirmLabel={t('requests.job.notFixedConfirm')}
      isSubmitting={reopenJob.isPending}
      onConfirm={(reason) => reopenJob.mutate(reason, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
