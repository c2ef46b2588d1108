import { ADDRESS, createProvider, makeUnique } from '../support/api';
import { expect, test } from '../support/fixtures';

test('a repair runs from request to rating in Arabic, live on both phones', async ({ openApp }) => {
  const description = makeUnique('باب خزانة المطبخ واقع والمفصلات خربانة');
  const providerAccount = await createProvider('أنس ريان', { fields: ['carpentry'] });
  const provider = await openApp(providerAccount, { language: 'ar' });
  const customer = await openApp(undefined, { isFreshInstall: true });
  const { t } = customer;

  await test.step('a new customer signs in and sends a request', async () => {
    await customer.selectOption('نابلس');
    await customer.selectOption('رفيديا');
    await customer.pressButton(t('common.continue'));
    await customer.pressButton(t('common.newRequest'));
    await customer.signUp('ليلى خليل', '٠٥٦٩ ١٢٣ ٤٥٦');
    await customer.selectOption('نجارة');
    await customer.getField(t('compose.description')).fill(description);
    await customer.getField(t('compose.address')).fill(ADDRESS);
    await customer.pressButton(t('compose.submit'));
    await expect(customer.getHeading(t('requests.offers.waiting'))).toBeVisible();
  });

  await test.step('the provider sends an offer', async () => {
    const inboxItem = provider.getByTestId('inbox-item').filter({ hasText: description });
    await inboxItem.getByRole('button', { name: t('provider.inbox.sendOffer') }).click();
    await provider.getField(t('provider.offerForm.inspectionFee')).fill('٥٠');
    await provider.getField(t('provider.offerForm.estMin')).fill('100');
    await provider.getField(t('provider.offerForm.estMax')).fill(' 200 ₪');
    await provider.selectOption(t('common.time.minutes', { count: 45 }));
    await provider.pressButton(t('provider.offerForm.submit'));
    await expect(customer.getByTestId('offer')).toContainText('₪250.00');
  });

  await test.step('the customer accepts, which reveals the contact details', async () => {
    await customer.pressButton(t('requests.offers.accept'));
    await customer.pressSheetButton(t('requests.offers.acceptConfirm'));
    await provider.openTab('Jobs');
    await provider.page
      .getByRole('button')
      .filter({ hasText: description })
      .filter({ hasText: t('requests.status.accepted') })
      .last()
      .click();
    await expect(provider.getText('0569 123 456')).toBeVisible();
    await expect(provider.getText(ADDRESS)).toBeVisible();
  });

  await test.step('the customer follows the stages and approves a higher price', async () => {
    for (const stage of ['on_the_way', 'inspecting']) {
      await provider.pressButton(t(`provider.job.advance.${stage}`));
      await expect(customer.getHeading(t(`requests.job.title.${stage}`))).toBeVisible();
    }
    await provider.pressButton(t('provider.job.advance.price_set'));
    await provider.getField(t('provider.price.amount')).fill('٢٥٠٫٥');
    await provider.getField(t('provider.price.reason')).fill('الباب نفسه مكسور ولازم يتغير');
    await provider.pressSheetButton(t('provider.price.requestApproval'));
    await customer.pressButton(t('requests.price.approve'));
    await provider.pressButton(t('provider.job.advance.in_progress'));
    await provider.pressButton(t('provider.job.advance.done'));
    await provider.pressSheetButton(t('provider.job.finishConfirm'));
  });

  await test.step('the customer confirms and rates', async () => {
    await customer.pressButton(t('requests.job.confirm'));
    await customer.selectOption(t('common.rating.stars', { count: 5 }));
    await customer.getField(t('requests.rating.comment')).fill('شغل نظيف وشرحلي كل خطوة.');
    await customer.pressSheetButton(t('requests.rating.submit'));
    await expect(customer.getByTestId('receipt')).toContainText('₪300.50');
    await expect(provider.getByTestId('review')).toContainText('شغل نظيف وشرحلي كل خطوة.');
  });
});
