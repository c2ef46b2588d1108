import {
  createCustomer,
  createJob,
  createOffer,
  createProvider,
  createRequest,
  signIn,
  type TestUser,
} from '../support/api';
import { expect, test } from '../support/screenshots';

const DESCRIPTION = 'في مي بتنقط تحت المجلى. التسريب مستمر.';

/** Every seeded area has providers, so the customer blocks those whom the request would reach. */
async function createUnroutedRequest(customer: TestUser) {
  const { items } = await customer.get('/providers?field=metalwork&area=salfit-city');
  for (const { id } of items) await customer.call('PUT', `/blocks/${id}`);
  return createRequest(customer, { field: 'metalwork', areaId: 'salfit-city' });
}

test('request lists', async ({ openApp, capture }) => {
  const app = await openApp(await signIn('layla'));
  await app.openTab('MyRequests');
  await expect(app.getButton(new RegExp(app.t('requests.list.compare')))).toBeVisible();
  await capture(app, 'requests-active');
  await app.selectOption(app.t('requests.list.history'));
  await capture(app, 'requests-history');
  await app.selectOption(app.t('requests.list.active'));
  await app.pressCard(app.t('requests.list.compare'));
  await expect(app.getByTestId('offer')).toHaveCount(3);
  await capture(app, 'requests-offers');
  await app.getButton(app.t('requests.offers.accept')).first().click();
  await capture(app, 'requests-accept-sheet');
});

test('empty lists', async ({ openApp, capture }) => {
  const app = await openApp(await createCustomer());
  await app.openTab('MyRequests');
  await expect(app.getText(app.t('requests.list.emptyTitle'))).toBeVisible();
  await capture(app, 'requests-empty');
  await app.selectOption(app.t('requests.list.history'));
  await capture(app, 'requests-history-empty');
});

test('open request', async ({ openApp, capture, fitText }) => {
  const customer = await createCustomer();
  const provider = await createProvider(fitText('سامر عودة', 60));
  const direct = { mode: 'direct', targetProviderId: provider.id };
  await createRequest(customer, {
    description: fitText(DESCRIPTION, 1000),
    photos: [await customer.uploadPhoto('request')],
  });
  await createRequest(customer, { description: 'الكيزر ما بسخّن والأمان بنزل كل شوي.', ...direct });
  const offered = await createRequest(customer, { description: 'حنفية المغسلة بتنقط طول الليل.' });
  const note = fitText('السعر يشمل الجلدة، والحنفية الجديدة على حسابك.', 500);
  await createOffer(provider, offered.id, {
    inspectionFee: 500,
    estMin: 10_000,
    estMax: 50_000,
    arrivalMinutes: 150,
    note,
  });
  const app = await openApp(customer);

  await app.openRequest(DESCRIPTION);
  await capture(app, 'requests-waiting');
  await app.goBack();
  await app.pressCard('الكيزر');
  await capture(app, 'requests-direct');
  await app.goBack();
  await app.pressCard('حنفية المغسلة');
  await expect(app.getByTestId('offer')).toBeVisible();
  await capture(app, 'requests-wide-estimate');
});

test('open request without a usable offer', async ({ openApp, capture, fitText }) => {
  const { customer, provider, description, offerId } = await createJob('open');
  await provider.post(`/offers/${offerId}/withdraw`);
  const declined = await createRequest(customer, { mode: 'direct', targetProviderId: provider.id });
  await provider.post(`/requests/${declined.id}/decline`, { reason: fitText('عندي ورشة طول الأسبوع.', 500) });
  const unrouted = await createUnroutedRequest(customer);
  const app = await openApp(customer);

  await app.openRequest(description);
  await capture(app, 'requests-offer-withdrawn');
  await app.goBack();
  await app.pressCard(declined.description);
  await capture(app, 'requests-direct-declined');
  await app.goBack();
  await app.pressCard(unrouted.description);
  await expect(app.getText(app.t('requests.offers.nobodyTitle'))).toBeVisible();
  await capture(app, 'requests-no-providers');
});

test('expired request', async ({ openApp, capture }) => {
  const app = await openApp(await signIn('layla'));
  await app.openRequest(app.t('requests.status.expired'), 'history');
  await expect(app.getText(app.t('requests.ended.expiredTitle'))).toBeVisible();
  await capture(app, 'requests-expired');
});

test('accepted job', async ({ openApp, capture, fitText }) => {
  const job = await createJob('open');
  await createOffer(await createProvider(fitText('محمود ناصر', 60)), job.id);
  await job.customer.post(`/offers/${job.offerId}/accept`);
  const app = await openApp(job.customer);
  const { t } = app;

  await app.openRequest(job.description);
  await capture(app, 'requests-accepted');
  await app.pressButton(t('common.moreOptions'));
  await capture(app, 'requests-menu');
  await app.pressSheetButton(t('common.close'));
  await app.getByTestId('earlier-chats').scrollIntoViewIfNeeded();
  await capture(app, 'requests-earlier-chats');
});

test('job with a suspended provider', async ({ openApp, capture }) => {
  const { customer, provider, description } = await createJob('inspecting');
  const reviewer = await signIn('reviewer');
  await reviewer.post(`/reviewer/providers/${provider.id}/suspend`, { reason: 'شكاوى متكررة' });
  const app = await openApp(customer);
  await app.openRequest(description);
  await expect(app.getText(app.t('requests.job.suspendedTitle'))).toBeVisible();
  await capture(app, 'requests-provider-suspended');
});

test('job that is not fixed', async ({ openApp, capture }) => {
  const job = await createJob('done');
  const app = await openApp(job.customer);
  const { t } = app;
  await app.openRequest(job.description);
  await app.pressButton(t('requests.job.notFixed'));
  await app.selectOption(t('requests.job.notFixedReasons.0'));
  await capture(app, 'requests-not-fixed-sheet');
  await app.pressSheetButton(t('requests.job.notFixedConfirm'));
  await expect(app.getText(t('requests.job.reopenedTitle'))).toBeVisible();
  await capture(app, 'requests-reopened');
});

test('running job', async ({ openApp, capture, fitText }) => {
  const provider = await createProvider(fitText('سامر عودة', 60));
  const delayed = await createJob('on_the_way', { provider });
  const { customer } = delayed;
  await provider.post(`/requests/${delayed.id}/delay`, { minutes: 30, reason: 'checkpoint' });
  const priceReason = fitText('الماسورة داخل الحيط مصدّية ولازم تتغير.', 500);
  const priced = await createJob('price_set', { customer, provider, price: 350, priceReason });
  const app = await openApp(customer);
  const { t } = app;

  await app.openRequest(delayed.description);
  await capture(app, 'requests-delayed');
  await app.goBack();
  await app.pressCard(priced.description);
  await capture(app, 'requests-price-pending');
  await app.pressButton(t('requests.price.reject'));
  await capture(app, 'requests-price-rejected');
  await app.selectMenuItem(t('requests.cancel.action'));
  await app.selectOption(t('requests.cancel.reasons.1'));
  await capture(app, 'requests-cancel-sheet');
  await app.pressSheetButton(t('requests.cancel.confirm'));
  await capture(app, 'requests-cancelled');
});

test('finished job', async ({ openApp, capture, fitText }) => {
  const job = await createJob('done');
  const app = await openApp(job.customer);
  const { t } = app;
  await app.openRequest(job.description);
  await capture(app, 'requests-done');
  await app.pressButton(t('requests.job.confirm'));
  await app.selectOption(t('common.rating.stars', { count: 4 }));
  await app.getField(t('requests.rating.comment')).fill(fitText('شغل نظيف وشرحلي كل خطوة.', 500));
  await capture(app, 'requests-rating-sheet');
  await app.pressSheetButton(t('requests.rating.submit'));
  await expect(app.getByTestId('review')).toBeVisible();
  await capture(app, 'requests-closed');
});
