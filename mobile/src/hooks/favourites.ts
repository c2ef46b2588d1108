import { useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import { fetchAllPages } from '../api/pagination';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { ProviderCard } from '../api/schema';
import { enqueueFavourite } from '../services/queue';
import { showErrorToast } from '../services/toasts';
import { useQueueStore } from '../stores/queue';
import { useCurrentUser } from '../stores/session';

type Favourite = ProviderCard & { isListed: boolean };

async function fetchFavourites(): Promise<Favourite[]> {
  const favourites = await fetchAllPages((query) =>
    callApi((api) => api.GET('/favourites', { params: { query } })),
  );
  // Until the queue has sent a change, the phone's list is the newer one.
  const hasUnsentChange = useQueueStore.getState().items.some(({ kind }) => kind === 'favourite');
  return (hasUnsentChange && queryClient.getQueryData<Favourite[]>(queryKeys.favourites)) || favourites;
}

export function useFavourites() {
  return useQuery({
    queryKey: queryKeys.favourites,
    queryFn: fetchFavourites,
    enabled: useCurrentUser()?.role === 'customer',
  });
}

/** Takes effect on the phone at once, and reaches the server through the queue. */
export function setFavourite(provider: ProviderCard, isFavourite: boolean): void {
  queryClient.setQueryData<Favourite[]>(queryKeys.favourites, (favourites = []) => {
    const others = favourites.filter(({ id }) => id !== provider.id);
    return isFavourite ? [{ ...provider, isListed: true }, ...others] : others;
  });
  enqueueFavourite(provider.id, isFavourite).catch((error: unknown) => {
    showErrorToast(error);
    return queryClient.invalidateQueries({ queryKey: queryKeys.favourites });
  });
}
