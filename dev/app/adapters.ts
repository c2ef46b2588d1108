import { DeviceDateTimePicker } from '@mizan/mobile/src/adapters/DeviceDateTimePicker';
import { deviceFiles } from '@mizan/mobile/src/adapters/deviceFiles';
import { secureTokenStorage } from '@mizan/mobile/src/adapters/secureTokenStorage';
import type { Adapters } from '@mizan/mobile/src/adapters/types';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserFiles } from './browser/browserFiles';
import { browserTokenStorage } from './browser/browserTokenStorage';
import { FakePinMap } from './FakePinMap';
import { fakePushGateway } from './fakePushGateway';
import { fakeSignIn } from './fakeSignIn';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8000';

export const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle. */
function getApiUrl(): string {
  const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${API_PORT}`;
}

const platformAdapters = isBrowser
  ? { tokenStorage: browserTokenStorage, files: browserFiles, DateTimePicker: BrowserDateTimePicker }
  : { tokenStorage: secureTokenStorage, files: deviceFiles, DateTimePicker: DeviceDateTimePicker };

export const devAdapters: Adapters = {
  ...platformAdapters,
  apiUrl: getApiUrl(),
  signIn: fakeSignIn,
  PinMap: FakePinMap,
  pushGateway: fakePushGateway,
};
