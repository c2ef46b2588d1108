import { ADDRESS, PHOTO_PATH } from './api';
import type { AppPage } from './AppPage';
import { expect } from './fixtures';

const PREFERRED_TIME_OFFSET_MS = 48 * 60 * 60 * 1000;

/** Starts on Home. */
export function openNewRequest(app: AppPage): Promise<void> {
  return app.pressButton(app.t('common.newRequest'));
}

/** Fills the required fields of a plumbing request. */
export async function fillRequestForm(app: AppPage, description: string, address = ADDRESS): Promise<void> {
  await app.selectOption(app.t('common.fields.plumbing'));
  await app.getField(app.t('compose.description')).fill(description);
  await app.getField(app.t('compose.address')).fill(address);
}

export async function pickPhotos(app: AppPage, photoCount: number): Promise<void> {
  await app.pressButton(app.t('photos.add'));
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressSheetButton(app.t('photos.library'));
  await (await fileChooser).setFiles(Array(photoCount).fill(PHOTO_PATH));
}

/** Picks photos for an empty field, and waits until the last one is uploaded. */
export async function addPhotos(app: AppPage, photoCount: number): Promise<void> {
  await pickPhotos(app, photoCount);
  await expect(
    app.getButton(app.t('photos.position', { number: photoCount, total: photoCount })),
  ).toBeVisible();
}

/** Chooses 10:30 in two days, and returns that instant in the browser's time zone. */
export async function setPreferredTime(app: AppPage): Promise<Date> {
  const localTime = `${new Date(Date.now() + PREFERRED_TIME_OFFSET_MS).toISOString().slice(0, 10)}T10:30`;
  await app.pressCard(app.t('compose.time.title'));
  await app.sheet.locator('input').fill(localTime);
  await app.pressSheetButton(app.t('compose.time.save'));
  return app.page.evaluate((text) => new Date(text), localTime);
}
