import type { AppPage } from './AppPage';
import { expect } from './fixtures';

/** Opens a card of a reviewer's queue. The queue is oldest first, so a new card can be on a later page. */
export async function openQueuedCard(app: AppPage, testId: string, text: string): Promise<void> {
  const cards = app.getByTestId(testId);
  const card = cards.filter({ hasText: text });
  await expect(async () => {
    await cards.last().scrollIntoViewIfNeeded();
    expect(await card.count()).toBe(1);
  }).toPass({ intervals: [250] });
  await card.click();
}

export async function openProviderProfile(app: AppPage, displayName: string): Promise<void> {
  const searchLabel = app.t('browse.search.label');
  await app.pressButton(searchLabel);
  await app.getField(searchLabel).fill(displayName);
  await app.pressCard(displayName);
}
