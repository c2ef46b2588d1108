import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPublicProfile } from '../../../test/browseBuilders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import type { ProviderCard } from '../../api/schema';
import { ProviderListScreen } from './ProviderListScreen';

function renderList(providers: ProviderCard[]): void {
  fakeApi.stubRoute('GET /providers', buildPage(providers));
  renderScreen(ProviderListScreen, { params: { field: 'plumbing' }, user: null });
}

const getLastListQuery = () => fakeApi.getCalls('GET /providers').at(-1)?.query;

test('marks an unrated provider as new', async () => {
  renderList([buildPublicProfile({ ratingAverage: null, ratingCount: 0 })]);

  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('sorts by jobs on the server', async () => {
  renderList([buildPublicProfile()]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Most jobs' }));

  await waitFor(() =>
    expect(getLastListQuery()).toEqual({ field: 'plumbing', area: 'nablus-rafidia', sort: 'jobs' }),
  );
});

test('an empty area widens to the whole city', async () => {
  renderList([]);
  await screen.findByText('No providers in this area yet');

  await pressButton('Show the whole city');

  await waitFor(() => expect(getLastListQuery()).toMatchObject({ city: 'nablus' }));
});
