import { useMutation, useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { ProviderAccount } from '../api/schema';
import { useCurrentUser } from '../stores/session';

/** The signed-in provider's profile. It stays disabled until they have applied. */
export function useOwnProvider() {
  return useQuery({
    queryKey: queryKeys.ownProvider,
    queryFn: () => callApi((api) => api.GET('/me/provider')),
    enabled: Boolean(useCurrentUser()?.providerStatus),
  });
}

export function useProviderOverview() {
  return useQuery({
    queryKey: queryKeys.providerOverview,
    queryFn: () => callApi((api) => api.GET('/me/provider/overview')),
  });
}

export function invalidateProviderAccount(): Promise<unknown> {
  return Promise.all(
    [queryKeys.me, queryKeys.ownProvider].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

/** Stores a write's response and refreshes the queries that depend on the profile. */
export function storeOwnProvider(provider: ProviderAccount): Promise<void> {
  queryClient.setQueryData(queryKeys.ownProvider, provider);
  void queryClient.invalidateQueries({ queryKey: queryKeys.inbox });
  void queryClient.invalidateQueries({ queryKey: queryKeys.providers });
  return queryClient.invalidateQueries({ queryKey: queryKeys.me });
}

/** While a change is in flight, `isAvailable` is the requested value. */
export function useAvailability(provider: ProviderAccount) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (available: boolean) => callApi((api) => api.PATCH('/me/provider', { body: { available } })),
    onSuccess: storeOwnProvider,
    // Mutations in one scope run in order, so the last toggle wins.
    scope: { id: 'availability' },
  });
  return {
    isAvailable: isPending ? variables : provider.available,
    setAvailable: (available: boolean) => mutate(available),
    isPending,
  };
}
