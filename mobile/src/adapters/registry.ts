import type { Adapters } from './types';

let registeredAdapters: Adapters | undefined;

export function registerAdapters(adapters: Adapters): void {
  registeredAdapters = adapters;
}

export function getAdapters(): Adapters {
  if (!registeredAdapters) throw new Error('getAdapters was called before registerAdapters');
  return registeredAdapters;
}
