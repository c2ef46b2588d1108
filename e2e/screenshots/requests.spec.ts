import {
  createCustomer,
  createJob,
  createOffer,
  createProvider,
  createRequest,
  signIn,
} from '../support/api';
import { expect, test } from '../support/screenshots';

const DESCRIPTION = 'في مي بتنقط تحت المجلى. التسريب مستمر.';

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

test('list states', async ({ openApp, capture }) => {
  const customer = await createCustomer();
  const app = await openApp(customer);
  await app.openTab('MyRequests');
  await expect(app.getText(app.t('requests.list.emptyTitle'))).toBeVisible();
  await capture(app, 'requests-empty');

  await createRequest(customer, { description: DESCRIPTION });
  await app.page.route(/\/requests\/[^/]+$/, (route) => route.abort());
  await app.page.evaluate(() => localStorage.removeItem('mizan.query-cache'));
  await app.page.reload();
  await app.openRequest(DESCRIPTION);
  await capture(app, 'requests-loading');
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await capture(app, 'requests-error');
  await app.page.context().setOffline(true);
  await app.goBack();
  await capture(app, 'requests-offline');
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
