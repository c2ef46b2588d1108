import {
  createCustomer,
  createJob,
  createOffer,
  createProvider,
  createRequest,
  makeUnique,
  signIn,
} from '../support/api';
import { holdApiCalls } from '../support/apiGate';
import { createIsolatedProvider } from '../support/isolatedProvider';
import { openProviderProfile } from '../support/moderation';
import { fillOfferForm, openOfferForm } from '../support/offerForm';
import { openNewRequest } from '../support/requestForm';
import { expect, test } from '../support/screenshots';

test('submitting a form', async ({ openApp, capture }) => {
  const app = await openApp(await createCustomer());
  const { t } = app;
  const gate = await holdApiCalls(app, /^\/me$/);
  await app.openTab('Account');
  await app.pressButton(t('settings.edit.title'));
  await app.getField(t('auth.onboarding.name')).fill('ليلى النجار');
  await app.pressButton(t('common.save'));
  await expect(app.getButton(t('common.save'))).toBeDisabled();
  await capture(app, 'state-edit-account-submitting');

  gate.failCalls();
  await expect(app.getText(t('errors.service_unavailable'))).toBeVisible();
  await capture(app, 'state-edit-account-submit-failed');
  await expect(app.getField(t('auth.onboarding.name'))).toHaveValue('ليلى النجار');
});

test('submitting a sheet', async ({ openApp, capture }) => {
  const job = await createJob('open');
  const app = await openApp(job.customer);
  const { t } = app;
  const gate = await holdApiCalls(app, /\/accept$/);
  await app.openRequest(job.description);
  await app.pressButton(t('requests.offers.accept'));
  await app.pressSheetButton(t('requests.offers.acceptConfirm'));
  await expect(app.sheet.getByRole('button', { name: t('requests.offers.acceptConfirm') })).toBeDisabled();
  await capture(app, 'state-offers-submitting');

  gate.failCalls();
  await expect(app.getText(t('errors.service_unavailable')).last()).toBeVisible();
  await capture(app, 'state-offers-submit-failed');
});

test('offer withdrawn on screen', async ({ openApp, capture }) => {
  const job = await createJob('open');
  await createOffer(await createProvider('محمود ناصر'), job.id);
  const app = await openApp(job.customer);
  await app.openRequest(job.description);
  await expect(app.getByTestId('offer')).toHaveCount(2);
  await job.provider.post(`/offers/${job.offerId}/withdraw`);
  const notice = app.getText(new RegExp(app.t('requests.offers.withdrawn', { name: '.*' })));
  await notice.scrollIntoViewIfNeeded();
  await capture(app, 'state-offers-stale');
});

test('request cancelled during an offer', async ({ openApp, capture }) => {
  const customer = await createCustomer();
  const target = await createIsolatedProvider();
  const request = await createRequest(customer, target.request);
  const app = await openApp(target.provider);
  await openOfferForm(app, request.description);
  await fillOfferForm(app);
  await customer.post(`/requests/${request.id}/cancel`, { reason: 'انحلّت المشكلة' });
  await expect(app.getButton(app.t('provider.offerForm.submit'))).toBeHidden();
  await capture(app, 'state-offer-form-stale');
});

test('provider suspended after a search', async ({ openApp, capture }) => {
  const name = makeUnique('عماد صالح');
  const provider = await createProvider(name);
  const app = await openApp();
  const gate = await holdApiCalls(app, /^\/providers\//);
  await openProviderProfile(app, name);
  await (
    await signIn('reviewer')
  ).post(`/reviewer/providers/${provider.id}/suspend`, { reason: 'شكاوى متكررة.' });
  gate.passCalls();
  await expect(app.getHeading(app.t('browse.profile.goneTitle'))).toBeVisible();
  await capture(app, 'state-provider-profile-stale');
});

test('offline without cached content', async ({ openApp, capture }) => {
  const app = await openApp();
  await expect(app.getHeading(app.t('browse.home.prompt'))).toBeVisible();
  await app.page.context().setOffline(true);
  await app.pressButton(app.t('common.fields.plumbing'));
  await expect(app.getText(app.t('errors.network_error'))).toBeVisible();
  await capture(app, 'state-provider-list-offline-uncached');
});

test('location permission denied', async ({ openApp, capture }) => {
  const app = await openApp(await createCustomer());
  const { t } = app;
  // An empty list denies every permission.
  await app.page.context().grantPermissions([]);
  await openNewRequest(app);
  await app.pressCard(t('compose.pin.title'));
  await app.pressSheetButton(t('compose.pin.useMyLocation'));
  await expect(app.getButton(t('photos.openSettings'))).toBeVisible();
  await capture(app, 'state-pin-permission-denied');
});
