import { screen } from '@testing-library/react-native';

import { CREATED_AT } from '../../../test/builders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import { BlockedUsersScreen } from './BlockedUsersScreen';

test('an unblocked user leaves the blocked users', async () => {
  fakeApi.stubRoute('GET /blocks', buildPage([{ id: 'p1', displayName: 'Samer', createdAt: CREATED_AT }]));
  fakeApi.stubRoute('DELETE /blocks/p1', () => fakeApi.stubRoute('GET /blocks', buildPage([])));
  renderScreen(BlockedUsersScreen);

  await pressButton('Unblock');
  await pressButton('Unblock');

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});
