import {
  createApplicant,
  createCustomer,
  createJob,
  createProvider,
  createRequest,
  signIn,
} from '../support/api';
import type { AppPage } from '../support/AppPage';
import { openCustomerChat, postMessage, pressBell } from '../support/chat';
import { createIsolatedProvider } from '../support/isolatedProvider';
import { restartWithoutCache, test } from '../support/loadStates';
import { openProviderProfile } from '../support/moderation';
import { openOfferForm } from '../support/offerForm';

const SEEDED_PROVIDER_NAME = 'نادر قاسم';
const REQUEST_PATTERN = /^\/requests\/[^/]+$/;

async function openTabCard(app: AppPage, tabName: string, text: string): Promise<void> {
  await app.openTab(tabName);
  await app.pressCard(text);
}

async function restartOnTab(app: AppPage, tabName: string): Promise<void> {
  await restartWithoutCache(app);
  await app.openTab(tabName);
}

test('first launch', async ({ openApp, captureLoadStates, language }) => {
  const app = await openApp();
  await app.page.evaluate((language) => {
    const state = { language, theme: 'system', location: null };
    localStorage.setItem('mizan.preferences', JSON.stringify({ state, version: 1 }));
  }, language);
  await captureLoadStates(app, [
    {
      name: 'welcome',
      apiPattern: /^\/cities/,
      open: () => restartWithoutCache(app),
      content: app.page.getByRole('radio'),
    },
  ]);
});

test('guest', async ({ openApp, captureLoadStates }) => {
  const app = await openApp();
  const { t } = app;
  await captureLoadStates(app, [
    {
      name: 'provider-list',
      apiPattern: /^\/providers\?/,
      open: () => app.pressButton(t('common.fields.plumbing')),
      content: app.getByTestId('provider'),
    },
    {
      name: 'provider-search',
      apiPattern: /^\/providers\?/,
      open: async () => {
        await app.pressButton(t('browse.search.label'));
        await app.getField(t('browse.search.label')).fill(SEEDED_PROVIDER_NAME);
      },
      content: app.getByTestId('provider'),
    },
    {
      name: 'provider-profile',
      apiPattern: /^\/providers\/[^/]+$/,
      open: () => openProviderProfile(app, SEEDED_PROVIDER_NAME),
      content: app.page.locator('img').filter({ visible: true }),
    },
    {
      name: 'location',
      apiPattern: /^\/cities/,
      open: async () => {
        await restartOnTab(app, 'Account');
        await app.pressCard(t('auth.location.title'));
      },
      content: app.page.getByRole('radio'),
    },
  ]);
});

test('customer', async ({ openApp, captureLoadStates }) => {
  const job = await createJob('on_the_way');
  const { customer, provider } = job;
  const openJob = await createJob('open', { customer, provider });
  await postMessage(provider, job, { text: 'مرحبا، أنا طالع هلأ.' });
  await customer.call('PUT', `/favourites/${provider.id}`);
  const app = await openApp(customer);
  const { t } = app;
  await captureLoadStates(app, [
    {
      name: 'my-requests',
      apiPattern: /^\/requests\?/,
      open: () => restartOnTab(app, 'MyRequests'),
      content: app.getText(job.description),
    },
    { name: 'home', open: () => app.openTab('Home'), content: app.getText(t('browse.home.activeRequests')) },
    {
      name: 'notifications',
      apiPattern: /^\/notifications$/,
      open: () => pressBell(app),
      content: app.getText(t('notifications.types.message_received')),
    },
    {
      name: 'favourites',
      apiPattern: /^\/favourites/,
      open: () => app.openTab('Favourites'),
      content: app.getByTestId('provider'),
    },
    {
      name: 'offers',
      apiPattern: /\/offers/,
      open: () => app.openRequest(openJob.description),
      content: app.getByTestId('offer'),
    },
    {
      name: 'request',
      apiPattern: REQUEST_PATTERN,
      open: () => app.openRequest(job.description),
      content: app.getByTestId('timeline'),
    },
    {
      name: 'chat',
      apiPattern: /\/messages\?/,
      open: () => openCustomerChat(app, job),
      content: app.getByTestId('message'),
    },
  ]);
});

test('settings', async ({ openApp, captureLoadStates }) => {
  const customer = await createCustomer();
  await customer.call('PUT', `/blocks/${(await createProvider()).id}`);
  const app = await openApp(customer);
  const { t } = app;
  await captureLoadStates(app, [
    {
      name: 'notification-settings',
      apiPattern: /^\/me\/notification-settings/,
      open: async () => {
        await restartOnTab(app, 'Account');
        await app.pressCard(t('settings.notifications'));
      },
      content: app.page.getByRole('switch'),
    },
    {
      name: 'blocked-users',
      apiPattern: /^\/blocks/,
      open: () => openTabCard(app, 'Account', t('settings.blocked.title')),
      content: app.getButton(t('moderation.unblock.action')),
    },
    {
      name: 'delete-account',
      apiPattern: /^\/me\/deletion/,
      open: () => openTabCard(app, 'Account', t('settings.deletion.action')),
      content: app.getHeading(t('settings.deletion.erasedTitle')),
    },
  ]);
});

test('applicant', async ({ openApp, captureLoadStates }) => {
  const app = await openApp(await createApplicant());
  await captureLoadStates(app, [
    {
      name: 'application',
      apiPattern: /^\/me\/provider$/,
      open: async () => {
        await restartWithoutCache(app);
        await app.pressButton(app.t('application.pending.edit'));
      },
      content: app.getHeading(app.t('application.steps.review.title')),
    },
  ]);
});

test('provider', async ({ openApp, captureLoadStates }) => {
  const target = await createIsolatedProvider();
  const job = await createJob('on_the_way', target);
  const newRequest = await createRequest(job.customer, target.request);
  const app = await openApp(target.provider);
  const { t } = app;
  await captureLoadStates(app, [
    {
      name: 'inbox',
      apiPattern: /^\/(inbox|me\/provider\/overview)/,
      open: () => restartWithoutCache(app),
      content: app.getByTestId('provider-overview'),
    },
    {
      name: 'offer-form',
      open: () => openOfferForm(app, newRequest.description),
      content: app.getField(t('provider.offerForm.inspectionFee')),
    },
    {
      name: 'my-offers',
      apiPattern: /^\/offers/,
      open: () => app.openTab('MyOffers'),
      content: app.getByTestId('sent-offer'),
    },
    {
      name: 'jobs',
      apiPattern: /^\/requests\?/,
      open: () => app.openTab('Jobs'),
      content: app.getButton(new RegExp(job.description)),
    },
    {
      name: 'job',
      apiPattern: REQUEST_PATTERN,
      open: () => openTabCard(app, 'Jobs', job.description),
      content: app.getByTestId('arrival'),
    },
    {
      name: 'profile-edit',
      apiPattern: /^\/me\/provider$/,
      open: async () => {
        await restartOnTab(app, 'Account');
        await app.pressCard(t('settings.provider.edit'));
      },
      content: app.getField(t('application.bio.label')),
    },
  ]);
});

test('reviewer', async ({ openApp, captureLoadStates }) => {
  const reviewer = await signIn('reviewer');
  const { id, provider } = await createJob('open');
  const report = await provider.post('/reports', { subjectType: 'request', subjectId: id, reason: 'abuse' });
  await reviewer.post(`/reviewer/reports/${report.id}/suspend`, { reason: 'إساءة في وصف الطلب.' });
  const app = await openApp(reviewer);
  const { t } = app;
  // Unlike a test id, a role does not match the cards of an inactive tab.
  const accountCards = app.page.getByRole('button').and(app.getByTestId('application'));
  await captureLoadStates(app, [
    {
      name: 'applications',
      apiPattern: /^\/reviewer\/providers\?/,
      open: () => restartWithoutCache(app),
      content: accountCards,
    },
    {
      name: 'reviewer-provider',
      apiPattern: /^\/reviewer\/providers\/[^/]+$/,
      open: () => accountCards.first().click(),
      content: app.getButton(t('reviewer.provider.identityPhoto')),
    },
    {
      name: 'reviewer-providers',
      apiPattern: /^\/reviewer\/providers$/,
      open: () => app.openTab('ReviewerProviders'),
      content: accountCards,
    },
    {
      name: 'reports',
      apiPattern: /^\/reviewer\/reports/,
      open: () => app.openTab('Reports'),
      content: app.getByTestId('report'),
    },
    {
      name: 'report',
      apiPattern: /^\/reviewer\/reports\/[^/]+$/,
      open: () => app.getByTestId('report').first().click(),
      content: app.getButton(t('reviewer.report.suspendUser')),
    },
    {
      name: 'suspended-customers',
      apiPattern: /^\/reviewer\/suspended-customers/,
      open: () => openTabCard(app, 'Account', t('reviewer.customers.title')),
      content: app.getByTestId('suspended-customer'),
    },
    {
      name: 'audit-log',
      apiPattern: /^\/reviewer\/audit-log/,
      open: () => openTabCard(app, 'Account', t('reviewer.audit.title')),
      content: app.getText(reviewer.user.displayName),
    },
  ]);
});
