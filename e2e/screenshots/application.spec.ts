import { createApplicant, createProvider, createUser, signIn } from '../support/api';
import { closeToast, scrollToEnd } from '../support/pageStates';
import { addPhotos } from '../support/requestForm';
import { expect, test } from '../support/screenshots';

test('steps', async ({ openApp, capture, fitText }) => {
  const app = await openApp(await createUser('provider', fitText('رامي حمدان', 60)));
  const { t, page } = app;
  const continueToNextStep = () => app.pressButton(t('common.continue'));
  await expect(app.getHeading(t('application.setup.title'))).toBeVisible();
  await capture(app, 'application-0-checklist');
  await app.pressButton(t('application.setup.start'));
  await capture(app, 'application-1-name');
  await continueToNextStep();
  await page.getByRole('checkbox', { name: t('common.fields.carpentry') }).click();
  await page.getByRole('checkbox', { name: t('common.fields.general') }).click();
  await capture(app, 'application-2-fields');
  await continueToNextStep();
  await capture(app, 'application-3-areas');
  await continueToNextStep();
  await app.getField(t('application.bio.label')).fill(fitText('نجار منذ 8 سنوات.', 1000));
  await addPhotos(app, 1);
  await capture(app, 'application-4-portfolio');
  await continueToNextStep();
  await expect(app.getHeading(t('application.steps.identity.title'))).toBeVisible();
  await continueToNextStep();
  await capture(app, 'application-5-identity');
  await addPhotos(app, 1);
  await capture(app, 'application-5-identity-attached');
  await app.goBack();
  await capture(app, 'application-0-checklist-resumed');
  await app.pressButton(t('application.switchRole.action'));
  await capture(app, 'application-switch-role-sheet');
});

test('decisions', async ({ openApp, capture, fitText }) => {
  const applicant = await createApplicant();
  const app = await openApp(applicant);
  const { t } = app;
  await expect(app.getHeading(t('application.pending.title'))).toBeVisible();
  await capture(app, 'application-6-pending');

  const reason = fitText('صورة الهوية غير واضحة.', 500);
  await (await signIn('reviewer')).post(`/reviewer/providers/${applicant.id}/reject`, { reason });
  await expect(app.getText(reason)).toBeVisible();
  await closeToast(app);
  await capture(app, 'application-7-rejected');
  await app.pressButton(t('application.rejected.edit'));
  await capture(app, 'application-8-review');
});

test('approved provider', async ({ openApp, capture, fitText }) => {
  const provider = await createProvider(fitText('سامر عودة', 60), { areaIds: ['nablus-huwara'] });
  const app = await openApp(provider);
  const { t } = app;
  await app.openTab('Account');
  await app.pressCard(t('settings.provider.edit'));
  await capture(app, 'application-profile-edit');
  const plumbingPill = app.page.getByRole('checkbox', { name: t('common.fields.plumbing') });
  await plumbingPill.click();
  await app.pressButton(t('common.save'));
  await scrollToEnd(app);
  await capture(app, 'application-profile-edit-error');
  await plumbingPill.click();
  await app.goBack();

  const reason = fitText('شكاوى متكررة من الزبائن.', 500);
  await app.openTab('Inbox');
  await (await signIn('reviewer')).post(`/reviewer/providers/${provider.id}/suspend`, { reason });
  await expect(app.getText(reason).first()).toBeVisible();
  await closeToast(app);
  await capture(app, 'application-suspended');
});
