import { API_URL } from '../support/environment';
import { expect, test } from '../support/screenshots';

test('recovery', async ({ openApp, capture }) => {
  const app = await openApp();
  const { t, page } = app;
  // A null item makes the list's render throw.
  await page.route(/\/providers\?/, (route) => route.fulfill({ json: { items: [null], nextCursor: null } }));
  await app.pressButton(t('common.fields.plumbing'));
  await expect(app.getHeading(t('common.crash.title'))).toBeVisible();
  await capture(app, 'system-recovery');

  await app.pressButton(t('common.crash.restart'));
  await expect(app.getHeading(t('browse.home.prompt'))).toBeVisible();
});

test('required update', async ({ openApp, capture }) => {
  const app = await openApp();
  await app.page.route(`${API_URL}/health`, (route) =>
    route.fulfill({ json: { minimumAppVersion: '99.0.0' } }),
  );
  await app.page.reload();
  await expect(app.getHeading(app.t('common.update.title'))).toBeVisible();
  await capture(app, 'system-update');
});
