import { useEffect } from 'react';

import { getAdapters } from '../adapters/registry';
import { startAccountCache } from '../services/accountCache';
import {
  handleNotification,
  refreshDataIfNotified,
  refreshNotifiedData,
} from '../services/notifications/liveNotifications';
import { watchVisibleRequest } from '../services/notifications/navigation';
import { startPush } from '../services/notifications/push';
import { flushQueue, startQueue } from '../services/queue/activeQueue';
import { startSocket } from '../services/realtime';
import { startPolling } from '../services/realtime/polling';
import { getActiveUser, useSessionStore } from '../stores/session';

function startUserServices(token: string): () => void {
  const { pushGateway } = getAdapters();
  let isFirstOpen = true;
  const handleSocketOpen = () => {
    flushQueue();
    // At the first open the screens have just fetched their data, or polling has kept it current.
    if (isFirstOpen) refreshDataIfNotified().catch(refreshNotifiedData);
    else refreshNotifiedData();
    isFirstOpen = false;
  };
  const stopFunctions = [
    startSocket(token, { onOpen: handleSocketOpen, onNotification: handleNotification }),
    startPolling(refreshDataIfNotified),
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
