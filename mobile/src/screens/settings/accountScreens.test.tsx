import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProviderUser, buildUser, CREATED_AT, REQUEST_BASE } from '../../../test/builders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import { enqueueFavourite } from '../../services/queue';
import { usePreferencesStore } from '../../stores/preferences';
import { useSessionStore } from '../../stores/session';
import { AccountScreen } from './AccountScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditAccountScreen } from './EditAccountScreen';

describe('the account tab', () => {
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
});

describe('editing the account', () => {
  test("locks an approved provider's name", async () => {
    renderScreen(EditAccountScreen, { user: buildProviderUser() });

    expect(await screen.findByLabelText('Name')).toHaveProp('readOnly', true);
  });

  test('warns an applicant that a change of role deletes the application', async () => {
    renderScreen(EditAccountScreen, {
      user: buildProviderUser({ providerStatus: 'pending', canChangeRole: true }),
    });

    fireEvent.press(await screen.findByRole('radio', { name: /I need a repair/ }));

    expect(screen.getByText(/deletes your application/)).toBeOnTheScreen();
  });

  test("saves a reviewer's name without a phone", async () => {
    renderScreen(EditAccountScreen, { user: buildUser({ role: 'reviewer', phone: null }) });
    fireEvent.changeText(screen.getByLabelText('Name'), 'Nour');

    await pressButton('Save');

    expect(fakeApi.getCalls('PATCH /me').map(({ body }) => body)).toEqual([{ displayName: 'Nour' }]);
  });

  test('shows a rejected phone number beside its field', async () => {
    fakeApi.stubError('PATCH /me', 422, 'validation_failed', { phone: 'invalid' });
    renderScreen(EditAccountScreen);

    fireEvent.changeText(screen.getByLabelText('Mobile number'), '0502345678');
    await pressButton('Save');

    expect(await screen.findByText(/starts with 059 or 056/)).toBeOnTheScreen();
  });
});

test('an unblocked user leaves the blocked users', async () => {
  fakeApi.stubRoute('GET /blocks', buildPage([{ id: 'p1', displayName: 'Samer', createdAt: CREATED_AT }]));
  fakeApi.stubRoute('DELETE /blocks/p1', () => fakeApi.stubRoute('GET /blocks', buildPage([])));
  renderScreen(BlockedUsersScreen);

  await pressButton('Unblock');
  await pressButton('Unblock');

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

describe('deleting the account', () => {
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
});
