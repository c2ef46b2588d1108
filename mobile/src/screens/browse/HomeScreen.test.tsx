import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/screenActions';
import { navigationRef } from '../../navigation/navigationRef';
import { HomeScreen } from './HomeScreen';

beforeEach(() => {
  renderScreen(HomeScreen, { user: null, otherRoutes: ['SignIn'] });
});

test('sends a guest who starts a request to Sign-in', async () => {
  await pressButton('New request');

  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});

test('tells a guest what an account gives them', async () => {
  expect(await screen.findByText('Competing offers')).toBeOnTheScreen();
});
