import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { buildPublicProfile } from '../../test/browseBuilders';
import { buildPage, fakeApi } from '../../test/fakeApi';
import { renderScreen } from '../../test/renderScreen';
import { Text } from '../components/ui/Text';
import { getErrorMessage } from '../i18n/errorMessages';
import { setFavourite, useFavourites } from './favourites';

function FavouriteCount() {
  return <Text>{`count=${useFavourites().data?.length}`}</Text>;
}

describe('a favourite that the phone cannot store', () => {
  const storageError = new Error('database or disk is full');

  beforeEach(async () => {
    fakeApi.stubRoute('GET /favourites', buildPage([]));
    renderScreen(FavouriteCount);
    await screen.findByText('count=0');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(storageError);
    await act(async () => setFavourite(buildPublicProfile(), true));
  });

  test('is reported', async () => {
    expect(await screen.findByText(getErrorMessage(storageError))).toBeOnTheScreen();
  });

  test("is replaced by the server's list", () => {
    expect(fakeApi.getCalls('GET /favourites')).toHaveLength(2);
  });
});
