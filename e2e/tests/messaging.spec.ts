import {
  createCustomer,
  createJob,
  createOffer,
  createProvider,
  createRequest,
  makeUnique,
} from '../support/api';
import {
  interceptApi,
  openCustomerChat,
  pickLibraryPhoto,
  postMessage,
  pressBell,
  pressChatButton,
  sendMessage,
  waitUntilCached,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { fillRequestForm, openNewRequest, pickPhotos } from '../support/requestForm';

test('a request with a photo written offline survives a reload and arrives once', async ({ openApp }) => {
  const [customer, provider] = await Promise.all([createCustomer(), createProvider()]);
  const description = makeUnique('The kitchen tap has dripped for two days');
  const app = await openApp(customer);
  const link = await interceptApi(app);
  await openNewRequest(app);
  await link.disconnect();
  await fillRequestForm(app, description);
  await pickPhotos(app, 1);
  await expect(app.getButton(/^Remove: Photo 1/)).toBeVisible();
  await app.pressButton(app.t('compose.submit'));
  await expect(app.getByTestId('queued-item')).toBeVisible();

  await app.page.reload();
  await app.openTab('MyRequests');
  await expect(app.getByTestId('queued-item')).toContainText('Waiting for connection');
  link.reconnect();

  await expect(app.getText(app.t('queue.sent.request'))).toBeVisible();
  const requests = (await customer.get('/requests?statusGroup=active')).items;
  expect(requests).toMatchObject([{ description }]);
  const { id } = requests[0];
  expect((await provider.get(`/requests/${id}`)).photos).toHaveLength(1);
  const notifications: { requestId: string }[] = (await provider.get('/notifications?limit=50')).items;
  expect(notifications.filter(({ requestId }) => requestId === id)).toHaveLength(1);
});

test('a viewed list, request, profile and chat open after a restart with no network', async ({ openApp }) => {
  const job = await createJob('open', { provider: await createProvider(makeUnique('Samer')) });
  await postMessage(job.provider, job, { text: 'I can come at four' });
  const app = await openApp(job.customer);
  const link = await interceptApi(app);
  const visitScreens = async () => {
    await app.openRequest(job.description);
    await app.pressCard(job.provider.user.displayName);
    await expect(app.getText('تمديدات صحية')).toBeVisible();
    await app.goBack();
    await pressChatButton(app);
    await expect(app.getText('I can come at four')).toBeVisible();
  };
  await visitScreens();
  await waitUntilCached(app, 'I can come at four');

  await link.disconnect();
  await app.page.reload();

  await visitScreens();
});

test('two users chat live, with an unread badge, a photo and read receipts', async ({ openApp }) => {
  const job = await createJob('accepted');
  const [customerApp, providerApp] = await Promise.all([openApp(job.customer), openApp(job.provider)]);
  await providerApp.openJob(job.description);
  await openCustomerChat(customerApp, job);
  const getReceipt = (name: string) => customerApp.page.getByRole('img', { name, exact: true });

  await sendMessage(customerApp, 'When can you come?');
  await expect(getReceipt('Sent')).toBeVisible();
  await providerApp.pressButton(/^Chat \(\D?1\D?\)$/);
  await expect(providerApp.getText('When can you come?')).toBeVisible();
  await expect(getReceipt('Read')).toBeVisible();

  await sendMessage(providerApp, 'In ten minutes');
  await providerApp.pressButton(providerApp.t('chat.addPhoto'));
  await pickLibraryPhoto(providerApp);
  await job.provider.post(`/requests/${job.id}/stage`, { status: 'on_the_way' });

  await expect(customerApp.getButton(customerApp.t('chat.openPhoto'))).toBeVisible();
  await expect(customerApp.getByTestId('message')).toContainText([
    '',
    'In ten minutes',
    'When can you come?',
  ]);
  await expect(customerApp.getByTestId('message-list')).toContainText('On the way');
});

test('a message arrives on a network that blocks WebSockets', async ({ openApp }) => {
  const job = await createJob('accepted');
  await postMessage(job.provider, job, { text: 'Leaving now' });
  const app = await openApp(job.customer);
  await app.page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await app.page.reload();
  await openCustomerChat(app, job);
  await expect(app.getText('Leaving now')).toBeVisible();

  await postMessage(job.provider, job, { text: 'I am at the door' });

  await expect(app.getText('I am at the door')).toBeVisible();
});

test('a notification raises a toast that opens its request and reads it', async ({ openApp }) => {
  const [customer, provider] = await Promise.all([createCustomer(), createProvider()]);
  const request = await createRequest(customer);
  const app = await openApp(customer);
  const link = await interceptApi(app);
  await pressBell(app);
  await link.waitUntilSocketOpen();

  await createOffer(provider, request.id);
  await app.page.getByRole('alert').getByText('New offer on your request').click();

  await expect(app.getText(provider.user.displayName).first()).toBeVisible();
  await expect.poll(() => customer.get('/notifications/unread-count')).toEqual({ unreadCount: 0 });
});

test("after a session ends, the next user sees and sends nothing of the first's", async ({ openApp }) => {
  const job = await createJob('accepted');
  const app = await openApp(job.customer);
  const link = await interceptApi(app);
  await openCustomerChat(app, job);
  await waitUntilCached(app, job.provider.user.phone);
  await expect(app.getField('Message')).toBeVisible();
  await link.disconnect();
  await sendMessage(app, 'The key is under the mat');
  await expect(app.getText('Waiting for connection')).toBeVisible();

  await job.customer.post('/auth/sign-out');
  link.reconnect();
  await app.signUp('Omar Najjar', '0599123456');
  await app.openTab('MyRequests');

  await expect(app.getText('No requests yet — create your first')).toBeVisible();
  await expect(app.page.getByText(job.description)).toHaveCount(0);
  await expect
    .poll(() => app.page.evaluate(() => localStorage.getItem('mizan.query-cache')))
    .not.toContain(job.id);
  expect((await job.provider.get(`/requests/${job.id}/messages`)).items).toEqual([]);
});
