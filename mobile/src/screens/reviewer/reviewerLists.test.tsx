import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser, CREATED_AT } from '../../../test/builders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildApplication } from '../../../test/reviewerBuilders';
import { pressButton } from '../../../test/screenActions';
import { ApplicationsScreen } from './ApplicationsScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { ReviewerProvidersScreen } from './ReviewerProvidersScreen';
import { SuspendedCustomersScreen } from './SuspendedCustomersScreen';

const REVIEWER = buildUser({ id: 'reviewer-1', role: 'reviewer' });

test('explains an empty application queue', async () => {
  fakeApi.stubRoute('GET /reviewer/providers', buildPage([]));

  renderScreen(ApplicationsScreen, { user: REVIEWER });

  expect(await screen.findByText('No applications waiting')).toBeOnTheScreen();
});

test('searches providers by name and status', async () => {
  fakeApi.stubRoute('GET /reviewer/providers', ({ query }) =>
    buildPage(query.q === 'Samer' && query.status === 'suspended' ? [buildApplication()] : []),
  );
  renderScreen(ReviewerProvidersScreen, { user: REVIEWER });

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
  renderScreen(SuspendedCustomersScreen, { user: REVIEWER });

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

  renderScreen(AuditLogScreen, { user: REVIEWER });

  expect(await screen.findByText(/Operator/)).toBeOnTheScreen();
});
