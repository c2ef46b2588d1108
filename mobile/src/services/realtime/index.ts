import { focusManager, onlineManager } from '@tanstack/react-query';

import { buildApiUrl, callApi } from '../../api/client';
import { MAX_PAGE_SIZE } from '../../api/pagination';
import { expireToken } from '../../stores/session';
import { applyEvent, refreshRequestAndChats } from './cacheUpdates';
import { type SessionHandlers, SocketClient } from './SocketClient';

export const socketClient = new SocketClient({
  fetchEvents: (requestId, since) => {
    const params = { path: { request_id: requestId }, query: { since, limit: MAX_PAGE_SIZE } };
    return callApi((api) => api.GET('/requests/{request_id}/events', { params }));
  },
  onEvent: applyEvent,
  onFirstJoin: refreshRequestAndChats,
});

function followConnectivity(): void {
  if (!onlineManager.isOnline()) socketClient.pause();
  else socketClient.resume();
}

/** Keeps the socket connected while the phone is online. Returns a function that stops it. */
export function startSocket(token: string, handlers: Omit<SessionHandlers, 'onUnauthorized'>): () => void {
  const url = buildApiUrl('/ws').replace(/^http/, 'ws');
  socketClient.start(url, token, { ...handlers, onUnauthorized: () => expireToken(token) });
  followConnectivity();
  const unsubscribeFunctions = [
    onlineManager.subscribe(followConnectivity),
    focusManager.subscribe((isFocused) => isFocused && followConnectivity()),
  ];
  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    socketClient.stop();
  };
}
