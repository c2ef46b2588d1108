import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { ApiError } from '../api/errors';
import { CACHE_LIFETIME_MS, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { useSessionStore } from '../stores/session';

export const CACHE_STORAGE_KEY = 'mizan.query-cache';
/** Android cannot read a value over about 2 MB. */
export const MAX_CACHE_BYTES = 950_000;
/** Increase it when the shape of a cached response changes. */
const FORMAT_VERSION = 1;
const UNPERSISTED_KEYS: unknown[] = [queryKeys.health[0], queryKeys.me[0], queryKeys.reviewer[0]];

type StoredQuery = PersistedClient['clientState']['queries'][number];

const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()),
  queryHash: z.string(),
  state: z.object({ dataUpdatedAt: z.number() }),
});

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Data outlives a failed refresh, unless the server has rejected it. */
function shouldPersistQuery({ queryKey, state }: Query): boolean {
  if (useSessionStore.getState().user?.role === 'reviewer') return queryKey[0] === queryKeys.cities[0];
  const isRejected = state.error instanceof ApiError && !state.error.isTransient;
  return state.data !== undefined && !isRejected && !UNPERSISTED_KEYS.includes(queryKey[0]);
}

/** Keeps the first page only, as a successful query that refetches when it is next shown. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const state: StoredQuery['state'] = {
    ...query.state,
    data: isInfiniteData(data)
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : data,
    status: 'success',
    fetchStatus: 'idle',
    fetchMeta: null,
    error: null,
    fetchFailureReason: null,
    // The cities rarely change and are the largest response, so their own stale time applies.
    isInvalidated: query.queryKey[0] !== queryKeys.cities[0],
  };
  return { ...query, state };
}

/** Drops the least recently updated queries that do not fit. */
function serializeCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  let byteCount = 0;
  const queries = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      byteCount += encoder.encode(JSON.stringify(query)).length;
      return byteCount <= MAX_CACHE_BYTES;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Throws for corrupt data, which the persister then deletes. */
function deserializeCache(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  const queries = client.clientState.queries.filter(
    (query) => storedQuerySchema.parse(query).state.dataUpdatedAt > Date.now() - CACHE_LIFETIME_MS,
  );
  return { ...client, clientState: { queries, mutations: [] } };
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: CACHE_STORAGE_KEY,
  serialize: serializeCache,
  deserialize: deserializeCache,
});

/** A stored cache whose buster names another account is deleted instead of restored. */
function buildOptions() {
  const buster = `${FORMAT_VERSION}:${useSessionStore.getState().user?.id ?? 'guest'}`;
  return { queryClient, persister, buster, dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery } };
}

/** Call it after the session is restored. Rejects if the stored cache is corrupt. */
export function restoreQueryCache(): Promise<void> {
  return persistQueryClientRestore({ ...buildOptions(), maxAge: CACHE_LIFETIME_MS });
}

/** Stores the cache for the current account, now and after each change. Returns a function that stops it. */
export function persistQueryCache(): () => void {
  const options = buildOptions();
  void persistQueryClientSave(options);
  return persistQueryClientSubscribe(options);
}

/** For recovery from a crash that cached data may have caused. */
export async function discardQueryCache(): Promise<void> {
  queryClient.clear();
  // Replaces the content of a throttled write that is still pending.
  void persistQueryClientSave(buildOptions());
  await persister.removeClient();
}
