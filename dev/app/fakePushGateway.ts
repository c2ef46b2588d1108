import type { PushGateway, PushMessage } from '@mizan/mobile/src/adapters/types';

const PUSH_TOKEN = `dev-push-${Math.random().toString(36).slice(2)}`;
const listeners = new Set<(message: PushMessage) => void>();

function emitPush(message: PushMessage): void {
  console.info(`Fake push: notificationId=${message.notificationId} isOpened=${message.isOpened}`);
  for (const listener of listeners) listener(message);
}

// For browser tests and the debugger's console: emitPush({ notificationId, isOpened: true }).
Object.assign(globalThis, { emitPush });

export const fakePushGateway: PushGateway = {
  async register() {
    console.info(`Fake push: registered token=${PUSH_TOKEN}`);
    return PUSH_TOKEN;
  },
  onNotification(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
