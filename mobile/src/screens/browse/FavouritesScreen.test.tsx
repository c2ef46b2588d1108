import { screen } from '@testing-library/react-native';

import { buildPublicProfile } from '../../../test/browseBuilders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import { FavouritesScreen } from './FavouritesScreen';

function renderFavourite({ isListed }: { isListed: boolean }): void {
  fakeApi.stubRoute('GET /favourites', buildPage([{ ...buildPublicProfile(), isListed }]));
  renderScreen(FavouritesScreen);
}

test('a favourite who is no longer listed shows as unavailable', async () => {
  renderFavourite({ isListed: false });

  expect(await screen.findByText('Unavailable now')).toBeOnTheScreen();
});

test('a favourite is removed on the phone before the server answers', async () => {
  renderFavourite({ isListed: true });

  await pressButton('Remove from favourites');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});
