import { Image } from 'expo-image';

import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { useSessionStore } from '../stores/session';
import { persistQueryCache } from './queryPersistence';

function clearCachedAccountData(): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== queryKeys.cities[0] });
  void Image.clearMemoryCache();
  void Image.clearDiskCache();
}

/**
 * Stores the query cache for the current account, and empties it the moment that account's session ends,
 * by sign-out or by a 401. Returns a function that stops it.
 */
export function startAccountCache(): () => void {
  let stopPersistence = persistQueryCache();
  const unsubscribe = useSessionStore.subscribe(({ user }, { user: previousUser }) => {
    if (user?.id === previousUser?.id) return;
    stopPersistence();
    if (previousUser) clearCachedAccountData();
    stopPersistence = persistQueryCache();
  });
  return () => {
    unsubscribe();
    stopPersistence();
  };
}
