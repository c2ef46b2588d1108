import {
  createApplicant,
  createCustomer,
  createJob,
  createOffer,
  createProvider,
  createRequest,
  makeUnique,
} from '../support/api';
import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';

const AREA_A = 'nablus-rafidia';
const AREA_B = 'nablus-makhfiya';

function getInboxItem(app: AppPage, description: string) {
  return app.getByTestId('inbox-item').filter({ hasText: description });
}

test('1. Guest browsing', async ({ openApp }) => {
  const application = { cityId: 'tubas', areaIds: ['tubas-tammun'] };
  const approved = await createProvider(makeUnique('معتمد'), application);
  const pending = await createApplicant(makeUnique('بانتظار'), application);
  const outOfArea = await createProvider(makeUnique('بعيد'), { cityId: 'tubas', areaIds: ['tubas-aqqaba'] });
  const app = await openApp(undefined, { isFreshInstall: true });

  await app.selectOption('طوباس');
  await app.selectOption('طمون');
  await app.pressButton('متابعة');
  await app.pressButton('سباكة');

  await expect(app.getText(approved.user.displayName)).toBeVisible();
  await expect(app.getText(pending.user.displayName)).toHaveCount(0);
  await expect(app.getText(outOfArea.user.displayName)).toHaveCount(0);
});

test('2. Guest blocked from requesting', async ({ openApp }) => {
  const app = await openApp();

  await app.pressButton('New request');

  await expect(app.getButton('Continue with Google')).toBeVisible();
});

test('3. Request validation', async ({ openApp }) => {
  const customer = await createCustomer();
  const app = await openApp(customer);
  await app.pressButton('New request');
  await app.selectOption('Plumbing');
  await app.getField('Address').fill('Near the hospital');

  await app.getField("What's the problem?").fill('Leaky sink');
  await app.pressButton('Send request');
  await expect(app.getText('Write at least 20 characters.')).toBeVisible();
  expect((await customer.get('/requests')).items).toEqual([]);

  await app.getField("What's the problem?").fill('Water keeps leaking under my kitchen tap');
  await app.pressButton('Send request');
  await expect(app.getHeading('Waiting for offers')).toBeVisible();
  await expect(app.getText('Open', { exact: true }).last()).toBeVisible();
});

test('4. Open request routing', async ({ openApp }) => {
  const inAreaProvider = await createProvider('Nader', { fields: ['electric'], areaIds: [AREA_A] });
  const outOfAreaProvider = await createProvider('Basel', { fields: ['electric'], areaIds: [AREA_B] });
  const customer = await createCustomer();
  const request = await createRequest(customer, { field: 'electric', areaId: AREA_A });
  const controlRequest = await createRequest(customer, { field: 'electric', areaId: AREA_B });

  const inAreaApp = await openApp(inAreaProvider);
  const outOfAreaApp = await openApp(outOfAreaProvider);

  await expect(getInboxItem(inAreaApp, request.description)).toBeVisible();
  await expect(getInboxItem(outOfAreaApp, controlRequest.description)).toBeVisible();
  await expect(getInboxItem(outOfAreaApp, request.description)).toHaveCount(0);
});

test('5. Direct request routing', async ({ openApp }) => {
  const target = await createProvider('Samer', { fields: ['painting'] });
  const other = await createProvider('Mahmoud', { fields: ['painting'] });
  const customer = await createCustomer();
  const request = await createRequest(customer, {
    field: 'painting',
    mode: 'direct',
    targetProviderId: target.id,
  });
  const controlRequest = await createRequest(customer, { field: 'painting' });

  const targetApp = await openApp(target);
  const otherApp = await openApp(other);

  await expect(getInboxItem(targetApp, request.description)).toBeVisible();
  await expect(getInboxItem(otherApp, controlRequest.description)).toBeVisible();
  await expect(getInboxItem(otherApp, request.description)).toHaveCount(0);
});

test('6. Accepting an offer', async ({ openApp }) => {
  const job = await createJob('open', { provider: await createProvider('Samer Odeh') });
  const competitor = await createProvider('Mahmoud Nasser');
  await createOffer(competitor, job.id);
  const phoneEnding = job.provider.user.phone.replace(/^.*(\d{3})(\d{3})$/, '$1 $2');
  const app = await openApp(job.customer);
  await app.openRequest(job.description);
  await expect(app.getByTestId('offer')).toHaveCount(2);
  await expect(app.getText(phoneEnding)).toHaveCount(0);

  await app
    .getByTestId('offer')
    .filter({ hasText: 'Samer Odeh' })
    .getByRole('button', { name: 'Accept' })
    .click();
  await app.pressSheetButton('Accept offer');

  await expect(app.getText(phoneEnding)).toBeVisible();
  expect((await job.customer.get(`/requests/${job.id}/offers`)).items).toMatchObject([
    { providerId: competitor.id, status: 'declined' },
    { providerId: job.provider.id, status: 'accepted' },
  ]);
  const competitorApp = await openApp(competitor);
  await competitorApp.pressButton(/^Notifications/);
  await expect(competitorApp.getText('Your offer was not chosen')).toBeVisible();
});

test('7. Price change held', async ({ openApp }) => {
  const job = await createJob('inspecting');
  const providerApp = await openApp(job.provider);
  const customerApp = await openApp(job.customer);
  const { t } = providerApp;
  await providerApp.openJob(job.description);
  await customerApp.openRequest(job.description);

  await providerApp.pressButton(t('provider.job.advance.price_set'));
  await providerApp.getField(t('provider.price.amount')).fill('350');
  await providerApp.getField(t('provider.price.reason')).fill('The pipe is corroded');
  await providerApp.pressSheetButton(t('provider.price.requestApproval'));

  await expect(customerApp.getByTestId('price-decision')).toContainText('₪350.00');
  expect(await job.customer.get(`/requests/${job.id}`)).toMatchObject({
    finalPrice: null,
    pendingPrice: 350,
  });
  await expect(providerApp.getButton(t('provider.job.advance.in_progress'))).toBeDisabled();

  await customerApp.pressButton('Approve');
  await providerApp.pressButton(t('provider.job.advance.in_progress'));
  await expect(customerApp.getHeading('Work in progress')).toBeVisible();
});

test('8. Customer-only closing', async ({ openApp }) => {
  const job = await createJob('done');
  const app = await openApp(job.customer);
  await app.openRequest(job.description);

  // The check is that nothing happens, for longer than one run of the server's timers.
  await app.page.waitForTimeout(6000);
  await expect(job.provider.post(`/requests/${job.id}/confirm`)).rejects.toThrow('status=403');
  expect((await job.customer.get(`/requests/${job.id}`)).status).toBe('done');

  await app.pressButton('Confirm completion');
  await expect(app.getButton('Send rating')).toBeVisible();
  expect((await job.customer.get(`/requests/${job.id}`)).status).toBe('closed');
});

test('9. One review per request', async ({ openApp }) => {
  const job = await createJob('closed');
  const app = await openApp(job.customer);
  await app.openRequest(job.description, 'history');
  await app.pressButton('Rate the provider');
  await app.selectOption('4 stars');
  await app.pressSheetButton('Send rating');
  await expect(app.getByTestId('review')).toBeVisible();

  const secondAttempt = job.customer.post('/reviews', { requestId: job.id, stars: 1 });

  await expect(secondAttempt).rejects.toThrow('already_reviewed');
  await expect(app.getButton('Rate the provider')).toHaveCount(0);
  expect(await job.customer.get(`/providers/${job.provider.id}`)).toMatchObject({
    ratingCount: 1,
    ratingAverage: 4,
  });
});

test.describe('10. Assistant fills the form', () => {
  async function askAssistant(app: AppPage) {
    await app.getField(app.t('assistant.inputLabel')).fill('water leaking under the sink');
    await app.pressButton(app.t('assistant.send'));
  }

  test('online', async ({ openApp }) => {
    const app = await openApp(await createCustomer());
    await app.pressButton('Ask assistant');

    await askAssistant(app);
    await expect(app.getByTestId('suggestion')).toContainText('Plumbing');
    await app.pressButton('Use this');

    await expect(app.getField("What's the problem?")).toHaveValue(/water leaking under the sink/i);
    await expect(app.page.getByRole('radio', { name: 'Plumbing' })).toBeChecked();
  });

  test('offline', async ({ openApp }) => {
    const app = await openApp(await createCustomer());
    await app.pressButton('Ask assistant');
    await app.page.context().setOffline(true);

    await askAssistant(app);

    await expect(app.getText('Assistant unavailable — choose a field yourself')).toBeVisible();
  });
});

test('11. Favourites persist', async ({ openApp }) => {
  const { displayName } = (await createProvider(makeUnique('Samer'))).user;
  const customer = await createCustomer();
  const app = await openApp(customer);
  await app.pressButton('Search for a provider or shop');
  await app.getField('Search for a provider or shop').fill(displayName);
  await app.pressCard(displayName);
  await expect(app.getButton('Request from this provider')).toBeVisible();

  await app.pressButton('Add to favourites');
  await expect(app.getButton('Remove from favourites')).toBeVisible();
  await app.page.reload();

  await app.openTab('Favourites');
  await expect(app.getText(displayName)).toBeVisible();
  await expect.poll(async () => (await customer.get('/favourites')).items).toMatchObject([{ displayName }]);
});

test('12. Offline queue', async ({ openApp }) => {
  const job = await createJob('accepted');
  const getMessages = async () => (await job.provider.get(`/requests/${job.id}/messages`)).items;
  const app = await openApp(job.customer);
  await app.openRequest(job.description);
  await app.pressButton('Chat');
  await app.getField('Message').fill('Second door on the right');

  await app.page.context().setOffline(true);
  await expect(app.getText(app.t('common.offline')).last()).toBeVisible();
  await app.pressButton('Send');
  await expect(app.getText('Waiting for connection')).toBeVisible();
  expect(await getMessages()).toEqual([]);

  await app.page.context().setOffline(false);
  await expect(app.getByTestId('message')).toContainText('Second door on the right');
  expect(await getMessages()).toMatchObject([{ text: 'Second door on the right' }]);
});
