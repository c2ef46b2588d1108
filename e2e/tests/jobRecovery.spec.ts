import { createJob } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createIsolatedProvider } from '../support/isolatedProvider';

test('a provider announces a checkpoint delay and cancels, and the customer reposts in one tap', async ({
  openApp,
}) => {
  const job = await createJob('on_the_way', await createIsolatedProvider());
  const [customer, provider] = await Promise.all([openApp(job.customer), openApp(job.provider)]);
  const { t } = customer;
  await customer.openRequest(job.description);
  await expect(customer.getByTestId('arrival')).toContainText(t('requests.job.arrival'));
  await provider.openJob(job.description);

  await provider.pressButton(t('provider.delay.action'));
  await provider.selectOption(t('requests.delayReasons.checkpoint'));
  await provider.pressSheetButton(t('provider.delay.confirm'));
  await expect(customer.getByTestId('arrival')).toContainText(t('requests.job.newArrival'));
  await expect(customer.getByTestId('arrival')).toContainText(t('requests.delayReasons.checkpoint'));

  await provider.selectMenuItem(t('provider.cancel.action'));
  await provider.selectOption(t('provider.cancel.reasons.0'));
  await provider.pressSheetButton(t('provider.cancel.confirm'));
  await expect(customer.getText(t('requests.ended.cancelledByProvider'))).toBeVisible();
  await expect(customer.getText(t('provider.cancel.reasons.0'))).toBeVisible();

  await customer.pressButton(t('requests.job.repost'));
  await expect(customer.getHeading(t('requests.offers.waiting'))).toBeVisible();
  const { items } = await job.customer.get('/requests?statusGroup=active');
  expect(items).toMatchObject([{ status: 'open', description: job.description }]);
});

test('a job that is not fixed returns to the provider, and ends with a receipt at the same price', async ({
  openApp,
}) => {
  const job = await createJob('done', await createIsolatedProvider());
  const [customer, provider] = await Promise.all([openApp(job.customer), openApp(job.provider)]);
  const { t } = customer;
  await customer.openRequest(job.description);
  await provider.openJob(job.description);
  await expect(provider.getText(t('provider.job.waitingTitle'))).toBeVisible();

  await customer.pressButton(t('requests.job.notFixed'));
  await customer.selectOption(t('requests.job.notFixedReasons.0'));
  await customer.pressSheetButton(t('requests.job.notFixedConfirm'));
  await expect(provider.getText(t('provider.job.reopenedTitle'))).toBeVisible();
  await expect(provider.getText(t('requests.job.notFixedReasons.0'))).toBeVisible();

  await provider.pressButton(t('provider.job.advance.done'));
  await provider.pressSheetButton(t('provider.job.finishConfirm'));
  await customer.pressButton(t('requests.job.confirm'));
  await customer.pressSheetButton(t('requests.rating.later'));

  await expect(customer.getByTestId('receipt')).toContainText('₪200.00');
  await expect(provider.getByTestId('receipt')).toContainText('₪200.00');
});
