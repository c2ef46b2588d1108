import { useMutation, useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { NotificationSettings } from '../api/schema';
import {
  fetchNotifications,
  markNotificationsRead,
  settingsQuery,
  unreadCountQuery,
} from '../services/notifications/api';
import { useCurrentUser } from '../stores/session';
import { usePagedQuery } from './usePagedQuery';

export function useNotifications() {
  return usePagedQuery(queryKeys.notificationList, fetchNotifications);
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({ ...unreadCountQuery, enabled: useCurrentUser() !== null });
  return data?.unreadCount ?? 0;
}

export function useMarkAllRead() {
  return useMutation({ mutationFn: () => markNotificationsRead() });
}

export function useNotificationSettings() {
  return useQuery(settingsQuery);
}

/** One switch. The response's other values may predate a change of another switch, so they are ignored. */
export function useUpdateNotificationSetting(name: keyof NotificationSettings) {
  return useMutation({
    scope: { id: 'notification-settings' },
    mutationFn: (isOn: boolean) =>
      callApi((api) => api.PATCH('/me/notification-settings', { body: { [name]: isOn } })),
    onSuccess: (saved) => {
      queryClient.setQueryData(settingsQuery.queryKey, (settings = saved) => ({
        ...settings,
        [name]: saved[name],
      }));
    },
  });
}
