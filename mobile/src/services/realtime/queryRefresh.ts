import { hashKey, type QueryKey } from '@tanstack/react-query';

import { queryClient } from '../../api/queryClient';

const COALESCE_WINDOW_MS = 250;

const scheduledKeyHashes = new Set<string>();

/** Includes a mutation with this key, whose response will be written to the query. */
function isInFlight(queryKey: QueryKey): boolean {
  return queryClient.isFetching({ queryKey }) + queryClient.isMutating({ mutationKey: queryKey }) > 0;
}

export function waitUntilIdle(queryKey: QueryKey): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfIdle = () => {
      if (isInFlight(queryKey)) return;
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      resolve();
    };
    const unsubscribeFunctions = [
      queryClient.getQueryCache().subscribe(resolveIfIdle),
      queryClient.getMutationCache().subscribe(resolveIfIdle),
    ];
    resolveIfIdle();
  });
}

/**
 * Refetches once for a burst of calls. A response in flight may predate the change, so the refetch follows
 * it; cancelling it instead could keep a slow link from ever finishing one.
 */
export function scheduleRefresh(queryKey: QueryKey): void {
  const keyHash = hashKey(queryKey);
  if (scheduledKeyHashes.has(keyHash) || !queryClient.getQueryCache().find({ queryKey, exact: false }))
    return;
  scheduledKeyHashes.add(keyHash);
  setTimeout(async () => {
    await waitUntilIdle(queryKey);
    scheduledKeyHashes.delete(keyHash);
    await queryClient.invalidateQueries({ queryKey });
  }, COALESCE_WINDOW_MS);
}

/** Changes cached data without a refetch, and without making the rest of it count as fresh. */
export function patchQueryData<Data>(queryKey: QueryKey, update: (data: Data) => Data): void {
  const applyUpdate = () => {
    const state = queryClient.getQueryState<Data>(queryKey);
    if (state?.data === undefined) return;
    queryClient.setQueryData(queryKey, update(state.data), { updatedAt: state.dataUpdatedAt });
    if (state.isInvalidated) void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  };
  applyUpdate();
  if (!isInFlight(queryKey)) return;
  // The response in flight overwrites the change, and may or may not contain it.
  void waitUntilIdle(queryKey).then(applyUpdate);
  scheduleRefresh(queryKey);
}
