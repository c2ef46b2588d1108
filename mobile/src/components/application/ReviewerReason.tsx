import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';

/** The reason for a rejection or a suspension. */
export function ReviewerReason({ reason }: { reason: string | null | undefined }) {
  const { t } = useTranslation();
  if (!reason) return null;
  return (
    <Notice
      tone="warning"
      icon={MessageSquareWarning}
      title={t('application.reviewerReason')}
      message={reason}
    />
  );
}
