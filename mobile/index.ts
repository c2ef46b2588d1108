import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DeviceDateTimePicker } from './src/adapters/DeviceDateTimePicker';
import { deviceFiles } from './src/adapters/deviceFiles';
import { createGoogleSignIn } from './src/adapters/googleSignIn';
import { createMapboxPinMap } from './src/adapters/mapboxPinMap';
import { secureTokenStorage } from './src/adapters/secureTokenStorage';
import type { Adapters } from './src/adapters/types';
import { App } from './src/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

const adapters: Adapters = {
  apiUrl: apiUrl.replace(/\/$/, ''),
  signIn: createGoogleSignIn({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
  tokenStorage: secureTokenStorage,
  files: deviceFiles,
  DateTimePicker: DeviceDateTimePicker,
  PinMap: createMapboxPinMap({
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    googleMapsAndroidKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  }),
};

registerRootComponent(() => createElement(App, { adapters }));
