import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '../../api/errors';
import type { PhotoItem } from '../photos';
import { getPartitionKey, type NewQueueItem, type QueueItem } from './items';
import { deleteStoredItem, readStoredItems, storeItem } from './storage';

export interface QueueHandlers {
  uploadPhoto(photo: PhotoItem, item: QueueItem): Promise<string>;
  sendItem(item: QueueItem): Promise<unknown>;
  onChange(items: QueueItem[]): void;
  onDelivered(item: QueueItem, response: unknown): void;
  /** A permanent failure. */
  onRejected(item: QueueItem, error: ApiError): void;
  /** A transient failure. The partition stops until the next `flush`. */
  onDeferred(item: QueueItem): void;
}

/** Bounds the effect of a proxy's Retry-After. The server's own is at most a minute. */
const MAX_PAUSE_SECONDS = 300;

type ItemChanges = Partial<Pick<QueueItem, 'photos' | 'retryCount' | 'errorCode'>>;

/** One user's unsent items. Each is stored before its first send and deleted after the server's answer. */
export class OfflineQueue {
  private items: QueueItem[] = [];
  private readonly activePartitions = new Set<string>();
  private lastStorageOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;
  /** Set while the server's Retry-After runs. */
  private pauseTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly userId: string,
    private readonly handlers: QueueHandlers,
  ) {
    void this.runInOrder(async () => this.setItems(await readStoredItems(userId)));
  }

  getItem(itemId: string): QueueItem | undefined {
    return this.items.find((item) => item.id === itemId);
  }

  /** Replaces an item with the same id. Rejects if the item cannot be stored. */
  async addItem(newItem: NewQueueItem & ItemChanges): Promise<void> {
    await this.runInOrder(async () => {
      const sequence = (this.items.at(-1)?.sequence ?? 0) + 1;
      const item: QueueItem = { retryCount: 0, errorCode: null, ...newItem, sequence };
      await storeItem(this.userId, item);
      this.setItems([...this.items.filter(({ id }) => id !== item.id), item]);
    });
    void this.flush();
  }

  updateItem(itemId: string, changes: ItemChanges): void {
    const currentItem = this.getItem(itemId);
    if (!currentItem || this.isClosed) return;
    const updatedItem = { ...currentItem, ...changes };
    this.setItems(this.items.map((item) => (item.id === itemId ? updatedItem : item)));
    void this.runInOrder(() => storeItem(this.userId, updatedItem));
  }

  removeItem(itemId: string): Promise<void> {
    this.setItems(this.items.filter((item) => item.id !== itemId));
    return this.runInOrder(() => deleteStoredItem(this.userId, itemId));
  }

  /** Sends each partition that is not being sent, until it is empty or has a transient failure. */
  async flush(): Promise<void> {
    await this.lastStorageOperation;
    await Promise.all(this.items.map((item) => this.flushPartition(getPartitionKey(item))));
  }

  /** Stops sending. Resolves once the last write is stored; the items stay for the user's next queue. */
  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.pauseTimer);
    await this.lastStorageOperation;
  }

  private runInOrder(operation: () => Promise<void>): Promise<void> {
    const result = this.lastStorageOperation.then(operation);
    this.lastStorageOperation = result.catch(() => undefined);
    return result;
  }

  private setItems(items: QueueItem[]): void {
    this.items = items;
    if (!this.isClosed) this.handlers.onChange(items);
  }

  /** Stops every partition, because the server's rate limits are per user. */
  private pauseSending(durationSeconds: number): void {
    clearTimeout(this.pauseTimer);
    this.pauseTimer = setTimeout(
      () => {
        this.pauseTimer = undefined;
        void this.flush();
      },
      Math.min(durationSeconds, MAX_PAUSE_SECONDS) * 1000,
    );
  }

  private getNextItem(partitionKey: string): QueueItem | undefined {
    if (this.isClosed || this.pauseTimer !== undefined || !onlineManager.isOnline()) return undefined;
    return this.items.find((item) => item.errorCode === null && getPartitionKey(item) === partitionKey);
  }

  private async flushPartition(partitionKey: string): Promise<void> {
    if (this.activePartitions.has(partitionKey)) return;
    this.activePartitions.add(partitionKey);
    for (let item = this.getNextItem(partitionKey); item; item = this.getNextItem(partitionKey)) {
      const photo = item.photos.find(({ path }) => !path);
      try {
        await (photo ? this.uploadPhoto(item, photo) : this.sendItem(item));
      } catch (error) {
        if (this.recordFailure(item, error) === 'deferred') break;
      }
    }
    this.activePartitions.delete(partitionKey);
  }

  private async uploadPhoto(item: QueueItem, photo: PhotoItem): Promise<void> {
    const path = await this.handlers.uploadPhoto(photo, item);
    const photos = this.getItem(item.id)?.photos ?? [];
    this.updateItem(item.id, {
      photos: photos.map((other) => (other.id === photo.id ? { ...other, path } : other)),
      retryCount: 0,
    });
  }

  private async sendItem(item: QueueItem): Promise<void> {
    const response = await this.handlers.sendItem(item);
    if (this.isClosed) return;
    this.handlers.onDelivered(item, response);
    void this.removeItem(item.id);
  }

  private recordFailure(item: QueueItem, cause: unknown): 'deferred' | 'rejected' | 'outdated' {
    if (this.isClosed || this.getItem(item.id) !== item) return 'outdated';
    const error = cause instanceof ApiError ? cause : new ApiError(400, 'internal_error', String(cause));
    // After a 401 the item waits for the user's next sign-in.
    if (error.isTransient || error.status === 401) {
      if (error.retryAfterSeconds) this.pauseSending(error.retryAfterSeconds);
      const retryCount = item.retryCount + 1;
      this.updateItem(item.id, { retryCount });
      this.handlers.onDeferred({ ...item, retryCount });
      return 'deferred';
    }
    this.updateItem(item.id, { errorCode: error.code });
    this.handlers.onRejected(item, error);
    return 'rejected';
  }
}
