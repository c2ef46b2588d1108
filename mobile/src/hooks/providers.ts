import { useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import type { operations } from '../api/schema';
import { usePagedQuery } from './usePagedQuery';

type ProviderFilter = NonNullable<operations['list_providers']['parameters']['query']>;

export function useProviders(filter: ProviderFilter, options?: { enabled: boolean }) {
  return usePagedQuery(
    [...queryKeys.providers, 'list', filter],
    (cursor) => callApi((api) => api.GET('/providers', { params: { query: { ...filter, cursor } } })),
    options,
  );
}

export function useProviderProfile(providerId: string) {
  return useQuery({
    queryKey: [...queryKeys.providers, providerId, 'profile'],
    queryFn: () =>
      callApi((api) =>
        api.GET('/providers/{provider_id}', { params: { path: { provider_id: providerId } } }),
      ),
  });
}

export function useProviderReviews(providerId: string) {
  return usePagedQuery([...queryKeys.providers, providerId, 'reviews'], (cursor) =>
    callApi((api) =>
      api.GET('/providers/{provider_id}/reviews', {
        params: { path: { provider_id: providerId }, query: { cursor } },
      }),
    ),
  );
}
