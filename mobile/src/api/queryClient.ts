import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../services/toasts';
import { ApiError } from './errors';
import { queryKeys, REQUEST_LIST_KEYS } from './queryKeys';

export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 2;

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: { showsOwnError?: boolean };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_LIFETIME_MS,
      retry: (retryCount, error) =>
        retryCount < MAX_RETRY_COUNT && error instanceof ApiError && error.isTransient,
    },
    // A paused mutation would fire on reconnection, long after the tap.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, mutation) => {
      if (!mutation.meta?.showsOwnError) showErrorToast(error);
    },
  }),
});

export function invalidateRequestLists(): void {
  for (const queryKey of REQUEST_LIST_KEYS) void queryClient.invalidateQueries({ queryKey });
}

export function invalidateRequest(requestId: string): Promise<void> {
  invalidateRequestLists();
  return queryClient.invalidateQueries({ queryKey: queryKeys.request(requestId) });
}
