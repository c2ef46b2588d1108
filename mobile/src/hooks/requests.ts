import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callApi } from '../api/client';
import { ApiError } from '../api/errors';
import { invalidateRequest, invalidateRequestLists, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { BidderRequest, ParticipantRequest, StatusGroup } from '../api/schema';
import { socketClient } from '../services/realtime';
import { scheduleRefresh } from '../services/realtime/queryRefresh';
import { useCurrentUser } from '../stores/session';
import { usePagedQuery } from './usePagedQuery';

export type RequestView = ParticipantRequest | BidderRequest;

export function buildRequestParams(requestId: string) {
  return { path: { request_id: requestId } };
}

/** A customer's requests, or a provider's jobs. */
export function useRequestList(statusGroup: StatusGroup) {
  return usePagedQuery(
    [...queryKeys.requestLists, statusGroup],
    (cursor) => callApi((api) => api.GET('/requests', { params: { query: { statusGroup, cursor } } })),
    { enabled: useCurrentUser() !== null },
  );
}

/** While it is mounted, the request's events keep this query, its offers and its chats current. */
export function useRequest(requestId: string) {
  useEffect(() => socketClient.subscribe(requestId), [requestId]);
  return useQuery({
    queryKey: queryKeys.requestDetail(requestId),
    queryFn: () =>
      callApi((api) => api.GET('/requests/{request_id}', { params: buildRequestParams(requestId) })),
  });
}

/** A rejection means that the screen was out of date, and a lost response that it may be now. */
export function refreshAfterFailure(requestId: string, error: unknown): void {
  if (error instanceof ApiError && error.status !== 422) void invalidateRequest(requestId);
}

/** An action whose response is the request's new state, which is shown without another round trip. */
export function useRequestAction<Variables = void>(
  requestId: string,
  send: (variables: Variables) => Promise<RequestView>,
  onSuccess?: (request: RequestView) => void,
) {
  const queryKey = queryKeys.requestDetail(requestId);
  return useMutation({
    // With this key, the refresh for an event that overtakes the response waits for the response.
    mutationKey: queryKey,
    mutationFn: send,
    onSuccess: (request) => {
      queryClient.setQueryData(queryKey, request);
      // An older response that is still in flight will overwrite it.
      if (queryClient.isFetching({ queryKey })) scheduleRefresh(queryKey);
      void queryClient.invalidateQueries({ queryKey: queryKeys.requestThreads(requestId) });
      invalidateRequestLists();
      onSuccess?.(request);
    },
    onError: (error) => refreshAfterFailure(requestId, error),
  });
}

export function useCancelRequest(requestId: string) {
  return useRequestAction(requestId, (reason: string) =>
    callApi((api) =>
      api.POST('/requests/{request_id}/cancel', { params: buildRequestParams(requestId), body: { reason } }),
    ),
  );
}
