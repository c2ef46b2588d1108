import { useMutation, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './usePagedQuery';
import { callApi } from '../api/client';
import { ApiError } from '../api/errors';
import { invalidateRequest, invalidateRequestLists, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { BidderRequest, ParticipantRequest, StatusGroup } from '../api/schema';
import { useCurrentUser } from '../stores/session';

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

export function useRequest(requestId: string) {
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
  return useMutation({
    mutationFn: send,
    onSuccess: (request) => {
      queryClient.setQueryData(queryKeys.requestDetail(requestId), request);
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
