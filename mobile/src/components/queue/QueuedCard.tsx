import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteQueueItem, type QueueItemOf, sendWithoutPhotos } from '../../services/queue';
import { isUploadFailing } from '../../services/queue/items';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { QueueStatus } from './QueueStatus';

interface QueuedCardProps {
  item: QueueItemOf<'request' | 'offer'>;
  onEdit(): void;
  children: ReactNode;
}

/** Only a failed item can be edited: a waiting one may already be stored, with its response lost. */
export function QueuedCard({ item, onEdit, children }: QueuedCardProps) {
  const { t } = useTranslation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const confirmDeletion = () => setIsConfirmingDeletion(true);
  return (
    <Card variant="dashed" testID="queued-item">
      {children}
      <Row>
        <Column grows>
          <QueueStatus item={item} />
        </Column>
        {!item.errorCode && (
          <IconButton icon={Trash} size={18} label={t('common.delete')} onPress={confirmDeletion} />
        )}
      </Row>
      {item.kind === 'request' && isUploadFailing(item) && (
        <Button
          isCompact
          variant="inverted"
          label={t('queue.sendWithoutPhotos')}
          onPress={() => sendWithoutPhotos(item)}
        />
      )}
      {item.errorCode && (
        <Row align="stretch">
          <Button grows isCompact variant="secondary" label={t('common.edit')} onPress={onEdit} />
          <Button grows isCompact variant="danger" label={t('common.delete')} onPress={confirmDeletion} />
        </Row>
      )}
      {isConfirmingDeletion && (
        <ConfirmSheet
          isDestructive
          title={t(`queue.deleteTitle.${item.kind}`)}
          message={t('queue.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteQueueItem(item)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Card>
  );
}
