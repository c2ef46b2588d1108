import { useMutation, useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import type { UserResponse, UserUpdate } from '../api/schema';
import { explainMasking } from '../services/contactMasking';
import { saveLocale } from '../services/language';
import { storeUser } from '../services/session';
import { usePreferencesStore } from '../stores/preferences';
import { useSessionStore } from '../stores/session';

async function refreshUser(): Promise<UserResponse> {
  const user = await callApi((api) => api.GET('/me'));
  // The session can end while the call is in flight.
  if (useSessionStore.getState().user?.id !== user.id) return user;
  storeUser(user);
  const { language } = usePreferencesStore.getState();
  if (user.locale !== language) await saveLocale(language);
  return user;
}

/** Keeps the session store's user current. Invalidate `queryKeys.me` to refresh it. */
export function useUserSync(): void {
  const userId = useSessionStore((state) => state.user?.id);
  useQuery({ queryKey: [...queryKeys.me, userId], queryFn: refreshUser, enabled: userId !== undefined });
}

export function useUpdateUser({ showsOwnError = false } = {}) {
  return useMutation({
    mutationFn: (body: UserUpdate) => callApi((api) => api.PATCH('/me', { body })),
    onSuccess: (user, body) => {
      storeUser(user);
      if (body.displayName) explainMasking(body.displayName, user.displayName);
    },
    meta: { showsOwnError },
  });
}
