import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser, CREATED_AT } from '../../../test/builders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildApplication, buildQueuedReport } from '../../../test/reviewerBuilders';
import { pressButton } from '../../../test/screenActions';
import { ApplicationsScreen } from './ApplicationsScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { ReviewerProviderScreen } from './ReviewerProviderScreen';
import { ReviewerProvidersScreen } from './ReviewerProvidersScreen';
import { ReviewerReportScreen } from './ReviewerReportScreen';
import { SuspendedCustomersScreen } from './SuspendedCustomersScreen';

const user = buildUser({ id: 'reviewer-1', role: 'reviewer' });
const PROVIDER_PATH = '/reviewer/providers/provider-1';

function renderProvider(overrides = {}) {
  fakeApi.stubRoute(`GET ${PROVIDER_PATH}`, buildApplication(overrides));
  renderScreen(ReviewerProviderScreen, { user, params: { providerId: 'provider-1' } });
}

function renderReport(overrides = {}) {
  fakeApi.stubRoute('GET /reviewer/reports', buildPage([buildQueuedReport(overrides)]));
  renderScreen(ReviewerReportScreen, { user, params: { reportId: 'report-1' } });
}

describe('lists', () => {
  test('explains an empty application queue', async () => {
    fakeApi.stubRoute('GET /reviewer/providers', buildPage([]));

    renderScreen(ApplicationsScreen, { user });

    expect(await screen.findByText('No applications waiting')).toBeOnTheScreen();
  });

  test('searches providers by name and status', async () => {
    fakeApi.stubRoute('GET /reviewer/providers', ({ query }) =>
      buildPage(query.q === 'Samer' && query.status === 'suspended' ? [buildApplication()] : []),
    );
    renderScreen(ReviewerProvidersScreen, { user });

    fireEvent.changeText(screen.getByLabelText('Search by name'), ' Samer ');
    fireEvent.press(screen.getByRole('radio', { name: 'Suspended' }));

    expect(await screen.findByText('Samer Odeh')).toBeOnTheScreen();
  });

  test('removes a reinstated customer from the suspended customers', async () => {
    const customer = { id: 'c1', displayName: 'Layla', suspensionReason: 'Abuse', suspendedAt: CREATED_AT };
    fakeApi.stubRoute('GET /reviewer/suspended-customers', buildPage([customer]));
    fakeApi.stubRoute('POST /reviewer/customers/c1/reinstate', () =>
      fakeApi.stubRoute('GET /reviewer/suspended-customers', buildPage([])),
    );
    renderScreen(SuspendedCustomersScreen, { user });

    await pressButton('Reinstate');
    await pressButton('Reinstate');

    expect(await screen.findByText('No suspended customers')).toBeOnTheScreen();
  });

  test('attributes an audit entry without a reviewer to the operator', async () => {
    const entry = {
      id: 'a1',
      action: 'grant_reviewer',
      reviewerId: null,
      targetName: 'Nour',
      createdAt: CREATED_AT,
    };
    fakeApi.stubRoute('GET /reviewer/audit-log', buildPage([entry]));

    renderScreen(AuditLogScreen, { user });

    expect(await screen.findByText(/Operator/)).toBeOnTheScreen();
  });
});

describe('a provider', () => {
  test('requires a reason for a rejection', async () => {
    renderProvider();

    await pressButton('Reject');
    await pressButton('Reject');

    expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  });

  test('explains a second decision in place, with the current status', async () => {
    renderProvider();
    await screen.findByText('Pending');
    fakeApi.stubError(`POST ${PROVIDER_PATH}/approve`, 409, 'application_already_decided');
    fakeApi.stubRoute(
      `GET ${PROVIDER_PATH}`,
      buildApplication({ status: 'rejected', rejectReason: 'Blurred' }),
    );

    await pressButton('Approve');

    expect(await screen.findByText('Blurred')).toBeOnTheScreen();
    expect(screen.getByText('This application was already decided')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  test('offers reinstatement after a suspension', async () => {
    renderProvider({ status: 'approved' });
    await pressButton('Suspend');
    const suspendedAccount = buildApplication({ status: 'suspended' });
    fakeApi.stubRoute(`POST ${PROVIDER_PATH}/suspend`, suspendedAccount);
    fakeApi.stubRoute(`GET ${PROVIDER_PATH}`, suspendedAccount);

    fireEvent.changeText(screen.getByLabelText('Reason'), 'Fake ID');
    await pressButton('Suspend');

    expect(await screen.findByRole('button', { name: 'Reinstate' })).toBeOnTheScreen();
    expect(fakeApi.getCalls(`POST ${PROVIDER_PATH}/suspend`)[0]?.body).toEqual({ reason: 'Fake ID' });
  });
});

describe('a report', () => {
  test('offers no hiding without content', async () => {
    renderReport({ subjectType: 'profile', content: null });

    await screen.findByRole('button', { name: 'Dismiss' });

    expect(screen.queryByRole('button', { name: 'Hide content' })).toBeNull();
  });

  test('warns that a suspension also hides the reported review', async () => {
    renderReport();

    await pressButton('Suspend user');

    expect(screen.getByText('The reported content is hidden too.')).toBeOnTheScreen();
  });

  test('offers no suspension of a suspended user', async () => {
    renderReport({ reportedUser: { ...buildQueuedReport().reportedUser, isSuspended: true } });

    await screen.findByRole('button', { name: 'Dismiss' });

    expect(screen.queryByRole('button', { name: 'Suspend user' })).toBeNull();
  });

  test('explains that another reviewer resolved it first', async () => {
    renderReport();
    await pressButton('Dismiss');
    fakeApi.stubError('POST /reviewer/reports/report-1/dismiss', 409, 'report_already_resolved');
    fakeApi.stubRoute('GET /reviewer/reports', buildPage([]));

    await pressButton('Dismiss');

    expect(await screen.findByText('This report is already resolved')).toBeOnTheScreen();
  });
});
