import { focusManager, onlineManager } from '@tanstack/react-query';

import { refreshRequestLists } from './cacheUpdates';
import { socketClient } from '.';

export const POLL_INTERVAL_MS = 10_000;

/**
 * Replaces the socket on a network that blocks it: fetches the subscribed requests' events and calls `onPoll`,
 * while the socket is closed and the app is online and in the foreground. Returns a function that stops it.
 */
export function startPolling(onPoll: () => Promise<void>): () => void {
  let isPolling = false;
  const timer = setInterval(async () => {
    if (isPolling || socketClient.isOpen || !onlineManager.isOnline() || !focusManager.isFocused()) return;
    isPolling = true;
    await Promise.allSettled([socketClient.pollEvents(), onPoll()]);
    isPolling = false;
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Call it after a read, whose new unread count can hide an arrival from the next poll. */
export function refreshListsIfPolling(): void {
  if (!socketClient.isOpen) refreshRequestLists();
}
