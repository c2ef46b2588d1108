import { screen } from '@testing-library/react-native';

import { REQUEST_BASE } from '../../../test/builders';
import { fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import { useSessionStore } from '../../stores/session';
import { DeleteAccountScreen } from './DeleteAccountScreen';

beforeEach(() => fakeApi.stubRoute('GET /me/deletion', { blockingJobs: [] }));

test('ends the session', async () => {
  fakeApi.stubRoute('DELETE /me', {});
  renderScreen(DeleteAccountScreen, { otherRoutes: ['Tabs'] });

  await pressButton('Delete account');
  await pressButton('Delete account');

  await screen.findByText('Your account was deleted');
  expect(useSessionStore.getState().token).toBeNull();
});

test('lists a job that was accepted while the screen was open', async () => {
  renderScreen(DeleteAccountScreen);
  await pressButton('Delete account');
  fakeApi.stubError('DELETE /me', 409, 'active_jobs_exist');
  fakeApi.stubRoute('GET /me/deletion', { blockingJobs: [{ ...REQUEST_BASE, status: 'accepted' }] });

  await pressButton('Delete account');

  expect(await screen.findByText(REQUEST_BASE.description)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});
