import { create } from 'zustand';

import type { QueueItem } from '../services/queue/items';

/** The signed-in user's unsent items, oldest first. Only `services/queue` writes it. */
export const useQueueStore = create<{ items: QueueItem[] }>()(() => ({ items: [] }));
