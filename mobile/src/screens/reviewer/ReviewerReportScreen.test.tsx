import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildQueuedReport } from '../../../test/reviewerBuilders';
import { pressButton } from '../../../test/screenActions';
import { navigationRef } from '../../navigation/navigationRef';
import { ReviewerReportScreen } from './ReviewerReportScreen';

const REVIEWER = buildUser({ id: 'reviewer-1', role: 'reviewer' });

function renderReport(overrides = {}) {
  fakeApi.stubRoute('GET /reviewer/reports/report-1', buildQueuedReport(overrides));
  renderScreen(ReviewerReportScreen, {
    user: REVIEWER,
    params: { reportId: 'report-1' },
    otherRoutes: ['ReviewerProvider'],
  });
}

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
  fakeApi.stubRoute(
    'GET /reviewer/reports/report-1',
    buildQueuedReport({ status: 'dismissed', content: null }),
  );

  await pressButton('Dismiss');

  expect(await screen.findByText('This report is already resolved')).toBeOnTheScreen();
});

test("opens a reported provider's account", async () => {
  renderReport({
    reportedUser: { id: 'provider-1', displayName: 'Samer Odeh', role: 'provider', isSuspended: false },
  });

  await pressButton("Open the provider's account");

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'ReviewerProvider',
    params: { providerId: 'provider-1' },
  });
});
