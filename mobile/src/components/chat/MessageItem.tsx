import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessageResponse, ThreadResponse } from '../../api/schema';
import { formatTime } from '../../format/time';
import { getPhotoSource } from '../../services/photos';
import { deleteQueueItem, type QueueItemOf } from '../../services/queue';
import { isUploadFailing } from '../../services/queue/items';
import { spacing } from '../../theme/layout';
import { QueueStatus } from '../queue/QueueStatus';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Bubble } from './Bubble';
import type { MessageRow } from './chatRows';

interface MessageActions {
  /** Absent while the thread is read-only. */
  onEditText?(text: string): void;
  onOpenMenu(message: MessageResponse): void;
}

function QueuedMessage({ item, onEditText }: { item: QueueItemOf<'message'> } & MessageActions) {
  const { t } = useTranslation();
  const { text } = item.body;
  const [photo] = item.photos;
  const editText = () => {
    onEditText?.(text ?? '');
    deleteQueueItem(item);
  };
  return (
    <Column gap="xs" align="flex-end" testID="queued-message">
      <Bubble
        isOwn
        variant={item.errorCode ? 'failed' : 'waiting'}
        text={text}
        photo={photo && getPhotoSource(photo)}
      />
      <View style={styles.status}>
        <QueueStatus item={item} />
      </View>
      {(item.errorCode || isUploadFailing(item)) && (
        <Row>
          {text && onEditText && (
            <Button isCompact variant="secondary" label={t('common.edit')} onPress={editText} />
          )}
          <Button
            isCompact
            variant="danger"
            label={t('common.delete')}
            onPress={() => deleteQueueItem(item)}
          />
        </Row>
      )}
    </Column>
  );
}

function ReadReceipt({ isRead }: { isRead: boolean }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(isRead ? 'chat.read' : 'chat.sent')}>
      <Icon icon={isRead ? CheckCheck : Check} size={15} color={isRead ? 'accent' : 'textTertiary'} />
    </View>
  );
}

export function MessageItem({
  row,
  thread,
  ...actions
}: { row: MessageRow; thread: ThreadResponse } & MessageActions) {
  const { t } = useTranslation();
  if (row.kind === 'queued') return <QueuedMessage item={row.item} {...actions} />;

  const { message } = row;
  const isOwn = message.senderId !== thread.counterpartId;
  const isRemoved = !message.text && !message.photo;
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} testID="message">
      {isRemoved ? (
        <Bubble
          isOwn={isOwn}
          variant="removed"
          text={t(message.isHidden ? 'chat.hiddenMessage' : 'chat.deletedMessage')}
        />
      ) : (
        <Bubble
          isOwn={isOwn}
          variant={isOwn ? 'sent' : 'received'}
          text={message.text}
          photo={message.photo}
          onLongPress={isOwn ? undefined : () => actions.onOpenMenu(message)}
        />
      )}
      {row.showsTime && (
        <Row gap="xs" style={styles.status}>
          <Text variant="caption">{formatTime(message.sentAt)}</Text>
          {isOwn && <ReadReceipt isRead={message.sentAt <= (thread.counterpartReadAt ?? '')} />}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '82%', paddingBottom: spacing.xs },
});
