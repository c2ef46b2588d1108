import { useTranslation } from 'react-i18next';

import { formatName } from '../../format/names';
import { isolateText } from '../../format/text';
import { useSetBlocked } from '../../hooks/moderation';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import type { BlockSheetProps } from './BlockSheet';

export function UnblockSheet({ target, onClose }: BlockSheetProps) {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked(target.userId);
  return (
    <ConfirmSheet
      title={t('moderation.unblock.title', { name: isolateText(formatName(target.name)) })}
      message={t('moderation.unblock.message')}
      confirmLabel={t('moderation.unblock.action')}
      isSubmitting={setBlocked.isPending}
      onConfirm={() => setBlocked.mutate(false, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
