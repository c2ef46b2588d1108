import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { usePreferencesStore } from '../stores/preferences';
import { applyLayoutDirection } from './language';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn(async () => undefined) }));

beforeEach(() => {
  jest.mocked(reloadAppAsync).mockClear();
  jest.spyOn(I18nManager, 'forceRTL');
  I18nManager.isRTL = false;
});

test('a fresh install is in Arabic', () => {
  expect(usePreferencesStore.getInitialState().language).toBe('ar');
});

test('Arabic on a left-to-right phone forces RTL and reloads', async () => {
  await applyLayoutDirection('ar');

  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a matching direction needs no reload', async () => {
  await applyLayoutDirection('en');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a reload that did not change the direction is reported and not repeated', async () => {
  await applyLayoutDirection('ar');

  expect(await applyLayoutDirection('ar')).toBe(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
