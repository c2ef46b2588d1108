import { expect, test } from '../support/screenshots';

test('first launch', async ({ openApp, capture, language }) => {
  const app = await openApp(undefined, { isFreshInstall: true });
  if (language === 'en') await app.pressButton('English');
  await app.selectOption(language === 'en' ? 'Nablus' : 'نابلس');
  await app.selectOption(language === 'en' ? 'Rafidia' : 'رفيديا');
  await capture(app, 'auth-welcome');
});

test('sign-in and onboarding', async ({ openApp, capture }) => {
  const app = await openApp();
  const { t } = app;
  await app.openTab('Favourites');
  await capture(app, 'auth-guest-favourites');
  await app.openTab('MyRequests');
  await capture(app, 'auth-guest-tab');
  await app.pressButton(t('common.signIn'));
  await capture(app, 'auth-sign-in');
  await app.pressButton(t('auth.signIn.google'));
  await app.pressCard('New account');
  await app.getField(t('auth.onboarding.name')).fill('ليلى خليل');
  await app.getField(t('auth.onboarding.phone')).fill('0502345678');
  await app.pressButton(t('auth.onboarding.submit'));
  await expect(app.getText(t('auth.onboarding.invalidPhone'))).toBeVisible();
  await capture(app, 'auth-onboarding');
});

test('changing the location', async ({ openApp, capture, language }) => {
  const app = await openApp();
  const { t } = app;
  await app.pressCard(language === 'en' ? 'Rafidia' : 'رفيديا');
  await expect(app.getHeading(t('auth.location.title'))).toBeVisible();
  await capture(app, 'auth-location');
  await app.getField(t('auth.location.search')).fill(language === 'en' ? 'camp' : 'مخيم');
  await capture(app, 'auth-location-search');
  await app.getField(t('auth.location.search')).fill(language === 'en' ? 'Paris' : 'باريس');
  await expect(app.getText(t('auth.location.noMatch'))).toBeVisible();
  await capture(app, 'auth-location-no-match');
});
