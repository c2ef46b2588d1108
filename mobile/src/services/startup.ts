import { loadAsync as loadFonts } from 'expo-font';

import { initializeI18n } from '../i18n';
import { useApplicationDraftStore } from '../stores/applicationDraft';
import { useChatDraftStore } from '../stores/chatDrafts';
import { useDraftsStore } from '../stores/drafts';
import { usePreferencesStore } from '../stores/preferences';
import { FONT_ASSETS } from '../theme/typography';
import { watchConnectivity } from './connectivity';
import { applyLayoutDirection } from './language';
import { restoreQueryCache } from './queryPersistence';
import { restoreSession } from './session';

export interface StartupResult {
  isDirectionCorrect: boolean;
}

/** Runs behind the splash screen. It uses no network. */
export async function startApp(): Promise<StartupResult> {
  watchConnectivity();
  await Promise.allSettled([
    usePreferencesStore.persist.rehydrate(),
    restoreSession().then(restoreQueryCache),
    useApplicationDraftStore.persist.rehydrate(),
    useDraftsStore.persist.rehydrate(),
    useChatDraftStore.persist.rehydrate(),
    loadFonts(FONT_ASSETS),
  ]);
  const { language } = usePreferencesStore.getState();
  await initializeI18n(language);
  return { isDirectionCorrect: await applyLayoutDirection(language).catch(() => false) };
}
