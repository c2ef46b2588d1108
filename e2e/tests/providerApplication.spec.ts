import { createCustomer, createRequest, createUser, makeUnique, signIn } from '../support/api';
import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';
import { fillOfferForm, openOfferForm } from '../support/offerForm';
import { addPhotos } from '../support/requestForm';

async function continueToStep(app: AppPage, stepName: string): Promise<void> {
  await app.pressButton(app.t('common.continue'));
  await expect(app.getHeading(app.t(`application.steps.${stepName}.title`))).toBeVisible();
}

function getCheckbox(app: AppPage, name: string) {
  return app.page.getByRole('checkbox', { name });
}

test('an applicant is rejected, resubmits, is approved and sends a first offer', async ({ openApp }) => {
  test.slow();
  const displayName = makeUnique('رامي حمدان');
  const app = await openApp(await createUser('provider', displayName), { language: 'ar' });
  const reviewer = await openApp(await signIn('reviewer'), { language: 'ar' });
  const { t } = app;

  await test.step('application', async () => {
    await app.pressButton(t('application.setup.start'));
    await continueToStep(app, 'fields');
    await getCheckbox(app, t('common.fields.metalwork')).click();
    await continueToStep(app, 'areas');
    await getCheckbox(app, t('application.areas.selectAll')).click();
    await continueToStep(app, 'portfolio');
    await continueToStep(app, 'identity');
    await addPhotos(app, 1);
    await continueToStep(app, 'review');
    await app.pressButton(t('application.submit'));
    await expect(app.getHeading(t('application.pending.title'))).toBeVisible();
  });

  await test.step('rejection', async () => {
    const reason = 'نحتاج نبذة عن خبرتك';
    await reviewer.openTab('ReviewerProviders');
    await reviewer.getField(t('reviewer.providers.search')).fill(displayName);
    await reviewer.pressCard(displayName);
    await reviewer.pressButton(t('reviewer.reject.action'));
    await reviewer.getField(t('common.form.reason')).fill(reason);
    await reviewer.pressSheetButton(t('reviewer.reject.confirm'));
    await expect(app.getText(reason)).toBeVisible();
  });

  const bio = 'حداد منذ 8 سنوات، أبواب وشبابيك وحمايات.';
  await test.step('resubmission', async () => {
    await app.pressButton(t('application.rejected.edit'));
    await app.pressCard(t('application.steps.portfolio.label'));
    await app.getField(t('application.bio.label')).fill(bio);
    await continueToStep(app, 'review');
    await app.pressButton(t('application.submit'));
    await expect(app.getHeading(t('application.pending.title'))).toBeVisible();
  });

  await test.step('approval', async () => {
    await reviewer.pressCard(displayName);
    await expect(reviewer.getText(bio).last()).toBeVisible();
    await reviewer.pressButton(t('reviewer.provider.approve'));
    await expect(app.getByTestId('provider-overview')).toBeVisible();
  });

  await test.step('first offer', async () => {
    const customer = await createCustomer();
    const request = await createRequest(customer, { field: 'metalwork' });
    await openOfferForm(app, request.description);
    await fillOfferForm(app);
    await app.pressButton(t('provider.offerForm.submit'));
    await expect(app.getButton(t('provider.inbox.viewOffer'))).toBeVisible();
    const { items } = await customer.get(`/requests/${request.id}/offers`);
    expect(items).toMatchObject([{ maxTotal: 250, arrivalMinutes: 45, provider: { displayName } }]);
  });
});

test('an unfinished application resumes at its step after a restart', async ({ openApp }) => {
  const app = await openApp(await createUser('provider', 'رامي حمدان'));
  const { t } = app;
  await app.pressButton(t('application.setup.start'));
  await continueToStep(app, 'fields');
  await getCheckbox(app, t('common.fields.painting')).click();

  await app.page.reload();
  await app.pressButton(t('application.setup.resume'));

  await expect(getCheckbox(app, t('common.fields.painting'))).toBeChecked();
});
