import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootRoutes } from './routes';

/** For navigation that starts outside a screen, such as a tap on a toast. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
