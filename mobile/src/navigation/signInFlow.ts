import { StackActions } from '@react-navigation/native';

import type { UserResponse } from '../api/schema';
import { getActiveUser, useSessionStore } from '../stores/session';
import { navigationRef } from './navigationRef';

let pendingAction: (() => void) | undefined;

/** Runs `action` now, or for a guest once they have signed in as a customer. */
export function requireAccount(action?: () => void): void {
  const { user } = useSessionStore.getState();
  if (getActiveUser(user)) {
    action?.();
    return;
  }
  pendingAction = action;
  navigationRef.navigate(user ? 'Onboarding' : 'SignIn');
}

/** Opens Sign-in above the tabs, and drops the action of an earlier, abandoned sign-in. */
export function restartSignIn(): void {
  pendingAction = undefined;
  navigationRef.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'SignIn' }] });
}

/** Leaves the Sign-in or Onboarding screen for the next step of `user`. */
export function continueSignIn(user: UserResponse): void {
  if (!getActiveUser(user)) {
    navigationRef.dispatch(StackActions.replace('Onboarding'));
    return;
  }
  const action = pendingAction;
  pendingAction = undefined;
  if (user.role === 'customer') {
    navigationRef.goBack();
    action?.();
  } else {
    navigationRef.reset({ routes: [{ name: 'Tabs' }] });
  }
}
