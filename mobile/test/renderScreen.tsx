import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { UserResponse } from '../src/api/schema';
import { AppProviders } from '../src/AppProviders';
import { useSessionStore } from '../src/stores/session';
import { buildUser } from './builders';

interface RenderOptions {
  params?: object;
  /** Null renders the screen for a guest. */
  user?: UserResponse | null;
  /** Routes that the screen may open. Assert on `navigationRef.getCurrentRoute()`. */
  otherRoutes?: string[];
}

const Stack = createNativeStackNavigator();

export function signInAs(user: UserResponse): void {
  useSessionStore.setState({ token: `token-of-${user.id}`, user });
}

export function renderScreen(Component: ComponentType<never>, options: RenderOptions = {}) {
  const { params, user = buildUser(), otherRoutes = [] } = options;
  if (user) signInAs(user);
  return render(
    <AppProviders>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="UnderTest" component={Component as ComponentType} initialParams={params} />
        {otherRoutes.map((name) => (
          <Stack.Screen key={name} name={name}>
            {() => null}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </AppProviders>,
  );
}
