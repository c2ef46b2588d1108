import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildApplication } from '../../../test/reviewerBuilders';
import { pressButton } from '../../../test/screenActions';
import { ReviewerProviderScreen } from './ReviewerProviderScreen';

const REVIEWER = buildUser({ id: 'reviewer-1', role: 'reviewer' });
const PROVIDER_PATH = '/reviewer/providers/provider-1';

function renderProvider(overrides = {}) {
  fakeApi.stubRoute(`GET ${PROVIDER_PATH}`, buildApplication(overrides));
  renderScreen(ReviewerProviderScreen, { user: REVIEWER, params: { providerId: 'provider-1' } });
}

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
});

test('suspends a pending applicant with a reason', async () => {
  const route = `POST ${PROVIDER_PATH}/suspend`;
  fakeApi.stubRoute(route, buildApplication({ status: 'suspended' }));
  renderProvider();
  await pressButton('More options');
  await pressButton('Suspend');

  fireEvent.changeText(screen.getByLabelText('Reason'), 'Fake ID');
  await pressButton('Suspend');

  await screen.findByText('Account suspended');
  expect(fakeApi.getCalls(route)).toMatchObject([{ body: { reason: 'Fake ID' } }]);
});
