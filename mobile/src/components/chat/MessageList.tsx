import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { MessageResponse, ParticipantRequest, ThreadResponse } from '../../api/schema';
import { formatDay } from '../../format/time';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useQueuedItems } from '../../services/queue';
import { appendToChatDraft } from '../../stores/chatDrafts';
import { spacing } from '../../theme/layout';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { ScrollBody } from '../ui/ScrollBody';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ChatEvent } from './ChatEvent';
import { buildChatRows, type ChatRow } from './chatRows';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageItem } from './MessageItem';
import { useMessageMenu } from './useMessageMenu';

const ENTER_DURATION_MS = 200;
/** A new message scrolls into view only for a reader who is near the end. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  thread: ThreadResponse;
  query: PagedQuery<MessageResponse>;
  job?: ParticipantRequest;
}

export function MessageList({ thread, query, job }: MessageListProps) {
  const { t } = useTranslation();
  const { requestId, providerId, readOnlyReason } = thread;
  const listRef = useRef<FlatList<ChatRow>>(null);
  const { openMenu, sheets } = useMessageMenu();
  const queuedItems = useQueuedItems('message').filter(
    ({ body }) => body.requestId === requestId && body.providerId === providerId,
  );
  const lastQueuedId = queuedItems.at(-1)?.id;
  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastQueuedId]);

  const rows = buildChatRows({
    messages: query.data ?? [],
    hasOlderMessages: query.hasNextPage,
    queuedItems,
    job: query.data && job,
  });
  const fallback = (
    <QueryFallback query={query} skeleton={<ChatSkeleton />} errorTitle={t('common.loadErrors.chat')} />
  );
  if (rows.length === 0) {
    const message = t(readOnlyReason ? 'chat.emptyReadOnlyText' : 'chat.emptyText');
    const emptyState = <EmptyState icon={MessageCircle} title={t('chat.emptyTitle')} message={message} />;
    return <ScrollBody>{query.data ? emptyState : fallback}</ScrollBody>;
  }

  const editText = readOnlyReason ? undefined : (text: string) => appendToChatDraft(thread, text);
  const renderRow = (row: ChatRow) => {
    if (row.kind === 'sent' || row.kind === 'queued') {
      return <MessageItem row={row} thread={thread} onEditText={editText} onOpenMenu={openMenu} />;
    }
    return (
      <Column gap="none" align="center" style={styles.separator}>
        {row.kind === 'day' ? (
          <Text variant="caption">{formatDay(row.time)}</Text>
        ) : (
          <ChatEvent row={row} requestId={requestId} />
        )}
      </Column>
    );
  };
  const loadOlderMessages = () => void query.fetchNextPage();
  const olderMessagesFooter = (
    <>
      {!query.data && fallback}
      {query.isFetchingNextPage && <ChatSkeleton />}
      {query.isFetchNextPageError && (
        <Button variant="link" label={t('common.retry')} onPress={loadOlderMessages} />
      )}
    </>
  );
  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        testID="message-list"
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => (
          <Animated.View
            entering={index === 0 ? FadeInDown.duration(ENTER_DURATION_MS) : undefined}
            style={styles.row}
          >
            {renderRow(item)}
          </Animated.View>
        )}
        ListFooterComponent={olderMessagesFooter}
        onEndReached={
          query.hasNextPage && !query.isFetching && !query.isFetchNextPageError ? loadOlderMessages : null
        }
        initialNumToRender={16}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  row: { paddingTop: spacing.xs },
  separator: { paddingVertical: spacing.xs },
});
