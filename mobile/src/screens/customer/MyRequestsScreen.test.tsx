import { fireEvent, screen } from '@testing-library/react-native';

import { buildRequestSummary } from '../../../test/builders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { MyRequestsScreen } from './MyRequestsScreen';

test('shows skeletons while the list loads', async () => {
  fakeApi.stubRoute('GET /requests', buildPage([]));

  renderScreen(MyRequestsScreen);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await screen.findByText(/No requests yet/);
});

test('invites a customer without requests to create one', async () => {
  fakeApi.stubRoute('GET /requests', buildPage([]));

  renderScreen(MyRequestsScreen);

  expect(await screen.findByText('No requests yet — create your first')).toBeOnTheScreen();
});

test('loads the list on Retry after a failure', async () => {
  fakeApi.stubError('GET /requests', 503, 'service_unavailable');
  renderScreen(MyRequestsScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  fakeApi.stubRoute('GET /requests', buildPage([buildRequestSummary({ offerCount: 3 })]));
  fireEvent.press(retryButton);

  expect(await screen.findByText('3 offers')).toBeOnTheScreen();
});

test.each([
  [null, 'Active (1)'],
  ['next-page', 'Active'],
])('with nextCursor=%s the active filter reads "%s"', async (nextCursor, expectedLabel) => {
  fakeApi.stubRoute('GET /requests', buildPage([buildRequestSummary()], nextCursor));
  renderScreen(MyRequestsScreen);

  await screen.findByText('Water is leaking under the sink');

  expect(screen.getByRole('radio', { name: expectedLabel })).toBeOnTheScreen();
});

test('offers sign-in to a guest', async () => {
  renderScreen(MyRequestsScreen, { user: null });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
