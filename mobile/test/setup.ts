import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { FlatList, Platform } from 'react-native';

import { registerAdapters } from '../src/adapters/registry';
import { queryClient } from '../src/api/queryClient';
import { initializeI18n } from '../src/i18n';
import { clearApplicationDraft } from '../src/stores/applicationDraft';
import { useChatDraftStore } from '../src/stores/chatDrafts';
import { useDraftsStore } from '../src/stores/drafts';
import { usePreferencesStore } from '../src/stores/preferences';
import { useSessionStore } from '../src/stores/session';
import { createFakeAdapters } from './fakeAdapters';
import { fakeApi } from './fakeApi';

/* eslint-disable @typescript-eslint/no-require-imports -- a mock factory cannot use imports */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
/* eslint-enable @typescript-eslint/no-require-imports */

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

// A toast's animation frames would run outside act().
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
// A list renders its first rows at once, and the others on a timer that would fire outside act().
Object.assign(FlatList, { defaultProps: { updateCellsBatchingPeriod: 60_000 } });

// Retries and garbage collection would leave timers running after a test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  registerAdapters(createFakeAdapters());
  fakeApi.install();
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  useDraftsStore.setState(useDraftsStore.getInitialState());
  useChatDraftStore.setState(useChatDraftStore.getInitialState());
  clearApplicationDraft();
  usePreferencesStore.setState({
    language: 'en',
    theme: 'system',
    location: { cityId: 'nablus', areaId: 'nablus-rafidia' },
  });
  await AsyncStorage.clear();
  await initializeI18n('en');
});

afterEach(() => {
  cleanup();
  queryClient.clear();
});
