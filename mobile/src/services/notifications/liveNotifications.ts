import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { NotificationResponse } from '../../api/schema';
import { useSessionStore } from '../../stores/session';
import { socketClient } from '../realtime';
import { refreshRequestAndChats, refreshRequestLists } from '../realtime/cacheUpdates';
import { scheduleRefresh, waitUntilIdle } from '../realtime/queryRefresh';
import { showToast } from '../toasts';
import { settingsQuery, unreadCountQuery } from './api';
import { isSubjectOnScreen, openNotification, readNotification } from './navigation';
import { getNotificationDetail, getNotificationTitle } from './text';

/** Refreshes what any notification can change, for when some may have been missed. */
export function refreshNotifiedData(): void {
  scheduleRefresh(queryKeys.notifications);
  scheduleRefresh(queryKeys.me);
  scheduleRefresh(queryKeys.ownProvider);
  refreshRequestLists();
}

/** Like `refreshNotifiedData`, but costs one small call unless the unread count has changed or failed. */
export async function refreshDataIfNotified(): Promise<void> {
  const { queryKey } = unreadCountQuery;
  await waitUntilIdle(queryKey);
  const previous = queryClient.getQueryState(queryKey);
  const { unreadCount } = await queryClient.fetchQuery({ ...unreadCountQuery, staleTime: 0 });
  if (previous?.status === 'error' || previous?.data?.unreadCount !== unreadCount) refreshNotifiedData();
}

function refreshSubject({ type, category, requestId }: NotificationResponse): void {
  if (!requestId) return refreshNotifiedData();
  if (category === 'requests') scheduleRefresh(queryKeys.inbox);
  else if (category !== 'messages') refreshRequestLists();
  if (type === 'review_received' || type === 'job_closed') scheduleRefresh(queryKeys.ownProvider);
  // A subscribed request has events for everything but a suspension.
  if (!socketClient.isSubscribed(requestId) || type === 'provider_suspended')
    refreshRequestAndChats(requestId);
}

async function isMuted({ category }: NotificationResponse): Promise<boolean> {
  if (!category) return false;
  const settings = await queryClient
    .ensureQueryData({ ...settingsQuery, retry: false, revalidateIfStale: false })
    .catch(() => undefined);
  return settings?.[category] === false;
}

async function showNotificationToast(notification: NotificationResponse): Promise<void> {
  const { token } = useSessionStore.getState();
  if ((await isMuted(notification)) || useSessionStore.getState().token !== token) return;
  showToast('notification', getNotificationTitle(notification), {
    detail: getNotificationDetail(notification),
    onPress: () => openNotification(notification),
  });
}

export function handleNotification(notification: NotificationResponse): void {
  refreshSubject(notification);
  if (!isSubjectOnScreen(notification)) {
    scheduleRefresh(queryKeys.notifications);
    void showNotificationToast(notification);
  } else if (notification.type !== 'message_received') {
    // The chat's read receipt already covers a message.
    readNotification(notification);
    scheduleRefresh(queryKeys.notificationList);
  }
}
