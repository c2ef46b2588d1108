import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { type QueueItem, queueItemSchema } from './items';

const FORMAT_VERSION = 1;
const recordSchema = z.object({ version: z.literal(FORMAT_VERSION), item: queueItemSchema });

/** Each item has its own key, so an unreadable one is skipped and never overwrites or hides another. */
function buildKey(userId: string, itemId: string): string {
  return `mizan.queue.${userId}.${itemId}`;
}

async function listKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(buildKey(userId, '')));
}

async function readItem(key: string): Promise<QueueItem> {
  return recordSchema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? '')).item;
}

export async function readStoredItems(userId: string): Promise<QueueItem[]> {
  const results = await Promise.allSettled((await listKeys(userId)).map(readItem));
  return results
    .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
    .sort((first, second) => first.sequence - second.sequence);
}

export function storeItem(userId: string, item: QueueItem): Promise<void> {
  return AsyncStorage.setItem(buildKey(userId, item.id), JSON.stringify({ version: FORMAT_VERSION, item }));
}

export function deleteStoredItem(userId: string, itemId: string): Promise<void> {
  return AsyncStorage.removeItem(buildKey(userId, itemId));
}

export async function deleteStoredItems(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(userId));
}
