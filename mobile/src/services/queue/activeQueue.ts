import { focusManager, onlineManager } from '@tanstack/react-query';

import type { ApiError } from '../../api/errors';
import { useQueueStore } from '../../stores/queue';
import { getSignedInUserId, useSessionStore } from '../../stores/session';
import { getRetryDelayMs } from '../backoff';
import { deletePhotoFiles, uploadPhoto } from '../photos';
import { applyResponse, refreshAfterRejection, sendItem } from './delivery';
import type { QueueItem } from './items';
import { OfflineQueue } from './OfflineQueue';
import { reportDeferral, reportDelivery, reportRejection } from './outcomes';
import { deleteStoredItems } from './storage';

let activeQueue: OfflineQueue | undefined;
let lastClose: Promise<void> | undefined;
let scheduleRetry: ((delayMs: number) => void) | undefined;

function handleDelivered(item: QueueItem, response: unknown): void {
  reportDelivery(item, response);
  applyResponse(item, response);
  void deletePhotoFiles(item.photos);
}

function handleRejected(item: QueueItem, error: ApiError): void {
  refreshAfterRejection(item);
  // A favourite has no card on which to edit or delete it.
  if (item.kind === 'favourite') void activeQueue?.removeItem(item.id);
  reportRejection(item, error);
}

function handleDeferred(item: QueueItem): void {
  reportDeferral(item);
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
