import type { InfiniteData } from '@tanstack/react-query';

import { queryKeys, REQUEST_LIST_KEYS } from '../../api/queryKeys';
import type { MessageResponse, PageMessageResponse, ThreadResponse } from '../../api/schema';
import { useSessionStore } from '../../stores/session';
import { patchQueryData, scheduleRefresh } from './queryRefresh';
import type { RequestEvent } from './RequestChannel';

export function refreshRequestLists(): void {
  for (const queryKey of REQUEST_LIST_KEYS) scheduleRefresh(queryKey);
}

export function refreshRequestAndChats(requestId: string): void {
  scheduleRefresh(queryKeys.request(requestId));
  scheduleRefresh(queryKeys.requestMessages(requestId));
}

/** Ignores a message that is already cached, since the sender gets both an ack and an event. */
export function addMessageToCache(message: MessageResponse): void {
  const queryKey = queryKeys.messages(message.requestId, message.providerId);
  patchQueryData<InfiniteData<PageMessageResponse>>(queryKey, (data) => {
    const [firstPage, ...olderPages] = data.pages;
    const isCached = data.pages.some((page) => page.items.some(({ id }) => id === message.id));
    if (!firstPage || isCached) return data;
    const items = [message, ...firstPage.items].sort((first, second) =>
      first.sentAt < second.sentAt ? 1 : -1,
    );
    return { ...data, pages: [{ ...firstPage, items }, ...olderPages] };
  });
}

export function patchThread(
  requestId: string,
  providerId: string,
  getChanges: (thread: ThreadResponse) => Partial<ThreadResponse>,
): void {
  patchQueryData<ThreadResponse[]>(queryKeys.requestThreads(requestId), (threads) =>
    threads.map((thread) =>
      thread.providerId === providerId ? { ...thread, ...getChanges(thread) } : thread,
    ),
  );
}

export function applyEvent({ event, message }: RequestEvent): void {
  const { requestId, providerId } = event;
  const userId = useSessionStore.getState().user?.id;
  if (message) {
    addMessageToCache(message);
    if (message.senderId === userId) return;
    patchThread(requestId, message.providerId, ({ unreadCount }) => ({ unreadCount: unreadCount + 1 }));
  } else if (event.type === 'message' && providerId) {
    scheduleRefresh(queryKeys.messages(requestId, providerId));
    scheduleRefresh(queryKeys.requestThreads(requestId));
  } else if (event.type === 'read' && providerId) {
    const changes = event.subjectId === userId ? { unreadCount: 0 } : { counterpartReadAt: event.occurredAt };
    patchThread(requestId, providerId, () => changes);
  } else {
    scheduleRefresh(queryKeys.request(requestId));
    refreshRequestLists();
  }
}
