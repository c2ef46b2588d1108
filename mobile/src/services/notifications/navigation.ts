import { StackActions } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';

import { queryClient } from '../../api/queryClient';
import type { NotificationResponse } from '../../api/schema';
import { navigationRef } from '../../navigation/navigationRef';
import type { RootRoutes } from '../../navigation/routes';
import { markNotificationRead, markNotificationsRead, unreadCountQuery } from './api';

/** The params of the current route, if it is `routeName` and the app is in the foreground. */
function getVisibleParams<Name extends 'Request' | 'OfferForm' | 'Chat'>(
  routeName: Name,
): RootRoutes[Name] | undefined {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const isVisible = route?.name === routeName && focusManager.isFocused();
  return isVisible ? (route.params as RootRoutes[Name]) : undefined;
}

/** Whether the user is looking at the request or chat in which the notification's cause appears. */
export function isSubjectOnScreen({ type, requestId, providerId }: NotificationResponse): boolean {
  // The offer form explains why bidding ended, but not that one offer was declined.
  if (type === 'offer_declined') return getVisibleParams('Request')?.requestId === requestId;
  if (type !== 'message_received')
    return (getVisibleParams('Request') ?? getVisibleParams('OfferForm'))?.requestId === requestId;
  const chat = getVisibleParams('Chat');
  return chat?.requestId === requestId && chat.providerId === providerId;
}

/** After a failure the notification stays unread, which its badge shows. */
export function readNotification({ id, readAt }: NotificationResponse): void {
  if (!readAt) markNotificationRead(id).catch(() => undefined);
}

/** Pushes the screen, because navigating would reuse one that shows another request. */
export function openNotification(notification: NotificationResponse): void {
  const { type, requestId, providerId } = notification;
  readNotification(notification);
  if (type === 'message_received') {
    navigationRef.dispatch(StackActions.push('Chat', { requestId, providerId }));
  } else if (requestId) {
    navigationRef.dispatch(StackActions.push('Request', { requestId }));
  } else {
    const screen = type === 'application_approved' || type === 'application_rejected' ? 'Inbox' : 'Account';
    navigationRef.navigate('Tabs', { screen }, { pop: true });
  }
}

function readVisibleRequest(): void {
  const requestId = getVisibleParams('Request')?.requestId;
  const hasUnread = queryClient.getQueryData(unreadCountQuery.queryKey)?.unreadCount !== 0;
  if (requestId && hasUnread) markNotificationsRead(requestId).catch(() => undefined);
}

/** Reads a request's notifications whenever it comes on screen. Returns a function that stops it. */
export function watchVisibleRequest(): () => void {
  navigationRef.addListener('state', readVisibleRequest);
  const unsubscribeFromFocus = focusManager.subscribe(readVisibleRequest);
  return () => {
    navigationRef.removeListener('state', readVisibleRequest);
    unsubscribeFromFocus();
  };
}
