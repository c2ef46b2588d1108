import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProviderUser, buildUser } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import { enqueueFavourite } from '../../services/queue';
import { usePreferencesStore } from '../../stores/preferences';
import { AccountScreen } from './AccountScreen';

test('offers a guest sign-in and no account actions', async () => {
  renderScreen(AccountScreen, { user: null });

  await screen.findByText('Rafidia');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
});

test('offers deletion to a user who has not finished onboarding', async () => {
  renderScreen(AccountScreen, { user: buildUser({ isOnboarded: false, role: null }) });

  expect(await screen.findByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
});

test('shows a suspended customer the reason', async () => {
  renderScreen(AccountScreen, {
    user: buildUser({ isSuspended: true, suspensionReason: 'Fake requests' }),
  });

  expect(await screen.findByText(/Fake requests/)).toBeOnTheScreen();
});

test('leads a rejected applicant to the application', async () => {
  renderScreen(AccountScreen, { user: buildProviderUser({ providerStatus: 'rejected' }) });

  expect(await screen.findByRole('button', { name: /Edit and resubmit/ })).toBeOnTheScreen();
});

test('stores the selected theme', async () => {
  renderScreen(AccountScreen);

  await pressButton(/Theme/);
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(usePreferencesStore.getState().theme).toBe('dark');
});

test('warns about unsent items before sign-out', async () => {
  onlineManager.setOnline(false);
  renderScreen(AccountScreen);
  await act(() => enqueueFavourite('provider-1', true));

  await pressButton('Sign out');

  expect(await screen.findByText("1 item hasn't been sent")).toBeOnTheScreen();
});

test('offers an approved provider their service areas', async () => {
  renderScreen(AccountScreen, { user: buildProviderUser() });

  expect(await screen.findByRole('button', { name: /fields and areas/ })).toBeOnTheScreen();
});
