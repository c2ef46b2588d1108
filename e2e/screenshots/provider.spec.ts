import {
  createCustomer,
  createJob,
  createOffer,
  createProvider,
  createRequest,
  signIn,
} from '../support/api';
import { createIsolatedProvider } from '../support/isolatedProvider';
import { expect, test } from '../support/screenshots';

const DESCRIPTION = 'الكيزر ما بسخّن والأمان بنزل كل شوي.';

test('lists', async ({ openApp, capture }) => {
  const app = await openApp(await signIn('samer'));
  await expect(app.getByTestId('inbox-item').first()).toBeVisible();
  await capture(app, 'provider-inbox');
  await app.openTab('MyOffers');
  await expect(app.getByTestId('sent-offer').first()).toBeVisible();
  await capture(app, 'provider-offers');
  await app.openTab('Jobs');
  await capture(app, 'provider-jobs');
});

test('empty lists', async ({ openApp, capture, fitText }) => {
  const app = await openApp(await createProvider(fitText('سامر عودة', 60), { fields: ['supplies'] }));
  await expect(app.getText(app.t('provider.inbox.emptyTitle'))).toBeVisible();
  await capture(app, 'provider-inbox-empty');
  await app.page.getByRole('switch').click();
  await expect(app.getText(app.t('provider.availability.offTitle'))).toBeVisible();
  await capture(app, 'provider-inbox-unavailable');
  await app.openTab('MyOffers');
  await capture(app, 'provider-offers-empty');
});

test('offer', async ({ openApp, capture, fitText }) => {
  const customer = await createCustomer(fitText('ليلى خليل', 60));
  const { provider } = await createIsolatedProvider();
  const request = await createRequest(customer, {
    description: fitText(DESCRIPTION, 1000),
    photos: [await customer.uploadPhoto('request')],
    mode: 'direct',
    targetProviderId: provider.id,
  });
  const app = await openApp(provider);
  const { t } = app;
  await expect(app.getText(t('provider.inbox.direct')).first()).toBeVisible();
  await capture(app, 'provider-inbox-direct');
  await app.pressCard(t('provider.inbox.direct'));
  await capture(app, 'provider-preview');
  await app.selectMenuItem(t('provider.decline.action'));
  await capture(app, 'provider-decline-sheet');
  await app.pressSheetButton(t('common.close'));

  await app.pressButton(t('provider.inbox.sendOffer'));
  await app.getField(t('provider.offerForm.inspectionFee')).fill('50');
  await app.getField(t('provider.offerForm.estMin')).fill('100');
  await app.getField(t('provider.offerForm.estMax')).fill('80');
  await app.getField(t('provider.offerForm.estMax')).blur();
  await capture(app, 'provider-form-error');
  await app.getField(t('provider.offerForm.estMax')).fill('400');
  await app.selectOption(t('provider.offerForm.custom'));
  await app.getField(t('provider.offerForm.duration')).fill('90');
  await app.getField(t('provider.offerForm.note')).fill(fitText('السعر يشمل القطع.', 500));
  await capture(app, 'provider-form-filled');
  await app.pressButton(t('provider.offerForm.submit'));
  await expect(app.getByTestId('own-offer')).toBeVisible();
  await app.getText(t('provider.offerForm.sent')).click();
  await capture(app, 'provider-preview-offered');

  await customer.post(`/requests/${request.id}/convert`);
  const otherOffer = await createOffer(await createProvider(), request.id);
  await customer.post(`/offers/${otherOffer.id}/accept`);
  await expect(app.getText(t('provider.request.ended.taken.title')).first()).toBeVisible();
  await capture(app, 'provider-preview-taken');
});

test('running job', async ({ openApp, capture, fitText }) => {
  const customer = await createCustomer(fitText('ليلى خليل', 60));
  const addressText = fitText('رفيديا، قرب المستشفى، الطابق الثالث', 300);
  const target = await createIsolatedProvider();
  const request = { ...target.request, addressText, lat: 32.22, lng: 35.24 };
  const job = await createJob('on_the_way', { customer, provider: target.provider, request });
  const app = await openApp(job.provider);
  const { t } = app;
  await app.openTab('Jobs');
  await app.pressCard(job.description);
  await capture(app, 'provider-job-on-the-way');
  await app.pressButton(t('provider.delay.action'));
  await app.selectOption(t('requests.delayReasons.checkpoint'));
  await capture(app, 'provider-job-delay-sheet');
  await app.pressSheetButton(t('provider.delay.confirm'));

  await app.pressButton(t('provider.job.advance.inspecting'));
  await app.pressButton(t('provider.job.advance.price_set'));
  await app.getField(t('provider.price.amount')).fill('350');
  await app.getField(t('provider.price.reason')).fill(fitText('الماسورة داخل الحيط مصدّية.', 500));
  await capture(app, 'provider-job-price-sheet');
  await app.pressSheetButton(t('provider.price.requestApproval'));
  await expect(app.getByTestId('pending-price')).toBeVisible();
  await capture(app, 'provider-job-price-pending');

  const { pendingPriceChangeId } = await customer.get(`/requests/${job.id}`);
  await customer.post(`/price-changes/${pendingPriceChangeId}/reject`);
  await expect(app.getButton(t('provider.price.propose'))).toBeVisible();
  await capture(app, 'provider-job-price-rejected');
  await customer.post(`/requests/${job.id}/cancel`, { reason: 'السعر مرتفع' });
  await expect(app.getText(t('provider.job.feeOwed'))).toBeVisible();
  await capture(app, 'provider-job-cancelled');
});

test('finished job', async ({ openApp, capture, fitText }) => {
  const job = await createJob('done', await createIsolatedProvider());
  const { customer } = job;
  await customer.post(`/requests/${job.id}/reopen`, { reason: fitText('لسا في تنقيط.', 500) });
  const app = await openApp(job.provider);
  const { t } = app;
  await app.openTab('Jobs');
  await app.pressCard(job.description);
  await capture(app, 'provider-job-reopened');
  await app.pressButton(t('provider.job.advance.done'));
  await capture(app, 'provider-job-finish-sheet');
  await app.pressSheetButton(t('provider.job.finishConfirm'));
  await expect(app.getText(t('provider.job.waitingTitle'))).toBeVisible();
  await capture(app, 'provider-job-done');

  await customer.post(`/requests/${job.id}/confirm`);
  await customer.post('/reviews', { requestId: job.id, stars: 4, comment: fitText('شغل نظيف.', 500) });
  await expect(app.getByTestId('review')).toBeVisible();
  await capture(app, 'provider-job-closed');
  await app.pressButton(t('provider.review.reply'));
  await capture(app, 'provider-job-reply-sheet');
});
