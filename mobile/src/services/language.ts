import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import i18next, { t } from 'i18next';
import { I18nManager } from 'react-native';

import { callApi } from '../api/client';
import type { Locale } from '../api/schema';
import { usePreferencesStore } from '../stores/preferences';
import { useSessionStore } from '../stores/session';
import { showToast } from './toasts';

const RELOADED_FOR_KEY = 'mizan.reloaded-for-language';
const LOCALE_TIMEOUT_MS = 3000;

/**
 * A layout direction takes effect only after a reload. Resolves to false if the direction is still
 * wrong after one reload, so that a phone that ignores it does not reload forever.
 */
export async function applyLayoutDirection(language: Locale): Promise<boolean> {
  const isRtl = language === 'ar';
  if (I18nManager.isRTL === isRtl) {
    await AsyncStorage.removeItem(RELOADED_FOR_KEY);
    return true;
  }
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if ((await AsyncStorage.getItem(RELOADED_FOR_KEY)) === language) return false;
  await AsyncStorage.setItem(RELOADED_FOR_KEY, language);
  return reloadAppAsync('Layout direction changed').then(
    () => true,
    () => false,
  );
}

/** Stores the language of emails. `useUserSync` repeats this after a failure. */
export async function saveLocale(locale: Locale): Promise<void> {
  await callApi((api) => api.PATCH('/me', { body: { locale } }), LOCALE_TIMEOUT_MS).catch(() => undefined);
}

export async function changeLanguage(language: Locale): Promise<void> {
  // setState returns the storage write, which must finish before the reload.
  await usePreferencesStore.setState({ language });
  if (useSessionStore.getState().token) await saveLocale(language);
  await i18next.changeLanguage(language);
  if (!(await applyLayoutDirection(language))) showToast('info', t('common.reopenApp'));
}
