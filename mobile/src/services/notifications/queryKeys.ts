import { queryKeys } from '../../api/queryKeys';

export const notificationKeys = {
  list: [...queryKeys.notifications, 'list'],
  unreadCount: [...queryKeys.notifications, 'unread-count'],
  /** Outside `queryKeys.notifications`, which each new notification refreshes. */
  settings: ['notification-settings'],
} as const;
