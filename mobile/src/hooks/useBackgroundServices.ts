import { useEffect } from 'react';

import { getAdapters } from '../adapters/registry';
import { handleNotification, refreshNotifiedData } from '../services/notifications/liveNotifications';
import { watchVisibleRequest } from '../services/notifications/navigation';
import { startPush } from '../services/notifications/push';
import { flushQueue, startQueue } from '../services/queue/activeQueue';
import { startSocket } from '../services/realtime';
import { startAccountCache } from '../services/session';
import { getActiveUser, useSessionStore } from '../stores/session';

function handleSocketOpen(): void {
  flushQueue();
  refreshNotifiedData();
}

function startUserServices(token: string): () => void {
  const { pushGateway } = getAdapters();
  const stopFunctions = [
    startSocket(token, { onOpen: handleSocketOpen, onNotification: handleNotification }),
    startQueue(),
    watchVisibleRequest(),
    pushGateway && startPush(pushGateway),
  ];
  return () => stopFunctions.forEach((stop) => stop?.());
}

/** Runs the persisted cache, and for a signed-in user the socket, the offline queue and notifications. */
export function useBackgroundServices(): void {
  const token = useSessionStore((state) => (getActiveUser(state.user) ? state.token : null));
  useEffect(() => startAccountCache(), []);
  useEffect(() => (token ? startUserServices(token) : undefined), [token]);
}
