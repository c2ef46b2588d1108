import { act, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { UserResponse } from '../src/api/schema';
import { navigationRef } from '../src/navigation/navigationRef';
import { renderScreen } from './renderScreen';

/** Renders `Component` above the route Tabs, so that it can go back. */
export async function renderPushedScreen(
  Component: ComponentType<never>,
  { user, params }: { user: UserResponse; params?: object },
): Promise<void> {
  renderScreen(Component, { params, user, otherRoutes: ['Tabs'] });
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  act(() => navigationRef.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'UnderTest', params }] }));
}
