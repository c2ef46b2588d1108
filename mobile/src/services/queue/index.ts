import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import type { OfferInput, OfferResponse, ParticipantRequest, RequestInput } from '../../api/schema';
import { useQueueStore } from '../../stores/queue';
import { deletePhotoFiles, type PhotoItem } from '../photos';
import { flushQueue, getActiveQueue } from './activeQueue';
import type { NewQueueItem, QueueItem, QueueItemKind, QueueItemOf } from './items';
import { type Outcome, outcomeListeners } from './outcomes';

export type { QueueItem, QueueItemOf } from './items';
type EnqueueResult<Data> = { status: 'sent'; data: Data } | { status: 'queued' };

/** How long a form waits for the server before it leaves its item to the queue. */
const FORM_TIMEOUT_MS = 5000;

async function addItemAndWait(item: NewQueueItem): Promise<Outcome> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const outcome = new Promise<Outcome>((resolve) => {
    outcomeListeners.set(item.id, resolve);
    timer = setTimeout(() => resolve({ status: 'queued' }), FORM_TIMEOUT_MS);
  });
  try {
    await getActiveQueue().addItem(item);
    return onlineManager.isOnline() ? await outcome : { status: 'queued' };
  } finally {
    clearTimeout(timer);
    outcomeListeners.delete(item.id);
  }
}

/** An immediate rejection leaves the queue as it was, because the form still holds the input. */
async function submitItem<Data>(item: NewQueueItem): Promise<EnqueueResult<Data>> {
  const queue = getActiveQueue();
  const replacedItem = queue.getItem(item.id);
  const outcome = await addItemAndWait(item);
  if (!('error' in outcome)) return outcome as EnqueueResult<Data>;
  await (replacedItem ? queue.addItem(replacedItem) : queue.removeItem(item.id));
  throw outcome.error;
}

/** With the id of a failed item as `body.id`, it replaces that item. The queue deletes the photo files. */
export function enqueueRequest(
  body: RequestInput,
  photos: PhotoItem[],
): Promise<EnqueueResult<ParticipantRequest>> {
  return submitItem({ kind: 'request', id: body.id ?? randomUUID(), body, photos });
}

/** With the id of a failed item as `body.id`, it replaces that item. */
export function enqueueOffer(body: OfferInput): Promise<EnqueueResult<OfferResponse>> {
  return submitItem({ kind: 'offer', id: body.id ?? randomUUID(), body, photos: [] });
}

/** Resolves once the message is stored on the phone. */
export function enqueueMessage(body: QueueItemOf<'message'>['body'], photo?: PhotoItem): Promise<void> {
  return getActiveQueue().addItem({ kind: 'message', id: randomUUID(), body, photos: photo ? [photo] : [] });
}

/** Resolves once the change is stored on the phone. The favourites query refreshes when it is sent. */
export function enqueueFavourite(providerId: string, isFavourite: boolean): Promise<void> {
  const body = { providerId, isFavourite };
  return getActiveQueue().addItem({ kind: 'favourite', id: randomUUID(), body, photos: [] });
}

export function deleteQueueItem(item: QueueItem): void {
  void getActiveQueue().removeItem(item.id);
  void deletePhotoFiles(item.photos);
  flushQueue();
}

export function sendWithoutPhotos(item: QueueItemOf<'request'>): void {
  getActiveQueue().updateItem(item.id, { photos: [], errorCode: null, retryCount: 0 });
  void deletePhotoFiles(item.photos);
  flushQueue();
}

export function getQueueItem(itemId: string): QueueItem | undefined {
  return useQueueStore.getState().items.find((item) => item.id === itemId);
}

/** Waiting and failed items, oldest first. */
export function useQueuedItems<Kind extends QueueItemKind>(kind: Kind): QueueItemOf<Kind>[] {
  return useQueueStore(
    useShallow(({ items }) => items.filter((item): item is QueueItemOf<Kind> => item.kind === kind)),
  );
}

export function useUnsentCount(): number {
  return useQueueStore(({ items }) => items.length);
}
