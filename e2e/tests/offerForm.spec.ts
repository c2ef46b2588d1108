import { createCustomer, createRequest } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createIsolatedProvider } from '../support/isolatedProvider';
import { fillOfferForm, openOfferForm } from '../support/offerForm';

const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 480 };

test('the note and the send button stay visible when the viewport shrinks for the keyboard', async ({
  openApp,
}) => {
  const target = await createIsolatedProvider();
  const request = await createRequest(await createCustomer(), target.request);
  const app = await openApp(target.provider);
  await openOfferForm(app, request.description);
  const noteField = app.getField(app.t('provider.offerForm.note'));

  await noteField.click();
  await app.page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(noteField).toBeInViewport({ ratio: 1 });
  await expect(app.getButton(app.t('provider.offerForm.submit'))).toBeInViewport({ ratio: 1 });
});

test('an offer written offline waits for a connection and is then delivered', async ({ openApp }) => {
  const customer = await createCustomer();
  const target = await createIsolatedProvider();
  const request = await createRequest(customer, target.request);
  const app = await openApp(target.provider);
  const card = app.getByTestId('inbox-item').filter({ hasText: request.description });
  await expect(card).toBeVisible();

  await app.page.context().setOffline(true);
  await openOfferForm(app, request.description);
  await fillOfferForm(app);
  await app.pressButton(app.t('provider.offerForm.submit'));
  await expect(app.getText('Waiting for connection')).toBeVisible();
  await app.page.context().setOffline(false);

  await expect(card).toContainText(app.t('provider.offers.outcome.pending'));
  expect((await customer.get(`/requests/${request.id}/offers`)).items).toHaveLength(1);
});
