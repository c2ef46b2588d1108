import { createCustomer, createJob, createProvider, makeUnique, signIn, type TestUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openProviderProfile, openQueuedCard } from '../support/moderation';

async function createReview(provider: TestUser, stars: number, comment: string): Promise<void> {
  const { id, customer } = await createJob('closed', { provider });
  await customer.post('/reviews', { requestId: id, stars, comment });
}

test('a reported review that a reviewer hides leaves the profile and its average', async ({ openApp }) => {
  const providerName = makeUnique('Samer Odeh');
  const provider = await createProvider(providerName);
  const abusiveComment = makeUnique('A liar and a thief');
  await createReview(provider, 5, 'Quick and tidy');
  await createReview(provider, 1, abusiveComment);
  const customerApp = await openApp(await createCustomer());
  await openProviderProfile(customerApp, providerName);
  await expect(customerApp.getText('3.0', { exact: true })).toBeVisible();

  const review = customerApp.getByTestId('review').filter({ hasText: abusiveComment });
  await review.getByRole('button', { name: 'More options' }).click();
  await customerApp.pressSheetButton('Report review');
  await customerApp.selectOption('Abuse or threats');
  await customerApp.getField('Note (optional)').fill('This is an insult');
  await customerApp.pressSheetButton('Send report');
  await expect(customerApp.getText('Report sent')).toBeVisible();

  const reviewerApp = await openApp(await signIn('reviewer'));
  await reviewerApp.openTab('Reports');
  await openQueuedCard(reviewerApp, 'report', abusiveComment);
  await expect(reviewerApp.getText('This is an insult')).toBeVisible();
  await reviewerApp.pressButton('Hide content');
  await reviewerApp.pressSheetButton('Hide content');
  await expect(reviewerApp.getHeading('Reports')).toBeVisible();
  await expect(reviewerApp.getText(abusiveComment)).toHaveCount(0);

  const guestApp = await openApp();
  await openProviderProfile(guestApp, providerName);
  await expect(guestApp.getByTestId('review')).toHaveText([/Quick and tidy/]);
  await expect(guestApp.getText('5.0', { exact: true })).toBeVisible();
});
