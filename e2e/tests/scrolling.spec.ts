import { signIn } from '../support/api';
import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';

/** Unlike Playwright's own scrolling, the wheel cannot move a container that only clips its content. */
async function scrollDown({ page }: AppPage) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 700);
}

test('a list scrolls to the rows below the screen', async ({ openApp }) => {
  const app = await openApp(await signIn('samer'));
  await app.openTab('MyOffers');
  const laterOffer = app.getByTestId('sent-offer').nth(7);
  await expect(laterOffer).toBeAttached();

  await scrollDown(app);

  await expect(laterOffer).toBeInViewport();
});

test('Home scrolls to the content below the screen', async ({ openApp }) => {
  const app = await openApp(await signIn('layla'));
  const jobProgress = app.page.getByRole('progressbar', { name: 'Job progress' }).first();
  await expect(jobProgress).toBeAttached();

  await scrollDown(app);

  await expect(jobProgress).toBeInViewport();
});
