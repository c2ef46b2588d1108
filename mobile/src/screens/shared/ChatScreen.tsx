import Lock from 'lucide-react-native/icons/lock';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/errors';
import type { MessageResponse, ThreadResponse } from '../../api/schema';
import { ChatHeader } from '../../components/chat/ChatHeader';
import { ChatSkeleton } from '../../components/chat/ChatSkeleton';
import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useMessages, useReadReceipt, useThread } from '../../hooks/chat';
import { type RequestView, useRequest } from '../../hooks/requests';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';

interface ChatProps {
  thread: ThreadResponse;
  messages: PagedQuery<MessageResponse>;
  request?: RequestView;
}

function Chat({ thread, messages, request }: ChatProps) {
  const { t } = useTranslation();
  useReadReceipt(thread, messages.isSuccess && !messages.isFetching);
  const job =
    request?.view === 'participant' && request.provider?.id === thread.providerId ? request : undefined;
  const footer = thread.readOnlyReason ? (
    <Notice
      icon={Lock}
      title={t('chat.readOnlyTitle')}
      message={t(`chat.readOnly.${thread.readOnlyReason}`)}
    />
  ) : (
    <Composer thread={thread} />
  );
  return (
    <Screen header={<ChatHeader thread={thread} request={request} job={job} />} footer={footer}>
      <MessageList thread={thread} query={messages} job={job} />
    </Screen>
  );
}

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const { requestId, providerId } = route.params;
  const request = useRequest(requestId);
  const thread = useThread(requestId, providerId);
  const messages = useMessages(requestId, providerId);

  if (isNotFoundError(thread.error) || (thread.data === null && !thread.isFetching)) {
    return (
      <Screen header={<ScreenHeader title={t('chat.title')} />}>
        <EmptyState
          icon={MessageCircleOff}
          tone="neutral"
          title={t('chat.unavailableTitle')}
          message={t('chat.unavailableText')}
        >
          <Button variant="secondary" label={t('common.back')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  if (!thread.data)
    return (
      <QueryFallbackScreen
        title={t('chat.title')}
        query={thread}
        skeleton={<ChatSkeleton />}
        errorTitle={t('common.loadErrors.chat')}
      />
    );
  return <Chat thread={thread.data} messages={messages} request={request.data} />;
}
