import { act } from '@testing-library/react-native';

import { buildProviderUser, buildUser } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { navigationRef } from './navigationRef';
import { continueSignIn, requireAccount, restartSignIn } from './signInFlow';

const action = jest.fn();

beforeEach(() => {
  action.mockClear();
  renderScreen(() => null, { user: null, otherRoutes: ['Tabs', 'SignIn', 'Onboarding'] });
  act(() => requireAccount(action));
});

test("a guest's action runs once they sign in as a customer", () => {
  act(() => continueSignIn(buildUser()));

  expect(action).toHaveBeenCalledTimes(1);
});

test('a new user goes to Onboarding before the action runs', () => {
  act(() => continueSignIn(buildUser({ isOnboarded: false })));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Onboarding');
  expect(action).not.toHaveBeenCalled();
});

test('a provider goes to the tabs without the action', () => {
  act(() => continueSignIn(buildProviderUser()));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Tabs');
  expect(action).not.toHaveBeenCalled();
});

test('a sign-in after a 401 does not run an abandoned action', () => {
  act(restartSignIn);

  act(() => continueSignIn(buildUser()));

  expect(action).not.toHaveBeenCalled();
});
