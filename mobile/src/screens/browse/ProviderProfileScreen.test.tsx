import { screen } from '@testing-library/react-native';

import { buildPublicProfile } from '../../../test/browseBuilders';
import { buildUser } from '../../../test/builders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import type { UserResponse } from '../../api/schema';
import { ProviderProfileScreen } from './ProviderProfileScreen';

function renderProfile(user: UserResponse | null = null): void {
  fakeApi.stubRoute('GET /providers/provider-1/reviews', buildPage([]));
  renderScreen(ProviderProfileScreen, { params: { providerId: 'provider-1' }, user });
}

test('an unavailable provider takes no direct request', async () => {
  fakeApi.stubRoute('GET /providers/provider-1', buildPublicProfile({ available: false }));

  renderProfile();

  expect(await screen.findByRole('button', { name: 'Request from this provider' })).toBeDisabled();
});

test('a blocked provider takes no direct request', async () => {
  fakeApi.stubRoute('GET /providers/provider-1', buildPublicProfile());
  fakeApi.stubRoute('GET /blocks', buildPage([{ id: 'provider-1' }]));
  renderProfile(buildUser());

  expect(await screen.findByText(/You blocked this provider/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request from this provider' })).toBeDisabled();
});

test('the profile of a provider who is no longer listed says so', async () => {
  fakeApi.stubError('GET /providers/provider-1', 404, 'not_found');

  renderProfile();

  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
});

describe('a portfolio of nine photos', () => {
  beforeEach(() => {
    const portfolio = Array.from({ length: 9 }, (_, index) => `/media/photo-${index}`);
    fakeApi.stubRoute('GET /providers/provider-1', buildPublicProfile({ portfolio }));
    renderProfile();
  });

  test('has six tiles', async () => {
    expect(await screen.findAllByRole('button', { name: /^Photo \d of 9/ })).toHaveLength(6);
  });

  test('has the remaining photos in the viewer', async () => {
    await pressButton(/^Photo 6 of 9/);

    await pressButton('Next photo');

    expect(screen.getByText('Photo 7 of 9')).toBeOnTheScreen();
  });
});
