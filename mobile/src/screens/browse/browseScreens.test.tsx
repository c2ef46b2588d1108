import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProviderSummary, buildUser } from '../../../test/builders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { navigationRef } from '../../navigation/navigationRef';
import { FavouritesScreen } from './FavouritesScreen';
import { HomeScreen } from './HomeScreen';
import { ProviderListScreen } from './ProviderListScreen';
import { ProviderProfileScreen } from './ProviderProfileScreen';

function buildProfile(overrides = {}) {
  const details = {
    bio: 'Pipes and taps',
    fields: ['plumbing'],
    cityId: 'nablus',
    areaIds: ['nablus-rafidia'],
    portfolio: [],
  };
  return { ...buildProviderSummary(), ...details, ...overrides };
}

function renderList(providers) {
  fakeApi.stubRoute('GET /providers', buildPage(providers));
  renderScreen(ProviderListScreen, { params: { field: 'plumbing' }, user: null });
}

function renderProfile(user = null) {
  fakeApi.stubRoute('GET /providers/provider-1/reviews', buildPage([]));
  renderScreen(ProviderProfileScreen, { params: { providerId: 'provider-1' }, user });
}

const getLastListQuery = () => fakeApi.getCalls('GET /providers').at(-1).query;

test('Home sends a guest who starts a request to Sign-in', async () => {
  renderScreen(HomeScreen, { user: null, otherRoutes: ['SignIn'] });

  fireEvent.press(await screen.findByRole('button', { name: 'New request' }));

  expect(navigationRef.getCurrentRoute().name).toBe('SignIn');
});

test('the list marks an unrated provider as new', async () => {
  renderList([buildProfile({ ratingAverage: null, ratingCount: 0 })]);

  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('the list sorts by jobs on the server', async () => {
  renderList([buildProfile()]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Most jobs' }));

  await waitFor(() =>
    expect(getLastListQuery()).toEqual({ field: 'plumbing', area: 'nablus-rafidia', sort: 'jobs' }),
  );
});

test('an empty area widens to the whole city', async () => {
  renderList([]);
  await screen.findByText('No providers in this area yet');

  fireEvent.press(screen.getByRole('button', { name: 'Show the whole city' }));

  await waitFor(() => expect(getLastListQuery()).toMatchObject({ city: 'nablus' }));
});

test('an unavailable provider takes no direct request', async () => {
  fakeApi.stubRoute('GET /providers/provider-1', buildProfile({ available: false }));

  renderProfile();

  expect(await screen.findByRole('button', { name: 'Request from this provider' })).toBeDisabled();
});

test('a blocked provider takes no direct request', async () => {
  fakeApi.stubRoute('GET /providers/provider-1', buildProfile());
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

test('a favourite who is no longer listed shows as unavailable', async () => {
  fakeApi.stubRoute('GET /favourites', buildPage([buildProfile({ isListed: false })]));

  renderScreen(FavouritesScreen);

  expect(await screen.findByText('Unavailable now')).toBeOnTheScreen();
});

test('a favourite is removed on the phone before the server answers', async () => {
  fakeApi.stubRoute('GET /favourites', buildPage([buildProfile({ isListed: true })]));
  renderScreen(FavouritesScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Remove from favourites' }));

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});
