import { createCustomer, createJob } from '../support/api';
import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';

test('an active job blocks deletion until it is cancelled', async ({ openApp }) => {
  const { customer, description } = await createJob('accepted');
  const app = await openApp(customer);
  await app.openTab('Account');
  await app.pressButton('Delete account');
  await expect(app.getText('You have 1 active job')).toBeVisible();
  await expect(app.getButton('Delete account')).toBeDisabled();

  await app.pressCard(description);
  await app.selectMenuItem('Cancel request');
  await app.selectOption('I no longer need it');
  await app.pressSheetButton('Yes, cancel');
  await expect(app.sheet).toBeHidden();
  await app.goBack();
  await app.pressButton('Delete account');
  await app.pressSheetButton('Delete account');

  await expect(app.getText('Your account was deleted')).toBeVisible();
  await app.openTab('Account');
  await expect(app.getButton('Sign in')).toBeVisible();
  await expect(customer.get('/me')).rejects.toThrow('status=401');
});

test('a new customer changes their phone number and becomes a provider', async ({ openApp }) => {
  const app = await openApp(await createCustomer());
  await app.openTab('Account');

  await app.pressButton('Edit my details');
  await app.getField('Mobile number').fill('٠٥٦٩ ١٢٣ ٤٥٦');
  await app.selectOption('I offer services');
  await app.pressButton('Save');

  await expect(app.getText('0569 123 456')).toBeVisible();
  await expect(app.page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test('signing out returns to the guest account tab', async ({ openApp }) => {
  const customer = await createCustomer();
  const app = await openApp(customer);
  await app.openTab('Account');

  await app.pressButton('Sign out');
  await app.pressSheetButton('Sign out');

  await expect(async () => expect(customer.get('/me')).rejects.toThrow('status=401')).toPass();
  await expect(app.getText('Welcome to Mizan')).toBeVisible();
  await expect(app.getText('Your session has ended')).toHaveCount(0);
});

test('a 401 returns to Sign-in', async ({ openApp }) => {
  const customer = await createCustomer();
  const app = await openApp(customer);
  await expect(app.getText('What needs fixing?')).toBeVisible();

  await customer.post('/auth/sign-out');
  await app.page.reload();

  await expect(app.getButton('Continue with Google')).toBeVisible();
  await expect(app.getText('Your session has ended')).toBeVisible();
});

test('Sign-in stays after a restart until the user leaves it', async ({ openApp }) => {
  const customer = await createCustomer();
  await customer.post('/auth/sign-out');
  const app = await openApp(customer);
  await expect(app.getButton('Continue with Google')).toBeVisible();

  await app.page.reload();
  await app.goBack();
  await expect(app.getButton('New request')).toBeVisible();
  await app.page.reload();

  await expect(app.getButton('New request')).toBeVisible();
});

test.describe('on a phone set to English', () => {
  test.use({ locale: 'en-US' });

  async function selectLanguage(app: AppPage, labels: { tab: string; row: string; language: string }) {
    await app.page.getByRole('tab', { name: labels.tab }).click();
    await app.pressCard(labels.row);
    await Promise.all([app.page.waitForEvent('load'), app.selectOption(labels.language)]);
  }

  test('the app starts in Arabic and reloads once for each switch of language', async ({ openApp }) => {
    const app = await openApp(undefined, { isFreshInstall: true });
    const root = app.page.locator('html');
    let reloadCount = 0;
    app.page.on('load', () => (reloadCount += 1));
    await app.selectOption('نابلس');
    await app.selectOption('رفيديا');
    await app.pressButton('متابعة');
    await expect(root).toHaveAttribute('dir', 'rtl');

    await selectLanguage(app, { tab: 'حسابي', row: 'اللغة', language: 'English' });
    await expect(app.getText('Rafidia')).toBeVisible();
    await expect(root).toHaveAttribute('dir', 'ltr');
    expect(reloadCount).toBe(1);

    await selectLanguage(app, { tab: 'Account', row: 'Language', language: 'العربية' });
    await expect(app.getText('رفيديا')).toBeVisible();
    await expect(root).toHaveAttribute('dir', 'rtl');
    expect(reloadCount).toBe(2);
  });
});
