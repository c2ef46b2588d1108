import Briefcase from 'lucide-react-native/icons/briefcase';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { formatName } from '../../format/names';
import { isolateText } from '../../format/text';
import { useSetBlocked } from '../../hooks/moderation';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Hint } from '../ui/Hint';
import { IconLine } from '../ui/IconLine';

export interface BlockTarget {
  userId: string;
  name: string | null;
}

export interface BlockSheetProps {
  target: BlockTarget;
  onClose(): void;
}

export function BlockSheet({ target, onClose }: BlockSheetProps) {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked(target.userId);
  return (
    <ConfirmSheet
      title={t('moderation.block.title', { name: isolateText(formatName(target.name)) })}
      confirmLabel={t('moderation.block.action')}
      isDestructive
      isSubmitting={setBlocked.isPending}
      onConfirm={() => setBlocked.mutate(true, { onSuccess: onClose })}
      onClose={onClose}
    >
      <IconLine icon={MessageCircleOff} text={t('moderation.block.contactEffect')} />
      <IconLine icon={Tag} text={t('moderation.block.offerEffect')} />
      <IconLine icon={Briefcase} text={t('moderation.block.jobEffect')} />
      <Hint text={t('moderation.block.undoHint')} />
    </ConfirmSheet>
  );
}
