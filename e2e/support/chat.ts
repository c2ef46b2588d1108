import { expect, type WebSocketRoute } from '@playwright/test';

import { type Job, PHOTO_PATH, type TestUser } from './api';
import type { AppPage } from './AppPage';
import { API_URL } from './environment';

export function postMessage(sender: TestUser, job: Job, content: { text?: string; photo?: string }) {
  return sender.post(`/requests/${job.id}/messages`, { providerId: job.provider.id, ...content });
}

export async function openCustomerChat(app: AppPage, job: Job, statusGroup = 'active'): Promise<void> {
  await app.openRequest(job.description, statusGroup);
  await pressChatButton(app);
}

/** The button's name ends with its unread count. */
export function pressChatButton(app: AppPage): Promise<void> {
  return app.pressButton(new RegExp(`^${app.t('requests.contact.chat')}`));
}

export function pressBell(app: AppPage): Promise<void> {
  return app.pressButton(new RegExp(`^${app.t('notifications.title')}`));
}

export async function sendMessage(app: AppPage, text: string): Promise<void> {
  await app.getField(app.t('chat.messageLabel')).fill(text);
  await app.pressButton(app.t('chat.send'));
}

/** Call it while the photo picker's sheet is open. */
export async function pickLibraryPhoto(app: AppPage): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressSheetButton(app.t('photos.library'));
  await (await fileChooser).setFiles(PHOTO_PATH);
}

/** The cache is written up to a second after a change. */
export async function waitUntilCached({ page }: AppPage, text: string): Promise<void> {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('mizan.query-cache'))).toContain(text);
}

interface ApiLink {
  disconnect(): Promise<void>;
  reconnect(): void;
  waitUntilSocketOpen(): Promise<void>;
}

/** Switches the API and its socket only, so that the app's own files still load. It reloads the app. */
export async function interceptApi({ page }: AppPage): Promise<ApiLink> {
  let isConnected = true;
  const sockets: WebSocketRoute[] = [];
  await page.route(`${API_URL}/**`, (route) =>
    isConnected ? route.fallback() : route.abort('internetdisconnected'),
  );
  await page.routeWebSocket(/\/ws$/, (socket) => {
    if (!isConnected) return socket.close();
    sockets.push(socket, socket.connectToServer());
  });
  await page.reload();
  return {
    async disconnect() {
      isConnected = false;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    reconnect() {
      isConnected = true;
    },
    async waitUntilSocketOpen() {
      await expect.poll(() => sockets.length).toBeGreaterThan(0);
    },
  };
}
