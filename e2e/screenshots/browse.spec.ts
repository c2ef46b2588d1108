import { createCustomer, createProvider, makeUnique, signIn } from '../support/api';
import { openProviderProfile } from '../support/moderation';
import { expect, test } from '../support/screenshots';

test('customer', async ({ openApp, capture }) => {
  const app = await openApp(await signIn('layla'));
  const { t } = app;
  await expect(app.getText(t('browse.home.activeRequests'))).toBeVisible();
  await capture(app, 'browse-home');
  await app.pressButton(t('common.fields.plumbing'));
  // By rating, a provider whom another test rated once would come before the seeded ones.
  await app.selectOption(t('browse.list.sort.jobs'));
  await expect(app.getByTestId('provider').first()).toBeVisible();
  await capture(app, 'browse-list');
  await app.getByTestId('provider').first().click();
  await expect(app.getByTestId('review').first()).toBeVisible();
  await capture(app, 'browse-profile');
  await app.getByTestId('review').nth(4).scrollIntoViewIfNeeded();
  await capture(app, 'browse-profile-reviews');
  await app.goBack();
  await app.goBack();
  await app.openTab('Favourites');
  await capture(app, 'browse-favourites');
});

test('guest', async ({ openApp, capture, fitText }) => {
  const name = fitText('أحمد الشنار', 60);
  await createProvider(name, { bio: fitText('تمديدات صحية وكشف تسريبات.', 1000) });
  const app = await openApp();
  const { t } = app;
  await capture(app, 'browse-guest-home');
  await app.pressButton(t('browse.search.label'));
  await capture(app, 'browse-search-start');
  await app.getField(t('browse.search.label')).fill('%');
  await expect(app.getText(t('browse.search.noMatchTitle'))).toBeVisible();
  await capture(app, 'browse-search-empty');
  await app.getField(t('browse.search.label')).fill('احمد');
  await expect(app.getByTestId('provider').first()).toBeVisible();
  await capture(app, 'browse-search');
  await app.pressCard(name);
  await capture(app, 'browse-profile-new');
});

test('empty lists', async ({ openApp, capture }) => {
  const app = await openApp(await createCustomer());
  await app.page.route(/\/providers\?/, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await app.pressButton(app.t('common.fields.hvac'));
  await capture(app, 'browse-list-empty');
  await app.goBack();
  await app.openTab('Favourites');
  await capture(app, 'browse-favourites-empty');
});

test('unavailable shop with a large portfolio', async ({ openApp, capture }) => {
  const name = makeUnique('محلات النور');
  const shop = await createProvider(name, { kind: 'shop', fields: ['supplies', 'electric', 'painting'] });
  const portfolio = await Promise.all(Array.from({ length: 9 }, () => shop.uploadPhoto('portfolio')));
  await shop.call('PATCH', '/me/provider', { portfolio, available: false });
  const app = await openApp();
  await openProviderProfile(app, name);
  await expect(app.getText(app.t('browse.profile.unavailableHint'))).toBeVisible();
  await capture(app, 'browse-profile-shop');
  await app.goBack();
  await capture(app, 'browse-search-shop');
});
