import {
  createCustomer,
  createJob,
  createOffer,
  createProvider,
  createRequest,
  signIn,
} from '../support/api';
import { createIsolatedProvider } from '../support/isolatedProvider';
import { closeToast, scrollToEnd } from '../support/pageStates';
import { expect, test } from '../support/screenshots';

const DESCRIPTION = 'الكيزر ما بسخّن والأمان بنزل كل شوي.';
const DAY_MS = 24 * 60 * 60 * 1000;

test('lists', async ({ openApp, capture }) => {
  const app = await openApp(await signIn('samer'));
  await expect(app.getByTestId('inbox-item').first()).toBeVisible();
  await capture(app, 'provider-inbox');
  await app.openTab('MyOffers');
  await expect(app.getByTestId('sent-offer').first()).toBeVisible();
  await capture(app, 'provider-offers');
  await app.openTab('Jobs');
  await capture(app, 'provider-jobs');
  await app.selectOption(app.t('requests.list.history'));
  await capture(app, 'provider-jobs-history');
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
  await app.openTab('Jobs');
  await capture(app, 'provider-jobs-empty');
  await app.selectOption(app.t('requests.list.history'));
  await capture(app, 'provider-jobs-history-empty');
});

test('offer', async ({ openApp, capture, fitText }) => {
  const customer = await createCustomer(fitText('ليلى خليل', 60));
  const { provider } = await createIsolatedProvider();
  const request = await createRequest(customer, {
    description: fitText(DESCRIPTION, 1000),
    photos: [await customer.uploadPhoto('request')],
    preferredAt: new Date(Date.now() + DAY_MS).toISOString(),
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
  await closeToast(app);
  await capture(app, 'provider-preview-offered');
  await app.pressButton(t('common.moreOptions'));
  await capture(app, 'provider-preview-menu');
  await app.pressSheetButton(t('provider.offers.withdraw'));
  await capture(app, 'provider-withdraw-sheet');
  await app.pressSheetButton(t('provider.offers.keep'));
  await app.goBack();
  await capture(app, 'provider-inbox-offered');
  await app.pressButton(t('provider.inbox.viewOffer'));
  await app.pressButton(t('provider.offers.revise'));
  await capture(app, 'provider-form-revision');
  await app.goBack();

  await customer.post(`/requests/${request.id}/convert`);
  const otherOffer = await createOffer(await createProvider(), request.id);
  await customer.post(`/offers/${otherOffer.id}/accept`);
  await expect(app.getText(t('provider.request.ended.taken.title')).first()).toBeVisible();
  await capture(app, 'provider-preview-taken');
});

test('request that ends while it is open', async ({ openApp, capture }) => {
  const customer = await createCustomer();
  const areaId = 'nablus-huwara';
  const provider = await createProvider(undefined, { fields: ['metalwork'], areaIds: [areaId] });
  const request = await createRequest(customer, { field: 'metalwork', areaId });
  const app = await openApp(provider);
  await app.pressCard(request.description);
  await expect(app.getText(app.t('provider.request.privacy'))).toBeVisible();
  await customer.post(`/requests/${request.id}/cancel`, {});
  await expect(app.getText(app.t('provider.request.ended.unavailable.title'))).toBeVisible();
  await capture(app, 'provider-preview-unavailable');
});

test('running job', async ({ openApp, capture, fitText }) => {
  const customer = await createCustomer(fitText('ليلى خليل', 60));
  const addressText = fitText('رفيديا، قرب المستشفى، الطابق الثالث', 300);
  const target = await createIsolatedProvider();
  const request = { ...target.request, addressText, lat: 32.22, lng: 35.24 };
  const job = await createJob('accepted', { customer, provider: target.provider, request });
  const app = await openApp(job.provider);
  const { t } = app;
  await app.openJob(job.description);
  await capture(app, 'provider-job-accepted');
  await app.selectMenuItem(t('provider.cancel.action'));
  await capture(app, 'provider-job-cancel-sheet');
  await app.pressSheetButton(t('provider.cancel.keep'));
  await app.pressButton(t('provider.job.advance.on_the_way'));
  await expect(app.getButton(t('provider.job.advance.inspecting'))).toBeEnabled();
  await capture(app, 'provider-job-on-the-way');
  await app.pressButton(t('provider.delay.action'));
  await app.selectOption(t('requests.delayReasons.checkpoint'));
  await capture(app, 'provider-job-delay-sheet');
  await app.pressSheetButton(t('provider.delay.confirm'));
  await expect(app.getText(t('requests.job.newArrival'))).toBeVisible();
  await capture(app, 'provider-job-delayed');

  await app.pressButton(t('provider.job.advance.inspecting'));
  await expect(app.getButton(t('provider.job.advance.price_set'))).toBeEnabled();
  await scrollToEnd(app);
  await capture(app, 'provider-job-inspecting-end');
  await app.pressButton(t('provider.job.advance.price_set'));
  await app.getField(t('provider.price.amount')).fill('150');
  await capture(app, 'provider-job-price-sheet-within-estimate');
  await app.getField(t('provider.price.amount')).fill('350');
  await app.getField(t('provider.price.reason')).fill(fitText('الماسورة داخل الحيط مصدّية.', 500));
  await capture(app, 'provider-job-price-sheet');
  await app.pressSheetButton(t('provider.price.requestApproval'));
  await expect(app.getByTestId('pending-price')).toBeInViewport();
  await capture(app, 'provider-job-price-pending');

  const { pendingPriceChangeId } = await customer.get(`/requests/${job.id}`);
  await customer.post(`/price-changes/${pendingPriceChangeId}/reject`);
  await expect(app.getButton(t('provider.price.propose'))).toBeVisible();
  await capture(app, 'provider-job-price-rejected');
  await customer.post(`/requests/${job.id}/cancel`, { reason: 'السعر مرتفع' });
  await expect(app.getText(t('provider.job.feeOwed'))).toBeInViewport();
  await capture(app, 'provider-job-cancelled');
});

test('finished job', async ({ openApp, capture, fitText }) => {
  const job = await createJob('done', await createIsolatedProvider());
  const { customer } = job;
  await customer.post(`/requests/${job.id}/reopen`, { reason: fitText('لسا في تنقيط.', 500) });
  const app = await openApp(job.provider);
  const { t } = app;
  await app.openJob(job.description);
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
  await app.getField(t('provider.review.replyLabel')).fill(fitText('شكراً إلك، وبالخدمة دايماً.', 500));
  await app.pressSheetButton(t('provider.review.replyConfirm'));
  await expect(app.getButton(t('provider.review.reply'))).toBeHidden();
  await capture(app, 'provider-job-replied');
});
