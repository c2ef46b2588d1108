import type { PushGateway, PushMessage } from '../../adapters/types';
import { callApi } from '../../api/client';
import { navigationRef } from '../../navigation/navigationRef';
import { socketClient } from '../realtime';
import { fetchNotifications } from './api';
import { refreshNotifiedData } from './liveNotifications';
import { openNotification } from './navigation';

/** Falls back to the list for a notification that is not on its first page. */
async function openPushedNotification(notificationId: string): Promise<void> {
  const page = await fetchNotifications().catch(() => undefined);
  const notification = page?.items.find(({ id }) => id === notificationId);
  if (notification) openNotification(notification);
  else navigationRef.navigate('Notifications');
}

function handlePush({ notificationId, isOpened }: PushMessage): void {
  // An open socket delivers the same notification.
  if (!socketClient.isOpen) refreshNotifiedData();
  if (isOpened) void openPushedNotification(notificationId);
}

async function registerPushToken(gateway: PushGateway): Promise<void> {
  const token = await gateway.register();
  await callApi((api) => api.PUT('/me/push-token', { body: { token } }));
}

/** A registration that fails, offline or for lack of permission, is repeated at the next launch. */
export function startPush(gateway: PushGateway): () => void {
  registerPushToken(gateway).catch(() => undefined);
  return gateway.onNotification(handlePush);
}
