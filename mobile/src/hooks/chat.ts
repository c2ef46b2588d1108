import { useIsFocused } from '@react-navigation/native';
import { focusManager, queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { callApi } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { ThreadResponse } from '../api/schema';
import { patchThread } from '../services/realtime/cacheUpdates';
import { refreshListsIfPolling } from '../services/realtime/polling';
import { scheduleRefresh } from '../services/realtime/queryRefresh';
import { buildRequestParams } from './requests';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';

function buildThreadsQuery(requestId: string) {
  const params = buildRequestParams(requestId);
  return queryOptions({
    queryKey: queryKeys.requestThreads(requestId),
    queryFn: async () =>
      (await callApi((api) => api.GET('/requests/{request_id}/threads', { params }))).items,
  });
}

export function useThreads(requestId: string) {
  return useQuery(buildThreadsQuery(requestId));
}

/** `data` is null if the provider has no thread. */
export function useThread(requestId: string, providerId: string) {
  return useQuery({
    ...buildThreadsQuery(requestId),
    select: (threads) => threads.find((thread) => thread.providerId === providerId) ?? null,
  });
}

/** Newest first. */
export function useMessages(requestId: string, providerId: string) {
  return usePagedQuery(queryKeys.messages(requestId, providerId), (cursor) => {
    const params = { ...buildRequestParams(requestId), query: { providerId, cursor } };
    return callApi((api) => api.GET('/requests/{request_id}/messages', { params }));
  });
}

async function markThreadRead(requestId: string, providerId: string): Promise<void> {
  // Before the call, so that a message that arrives during it counts as unread and is marked in turn.
  patchThread(requestId, providerId, () => ({ unreadCount: 0 }));
  const options = { params: buildRequestParams(requestId), body: { providerId } };
  try {
    await callApi((api) => api.POST('/requests/{request_id}/messages/read', options));
    scheduleRefresh(queryKeys.notifications);
    refreshListsIfPolling();
  } catch {
    // The next fetch restores the count, which repeats the call.
    await queryClient.invalidateQueries({
      queryKey: queryKeys.requestThreads(requestId),
      refetchType: 'none',
    });
  }
}

/** Sends the read receipt whenever unread messages are loaded and on screen. */
export function useReadReceipt(
  { requestId, providerId, unreadCount }: ThreadResponse,
  isLoaded: boolean,
): void {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isScreenFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isDue = unreadCount > 0 && isLoaded && isInForeground && isScreenFocused && isOnline;
  useEffect(() => {
    if (isDue) void markThreadRead(requestId, providerId);
  }, [isDue, unreadCount, requestId, providerId]);
}
