import { focusManager, onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';

import type { ApiError } from '../../api/errors';
import { getErrorMessage } from '../../i18n/errorMessages';
import { navigationRef } from '../../navigation/navigationRef';
import { useQueueStore } from '../../stores/queue';
import { getSignedInUserId, useSessionStore } from '../../stores/session';
import { getRetryDelayMs } from '../backoff';
import { deletePhotoFiles, uploadPhoto } from '../photos';
import { showToast } from '../toasts';
import { applyResponse, refreshAfterRejection, sendItem } from './delivery';
import type { QueueItem } from './items';
import { OfflineQueue } from './OfflineQueue';
import { deleteStoredItems } from './storage';

export type Outcome = { status: 'sent'; data: unknown } | { status: 'queued' } | { error: ApiError };

/** Forms that wait for the first attempt of their item, by item id. They report the outcome themselves. */
export const outcomeListeners = new Map<string, (outcome: Outcome) => void>();

let activeQueue: OfflineQueue | undefined;
let lastClose: Promise<void> | undefined;
let scheduleRetry: ((delayMs: number) => void) | undefined;

function handleDelivered(item: QueueItem, response: unknown): void {
  const listener = outcomeListeners.get(item.id);
  if (listener) listener({ status: 'sent', data: response });
  else if (item.kind === 'request' || item.kind === 'offer')
    showToast('success', t(`queue.sent.${item.kind}`));
  applyResponse(item, response);
  void deletePhotoFiles(item.photos);
}

function showFailedItem({ kind, body }: QueueItem): void {
  const options = { pop: true };
  if (kind === 'request') navigationRef.navigate('Tabs', { screen: 'MyRequests' }, options);
  if (kind === 'offer') navigationRef.navigate('Tabs', { screen: 'MyOffers' }, options);
  if (kind === 'message')
    navigationRef.navigate('Chat', { requestId: body.requestId, providerId: body.providerId }, options);
}

function handleRejected(item: QueueItem, error: ApiError): void {
  refreshAfterRejection(item);
  // A favourite has no card on which to edit or delete it.
  if (item.kind === 'favourite') void activeQueue?.removeItem(item.id);
  const listener = outcomeListeners.get(item.id);
  if (listener) return listener({ error });
  showToast('error', t(`queue.notSent.${item.kind}`), {
    detail: getErrorMessage(error),
    onPress: () => showFailedItem(item),
  });
}

function handleDeferred(item: QueueItem): void {
  outcomeListeners.get(item.id)?.({ status: 'queued' });
  scheduleRetry?.(getRetryDelayMs(item.retryCount));
}

/** The signed-in user's queue. It closes when their session ends. */
export function getActiveQueue(): OfflineQueue {
  if (activeQueue) return activeQueue;
  const userId = getSignedInUserId();
  const queue = new OfflineQueue(userId, {
    uploadPhoto: (photo, item) => uploadPhoto(photo, item.kind === 'request' ? 'request' : 'message'),
    sendItem,
    onChange: (items) => useQueueStore.setState({ items }),
    onDelivered: handleDelivered,
    onRejected: handleRejected,
    onDeferred: handleDeferred,
  });
  const unsubscribe = useSessionStore.subscribe(({ user }) => {
    if (user?.id === userId) return;
    unsubscribe();
    lastClose = queue.close();
    activeQueue = undefined;
    useQueueStore.setState({ items: [] });
  });
  activeQueue = queue;
  return queue;
}

export function flushQueue(): void {
  void activeQueue?.flush();
}

/** Sends the stored items now, after each backoff, and on reconnection. Returns a function that stops it. */
export function startQueue(): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  scheduleRetry = (delayMs) => {
    retryTimer ??= setTimeout(() => {
      retryTimer = undefined;
      flushQueue();
    }, delayMs);
  };
  const unsubscribeFunctions = [onlineManager.subscribe(flushQueue), focusManager.subscribe(flushQueue)];
  void getActiveQueue().flush();
  return () => {
    scheduleRetry = undefined;
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}

/** Call it after the user's session has ended. */
export async function deleteQueuedItems(userId: string): Promise<void> {
  await lastClose;
  await deleteStoredItems(userId);
}
