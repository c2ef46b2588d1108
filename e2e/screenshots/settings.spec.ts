import { createApplicant, createCustomer, createJob, createProvider, signIn } from '../support/api';
import { createIsolatedProvider } from '../support/isolatedProvider';
import { closeToast, scrollToEnd } from '../support/pageStates';
import { expect, test } from '../support/screenshots';

test('guest', async ({ openApp, capture }) => {
  const app = await openApp();
  await app.openTab('Account');
  await capture(app, 'settings-guest');
  await app.pressCard(app.t('settings.theme.title'));
  await capture(app, 'settings-theme');
  await app.pressSheetButton(app.t('common.close'));
  await app.pressCard(app.t('settings.language.title'));
  await capture(app, 'settings-language');
});

test('customer', async ({ openApp, capture, fitText }) => {
  const customer = await createCustomer(fitText('ليلى خليل', 60));
  const provider = await createProvider(fitText('سامر عودة', 60));
  await customer.call('PUT', `/blocks/${provider.id}`);
  const app = await openApp(customer);
  const { t } = app;
  await app.openTab('Account');
  await capture(app, 'settings-customer');
  await app.pressButton(t('settings.edit.title'));
  await capture(app, 'settings-edit');
  await app.goBack();
  await app.pressButton(t('settings.blocked.title'));
  await expect(app.getButton(t('moderation.unblock.action'))).toBeVisible();
  await capture(app, 'settings-blocked');
  await app.pressButton(t('moderation.unblock.action'));
  await capture(app, 'settings-unblock-sheet');
  await app.pressSheetButton(t('moderation.unblock.action'));
  await closeToast(app);
  await capture(app, 'settings-blocked-empty');
  await app.goBack();
  await scrollToEnd(app);
  await capture(app, 'settings-customer-end');
  await app.pressButton(t('settings.signOut.action'));
  await capture(app, 'settings-sign-out');
  await app.pressSheetButton(t('common.notNow'));
  await app.pressButton(t('settings.deletion.action'));
  await expect(app.getHeading(t('settings.deletion.erasedTitle'))).toBeVisible();
  await capture(app, 'settings-deletion');
  await app.pressButton(t('settings.deletion.action'));
  await capture(app, 'settings-deletion-sheet');
});

test('applicant', async ({ openApp, capture }) => {
  const app = await openApp(await createApplicant());
  await app.openTab('Account');
  await capture(app, 'settings-applicant');
  await app.pressButton(app.t('settings.edit.title'));
  await app.page.getByRole('radio', { checked: false }).click();
  await capture(app, 'settings-edit-role');
});

test('provider with an active job', async ({ openApp, capture }) => {
  const { provider } = await createJob('on_the_way', await createIsolatedProvider());
  const app = await openApp(provider);
  await app.openTab('Account');
  await capture(app, 'settings-provider');
  await app.pressButton(app.t('settings.edit.title'));
  await capture(app, 'settings-edit-provider');
  await app.goBack();
  await app.pressButton(app.t('settings.deletion.action'));
  await expect(app.getText(app.t('settings.deletion.openJob'))).toBeVisible();
  await capture(app, 'settings-deletion-blocked');
});

test('suspended provider', async ({ openApp, capture, fitText }) => {
  const provider = await createProvider();
  const reason = fitText('شكاوى متكررة عن رفع السعر بعد بدء العمل.', 500);
  await (await signIn('reviewer')).post(`/reviewer/providers/${provider.id}/suspend`, { reason });
  const app = await openApp(provider);
  await app.openTab('Account');
  await expect(app.getButton(app.t('settings.suspension.contactSupport'))).toBeVisible();
  await capture(app, 'settings-suspended');
});
