import { type InfiniteData, queryOptions } from '@tanstack/react-query';

import { callApi } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import type { NotificationResponse, PageNotificationResponse, UnreadCount } from '../../api/schema';
import { refreshListsIfPolling } from '../realtime/polling';
import { patchQueryData } from '../realtime/queryRefresh';

export const settingsQuery = queryOptions({
  queryKey: queryKeys.notificationSettings,
  queryFn: () => callApi((api) => api.GET('/me/notification-settings')),
});

export const unreadCountQuery = queryOptions({
  queryKey: queryKeys.unreadCount,
  queryFn: () => callApi((api) => api.GET('/notifications/unread-count')),
});

export function fetchNotifications(cursor?: string): Promise<PageNotificationResponse> {
  return callApi((api) => api.GET('/notifications', { params: { query: { cursor } } }));
}

function storeReadState(
  count: UnreadCount,
  isSelected: (notification: NotificationResponse) => boolean,
): void {
  const readAt = new Date().toISOString();
  patchQueryData(queryKeys.unreadCount, () => count);
  patchQueryData<InfiniteData<PageNotificationResponse>>(queryKeys.notificationList, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (!item.readAt && isSelected(item) ? { ...item, readAt } : item)),
    })),
  }));
  refreshListsIfPolling();
}

/** Marks the notifications of one request, or all of them. */
export async function markNotificationsRead(requestId?: string): Promise<void> {
  const count = await callApi((api) => api.POST('/notifications/read', { body: { requestId } }));
  storeReadState(count, (notification) => !requestId || notification.requestId === requestId);
}

export async function markNotificationRead(notificationId: string): Promise<void> {
  const params = { path: { notification_id: notificationId } };
  const count = await callApi((api) => api.POST('/notifications/{notification_id}/read', { params }));
  storeReadState(count, ({ id }) => id === notificationId);
}
