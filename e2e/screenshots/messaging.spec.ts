import { createCustomer, createJob, createOffer, createProvider, createRequest } from '../support/api';
import { openCustomerChat, pickLibraryPhoto, postMessage, pressBell, sendMessage } from '../support/chat';
import { fillRequestForm, openNewRequest, pickPhotos } from '../support/requestForm';
import { expect, test } from '../support/screenshots';

test('chat during a job', async ({ openApp, capture, fitText }) => {
  const job = await createJob('on_the_way', { provider: await createProvider(fitText('سامر عودة', 60)) });
  const { customer, provider } = job;
  await postMessage(provider, job, { text: 'مرحبا، أنا طالع هلأ. ممكن صورة للتسريب؟' });
  await postMessage(customer, job, { photo: await customer.uploadPhoto('message') });
  await postMessage(customer, job, { text: 'من هون بتنزل المي' });
  await provider.post(`/requests/${job.id}/messages/read`);
  await postMessage(provider, job, { text: fitText('تمام، سكّري المحبس لحد ما أوصل.', 200) });
  const app = await openApp(customer);
  const { t } = app;
  await openCustomerChat(app, job);
  await expect(app.getText('من هون بتنزل المي')).toBeAttached();
  await app.getField(t('chat.messageLabel')).fill('سكّرته.\nالباب الثاني على اليمين\nرنّ الجرس مرتين');
  await capture(app, 'messaging-chat');

  await app.getText('تمام، سكّري').click({ delay: 700 });
  await capture(app, 'messaging-chat-menu');
  await app.pressSheetButton(t('common.close'));

  await app.page.context().setOffline(true);
  await sendMessage(app, 'سكّرته. الباب الثاني على اليمين');
  await expect(app.getText(t('queue.waiting'))).toBeVisible();
  await capture(app, 'messaging-chat-offline');

  await provider.post(`/requests/${job.id}/cancel`, { reason: 'الطريق مسكّرة' });
  await app.page.context().setOffline(false);
  await expect(app.getText(t('chat.readOnlyTitle'), { exact: true })).toBeVisible();
  await capture(app, 'messaging-chat-read-only');
});

test('chat before acceptance', async ({ openApp, capture }) => {
  const job = await createJob('open');
  const app = await openApp(job.customer);
  await openCustomerChat(app, job);
  await expect(app.getText(app.t('chat.emptyTitle'))).toBeVisible();
  await capture(app, 'messaging-chat-empty');
  await sendMessage(app, 'رقمي 0599123456');
  await expect(app.getText(app.t('common.masked.title'))).toBeVisible();
  await capture(app, 'messaging-chat-masked');
});

test('queued requests', async ({ openApp, capture, fitText }) => {
  const app = await openApp(await createCustomer());
  const { t, page } = app;
  await openNewRequest(app);
  await fillRequestForm(app, fitText('في مي بتنقط تحت المجلى والتسريب مستمر', 1000));
  await page.context().setOffline(true);
  await pickPhotos(app, 1);
  await app.pressButton(t('compose.submit'));
  await expect(app.getByTestId('queued-item')).toBeVisible();
  await capture(app, 'messaging-queue-waiting');

  await page.route('**/media', (route) => route.fulfill({ status: 422, json: { code: 'invalid_image' } }));
  await page.context().setOffline(false);
  await expect(app.getButton(t('queue.sendWithoutPhotos'))).toBeVisible();
  await page.getByRole('alert').getByText(t('queue.notSent.request')).click();
  await capture(app, 'messaging-queue-failed');
});

test('notifications', async ({ openApp, capture, fitText }) => {
  const customer = await createCustomer();
  const provider = await createProvider(fitText('سامر عودة', 60));
  const app = await openApp(customer);
  const { t } = app;
  await pressBell(app);
  await expect(app.getText(t('notifications.emptyTitle'))).toBeVisible();
  await capture(app, 'messaging-notifications-empty');

  await createOffer(provider, (await createRequest(customer)).id);
  await customer.post('/notifications/read');
  const job = await createJob('price_set', { customer, provider, price: 350 });
  await postMessage(provider, job, { text: 'شو رأيك بالسعر؟' });
  await app.page.reload();
  await pressBell(app);
  await expect(app.getText(t('notifications.types.message_received'))).toBeVisible();
  await capture(app, 'messaging-notifications');

  await app.pressButton(t('notifications.settings.title'));
  await app.page.getByRole('switch', { name: t('notifications.settings.reminders.title') }).click();
  await capture(app, 'messaging-notifications-settings');
  await app.goBack();

  await app.pressCard(t('notifications.types.message_received'));
  await expect(app.getText('شو رأيك بالسعر؟')).toBeVisible();
  await app.page.context().setOffline(true);
  await app.pressButton(t('chat.addPhoto'));
  await pickLibraryPhoto(app);
  await expect(app.getText(t('queue.waiting'))).toBeVisible();
  await capture(app, 'messaging-chat-price');
});
