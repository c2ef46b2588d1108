import { Image } from 'expo-image';

import { getAdapters } from '../adapters/registry';
import { callApi } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { UserResponse } from '../api/schema';
import { usePreferencesStore } from '../stores/preferences';
import { useSessionStore } from '../stores/session';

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

export function clearCachedAccountData(): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== queryKeys.cities[0] });
  void Image.clearMemoryCache();
  void Image.clearDiskCache();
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

/** Removes the account's data from this device. */
export async function clearSession(): Promise<void> {
  const adapters = getAdapters();
  useSessionStore.setState({ token: null, user: null, isExpired: false });
  clearCachedAccountData();
  await Promise.allSettled([
    adapters.tokenStorage.deleteToken(),
    adapters.files.deleteAllFiles(),
    adapters.signIn.signOut(),
  ]);
}

export async function signOut(): Promise<void> {
  // Offline, the device still forgets the token, which then expires on the server.
  await callApi((api) => api.POST('/auth/sign-out'), SIGN_OUT_TIMEOUT_MS).catch(() => undefined);
  await clearSession();
}
