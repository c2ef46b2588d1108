import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProviderUser, buildUser } from '../../../test/builders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { buildBidderRequest, buildInboxItem, buildProviderAccount } from '../../../test/providerBuilders';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import type { InboxItem, ProviderAccount, UserResponse } from '../../api/schema';
import { useSessionStore } from '../../stores/session';
import { InboxScreen } from './InboxScreen';

function renderInbox(
  items: InboxItem[],
  provider: Partial<ProviderAccount> = {},
  user: Partial<UserResponse> = {},
) {
  const account = buildProviderAccount(provider);
  fakeApi.stubRoute('GET /me/provider', account);
  fakeApi.stubRoute('GET /inbox', buildPage(items));
  renderScreen(InboxScreen, { user: buildProviderUser({ providerStatus: account.status, ...user }) });
}

describe('an approved provider', () => {
  test('sees an error, not the empty state, when the inbox fails to load', async () => {
    renderScreen(InboxScreen, { user: buildProviderUser() });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('No new requests right now')).toBeNull();
  });

  test('is told why no request arrives while they are unavailable', async () => {
    renderInbox([], { available: false });

    expect(await screen.findByText('You are marked as away')).toBeOnTheScreen();
  });

  test('stays available when the change fails', async () => {
    renderInbox([]);

    fireEvent.press(await screen.findByRole('switch'));

    await screen.findByText(/No connection/);
    await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  });

  test('cannot send a second offer while one is pending', async () => {
    renderInbox([buildInboxItem({ offerStatus: 'pending' })]);

    expect(await screen.findByText('Awaiting reply')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send an offer' })).toBeNull();
  });

  test('restores a hidden request with Undo', async () => {
    const item = buildInboxItem();
    fakeApi.stubRoute('PUT /inbox/hidden/request-1', () => fakeApi.stubRoute('GET /inbox', buildPage([])));
    fakeApi.stubRoute('DELETE /inbox/hidden/request-1', () =>
      fakeApi.stubRoute('GET /inbox', buildPage([item])),
    );
    renderInbox([item]);
    await pressButton('Hide');
    await screen.findByText('No new requests right now');

    fireEvent.press(screen.getByText('Tap to undo'));

    expect(await screen.findByText(item.description)).toBeOnTheScreen();
  });

  test('declines a direct request with a reason', async () => {
    const route = 'POST /requests/request-1/decline';
    fakeApi.stubRoute(route, buildBidderRequest({ allowedActions: [] }));
    renderInbox([buildInboxItem({ mode: 'direct' })]);

    await pressButton('Decline');
    fireEvent.press(await screen.findByRole('radio', { name: "I'm fully booked" }));
    await pressButton('Yes, decline');

    await waitFor(() =>
      expect(fakeApi.getCalls(route)).toMatchObject([{ body: { reason: "I'm fully booked" } }]),
    );
  });
});

describe('a provider who is not approved', () => {
  test('sees "Pending review" after applying', async () => {
    renderInbox([], { status: 'pending' });

    expect(await screen.findByText('Pending review')).toBeOnTheScreen();
  });

  test('sees the reason for a rejection', async () => {
    renderInbox([], { status: 'rejected', rejectReason: 'Blurred photo' });

    expect(await screen.findByText('Blurred photo')).toBeOnTheScreen();
  });

  test('sees the reason for a suspension', async () => {
    renderInbox([], { status: 'suspended' }, { isSuspended: true, suspensionReason: 'Repeated complaints' });

    expect(await screen.findByText('Repeated complaints')).toBeOnTheScreen();
  });

  test('can switch to a customer account', async () => {
    fakeApi.stubRoute('PATCH /me', buildUser({ id: 'provider-1' }));
    renderInbox([], {}, { providerStatus: null, canChangeRole: true });

    await pressButton('Need a repair? Switch to customer');
    await pressButton('Yes, switch');

    await waitFor(() => expect(useSessionStore.getState().user?.role).toBe('customer'));
  });
});
