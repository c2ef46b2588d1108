import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createFakeAdapters } from '../test/fakeAdapters';
import { fakeApi } from '../test/fakeApi';
import { App } from './App';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    expoConfig: {
      version: '1.9.0',
      ios: { appStoreUrl: 'https://store.test/ios' },
      android: { playStoreUrl: 'https://store.test/android' },
    },
  },
}));

// React and the cache persister log the failures that these tests cause.
beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

function launchApp() {
  render(<App adapters={createFakeAdapters()} />);
}

test.each(['{"state":', '{"state":{"user":7,"language":"xx","location":1},"version":1}'])(
  'starts when every persisted value is %s',
  async (value) => {
    const names = ['preferences', 'session', 'query-cache', 'drafts', 'chat-drafts', 'application-draft'];
    await AsyncStorage.multiSet(names.map((name) => [`mizan.${name}`, value]));

    launchApp();

    expect(await screen.findByText('What needs fixing?')).toBeOnTheScreen();
  },
);

test('a session that expired before a restart returns to Sign-in', async () => {
  await AsyncStorage.setItem(
    'mizan.session',
    JSON.stringify({ state: { user: null, isExpired: true }, version: 1 }),
  );

  launchApp();

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

test("a tab's accessibility label is only its translated title", async () => {
  launchApp();

  expect(await screen.findByLabelText('My requests')).toBeOnTheScreen();
});

test('an app below the minimum version asks for an update', async () => {
  fakeApi.stubRoute('GET /health', { status: 'ok', minimumAppVersion: '1.10.0' });

  launchApp();

  expect(await screen.findByText('Update Mizan to continue')).toBeOnTheScreen();
});

test("the update screen opens the platform's store", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fakeApi.stubRoute('GET /health', { status: 'ok', minimumAppVersion: '1.10.0' });
  launchApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Open the store' }));

  expect(openUrl).toHaveBeenCalledWith(`https://store.test/${Platform.OS}`);
});

test('a render error shows the recovery screen', async () => {
  fakeApi.stubRoute('GET /cities', { items: [null] });

  launchApp();

  expect(await screen.findByRole('button', { name: 'Restart' })).toBeOnTheScreen();
});
