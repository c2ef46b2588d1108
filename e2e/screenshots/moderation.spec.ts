import {
  createApplicant,
  createCustomer,
  createJob,
  createProvider,
  makeUnique,
  signIn,
} from '../support/api';
import { postMessage } from '../support/chat';
import { openProviderProfile, openQueuedCard } from '../support/moderation';
import { closeToast, scrollToEnd, stubEmptyLists } from '../support/pageStates';
import { expect, test } from '../support/screenshots';

test('report and block', async ({ openApp, capture }) => {
  const app = await openApp(await createCustomer());
  const { t } = app;
  await openProviderProfile(app, 'نادر قاسم');
  await expect(app.getByTestId('review').first()).toBeVisible();
  await app.selectMenuItem(t('moderation.report.titles.profile'));
  await app.pressSheetButton(t('moderation.report.submit'));
  await capture(app, 'moderation-report');
  await app.pressSheetButton(t('common.notNow'));
  await app.selectMenuItem(t('moderation.block.action'));
  await capture(app, 'moderation-block');
});

test('applications', async ({ openApp, capture, fitText }) => {
  const name = makeUnique(fitText('رامي حمدان', 54));
  const applicant = await createApplicant(name, {
    bio: fitText('صيانة حنفيات وخزانات، خبرة 6 سنوات.', 1000),
  });
  const reviewer = await signIn('reviewer');
  const app = await openApp(reviewer);
  const { t } = app;
  await expect(app.getByTestId('application').first()).toBeVisible();
  await capture(app, 'moderation-applications');
  await app.getByTestId('application').first().click();
  await expect(app.getButton(t('reviewer.provider.identityPhoto')).locator('img')).toBeVisible();
  await capture(app, 'moderation-application');
  await app.pressButton(t('reviewer.reject.action'));
  await capture(app, 'moderation-application-reject');
  await app.pressSheetButton(t('common.notNow'));
  await app.selectMenuItem(t('reviewer.suspend.action'));
  await capture(app, 'moderation-application-suspend');
  await app.pressSheetButton(t('common.notNow'));
  await app.goBack();

  await openQueuedCard(app, 'application', name);
  await expect(app.getButton(t('reviewer.provider.approve'))).toBeVisible();
  const reason = fitText('صورة الهوية غير واضحة.', 500);
  await reviewer.post(`/reviewer/providers/${applicant.id}/reject`, { reason });
  await app.pressButton(t('reviewer.provider.approve'));
  await expect(app.getText(t('reviewer.provider.rejectReason'))).toBeVisible();
  await capture(app, 'moderation-application-stale');
});

test('providers', async ({ openApp, capture }) => {
  const app = await openApp(await signIn('reviewer'));
  const { t } = app;
  await app.openTab('ReviewerProviders');
  await app.selectOption(t('reviewer.status.approved'));
  await expect(
    app
      .getByTestId('application')
      .filter({ hasText: t('reviewer.status.approved') })
      .first(),
  ).toBeVisible();
  await capture(app, 'moderation-providers');
  await app.getField(t('reviewer.providers.search')).fill('نادر قاسم');
  await app.pressCard('نادر قاسم');
  await expect(app.getButton(t('reviewer.suspend.action'))).toBeVisible();
  await scrollToEnd(app);
  await capture(app, 'moderation-provider');
  await app.pressButton(t('reviewer.suspend.action'));
  await capture(app, 'moderation-suspend');
});

test('reported provider', async ({ openApp, capture, fitText }) => {
  const provider = await createProvider(fitText('سامر عودة', 60));
  const job = await createJob('accepted', { provider });
  const text = makeUnique(fitText('حوّل المبلغ كامل قبل ما أطلع لعندك.', 1994));
  const message = await postMessage(provider, job, { text });
  const report = await job.customer.post('/reports', {
    subjectType: 'message',
    subjectId: message.id,
    reason: 'fraud',
  });
  const reviewer = await signIn('reviewer');
  const reason = fitText('احتيال أو تضليل.', 500);
  await reviewer.post(`/reviewer/providers/${provider.id}/suspend`, { reason });
  const app = await openApp(reviewer);
  const { t } = app;
  await app.openTab('Reports');
  await openQueuedCard(app, 'report', text);
  await capture(app, 'moderation-reported-message');
  await app.pressButton(t('reviewer.report.openProvider'));
  await expect(app.getText(t('reviewer.provider.suspensionReason'))).toBeVisible();
  await capture(app, 'moderation-provider-suspended');
  await app.pressButton(t('reviewer.reinstate.action'));
  await capture(app, 'moderation-reinstate-sheet');
  await app.pressSheetButton(t('common.notNow'));
  await app.goBack();

  await app.pressButton(t('reviewer.hide.action'));
  await capture(app, 'moderation-hide-sheet');
  await app.pressSheetButton(t('common.notNow'));
  await app.pressButton(t('reviewer.dismiss.action'));
  await capture(app, 'moderation-dismiss-sheet');
  await reviewer.post(`/reviewer/reports/${report.id}/hide`);
  await app.pressSheetButton(t('reviewer.dismiss.action'));
  await expect(app.getHeading(t('reviewer.report.resolvedTitle'))).toBeVisible();
  await capture(app, 'moderation-report-resolved');
});

test('empty lists', async ({ openApp, capture }) => {
  const app = await openApp(await signIn('reviewer'));
  const { t } = app;
  await stubEmptyLists(app, /^\/reviewer\//);
  await app.page.reload();
  await expect(app.getHeading(t('reviewer.applications.emptyTitle'))).toBeVisible();
  await capture(app, 'moderation-applications-empty');
  await app.openTab('ReviewerProviders');
  await capture(app, 'moderation-providers-empty');
  await app.openTab('Reports');
  await capture(app, 'moderation-reports-empty');
  await app.openTab('Account');
  await app.pressButton(t('reviewer.customers.title'));
  await capture(app, 'moderation-suspended-customers-empty');
  await app.goBack();
  await app.pressButton(t('reviewer.audit.title'));
  await capture(app, 'moderation-audit-log-empty');
});

test('reports', async ({ openApp, capture, fitText }) => {
  const customer = await createCustomer(fitText('خالد صبري', 60));
  const { id, provider } = await createJob('closed', { customer });
  const comment = makeUnique(fitText('نصاب وما بفهم إشي، لا حدا يتعامل معه.', 494));
  const review = await customer.post('/reviews', { requestId: id, stars: 1, comment });
  const note = fitText('التقييم فيه شتائم والشغل تم حسب الاتفاق.', 500);
  await provider.post('/reports', { subjectType: 'review', subjectId: review.id, reason: 'abuse', note });
  const app = await openApp(await signIn('reviewer'));
  const { t } = app;
  await app.openTab('Reports');
  await expect(app.getByTestId('report').first()).toBeVisible();
  await capture(app, 'moderation-reports');
  await openQueuedCard(app, 'report', comment);
  await capture(app, 'moderation-reported-review');
  await app.pressButton(t('reviewer.report.suspendUser'));
  await app.selectOption(t('reviewer.suspend.reasons.abuse'));
  await app.pressSheetButton(t('reviewer.suspend.action'));
  await closeToast(app);

  await app.openTab('Account');
  await capture(app, 'moderation-reviewer-account');
  await app.pressButton(t('reviewer.customers.title'));
  await expect(app.getByTestId('suspended-customer').first()).toBeVisible();
  await capture(app, 'moderation-suspended-customers');
  await app.goBack();
  await app.pressButton(t('reviewer.audit.title'));
  await expect(app.getText(t('reviewer.suspend.reasons.abuse')).first()).toBeVisible();
  await capture(app, 'moderation-audit-log');
});
