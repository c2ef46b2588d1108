import { getAdapters } from '../adapters/registry';
import { callApi } from '../api/client';
import type { UserResponse } from '../api/schema';
import { clearApplicationDraft, useApplicationDraftStore } from '../stores/applicationDraft';
import { deleteChatDrafts } from '../stores/chatDrafts';
import { setDraft } from '../stores/drafts';
import { usePreferencesStore } from '../stores/preferences';
import { useSessionStore } from '../stores/session';
import { deleteQueuedItems } from './queue/activeQueue';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** Stores the server's copy of the user. Their area replaces the one chosen on this device. */
export function storeUser(user: UserResponse): void {
  useSessionStore.setState({ user });
  if (user.cityId && user.areaId) {
    usePreferencesStore.setState({ location: { cityId: user.cityId, areaId: user.areaId } });
  }
}

export async function restoreSession(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  const token = await getAdapters()
    .tokenStorage.getToken()
    .catch(() => null);
  // iOS keeps the keychain after an uninstall, so a token without its user is not a session.
  const isComplete = token !== null && useSessionStore.getState().user !== null;
  useSessionStore.setState(isComplete ? { token } : { token: null, user: null });
}

/** Resolves to null if the user closes the account picker. */
export async function signIn(): Promise<UserResponse | null> {
  const adapters = getAdapters();
  const idToken = await adapters.signIn.requestIdToken();
  if (idToken === null) return null;
  const { token, user } = await callApi((api) => api.POST('/auth/google', { body: { idToken } }));
  await adapters.tokenStorage.setToken(token);
  useSessionStore.setState({ token, isExpired: false });
  storeUser(user);
  return user;
}

/** Another account's session may only have expired, so its drafts, queue and photos stay. */
async function deleteUserData(userId: string): Promise<void> {
  setDraft(userId, undefined);
  deleteChatDrafts(userId);
  if (useApplicationDraftStore.getState().draft?.userId === userId) clearApplicationDraft();
  await Promise.all([deleteQueuedItems(userId), getAdapters().files.deleteUserFiles(userId)]);
}

/** Removes the account's data from this device. */
export async function clearSession(): Promise<void> {
  const adapters = getAdapters();
  const { user } = useSessionStore.getState();
  useSessionStore.setState({ token: null, user: null, isExpired: false });
  await Promise.allSettled([
    user && deleteUserData(user.id),
    adapters.tokenStorage.deleteToken(),
    adapters.signIn.signOut(),
  ]);
}

export async function signOut(): Promise<void> {
  // Offline, the device still forgets the token, which then expires on the server.
  const revocation = callApi((api) => api.POST('/auth/sign-out'), SIGN_OUT_TIMEOUT_MS);
  // The session ends first, because the revocation closes the socket with 4401, as an expiry does.
  await Promise.allSettled([revocation, clearSession()]);
}
