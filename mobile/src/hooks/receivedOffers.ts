import { useMutation, useQuery } from '@tanstack/react-query';

import { buildRequestParams, refreshAfterFailure, useRequestAction } from './requests';
import { callApi } from '../api/client';
import { invalidateRequest } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { ReceivedOffer } from '../api/schema';
import { playSuccessHaptic } from '../services/haptics';

const MAX_PAGE_SIZE = 50;

/** Reads every page, because a comparison over some of the offers would mislead. */
async function fetchAllOffers(requestId: string, cursor?: string): Promise<ReceivedOffer[]> {
  const params = { ...buildRequestParams(requestId), query: { cursor, limit: MAX_PAGE_SIZE } };
  const page = await callApi((api) => api.GET('/requests/{request_id}/offers', { params }));
  return page.nextCursor
    ? [...page.items, ...(await fetchAllOffers(requestId, page.nextCursor))]
    : page.items;
}

export function useReceivedOffers(requestId: string) {
  return useQuery({ queryKey: queryKeys.requestOffers(requestId), queryFn: () => fetchAllOffers(requestId) });
}

export function useAcceptOffer({ id, requestId }: ReceivedOffer) {
  return useRequestAction(
    requestId,
    () => callApi((api) => api.POST('/offers/{offer_id}/accept', { params: { path: { offer_id: id } } })),
    playSuccessHaptic,
  );
}

export function useDeclineOffer({ id, requestId }: ReceivedOffer) {
  return useMutation({
    mutationFn: () =>
      callApi((api) => api.POST('/offers/{offer_id}/decline', { params: { path: { offer_id: id } } })),
    onSuccess: () => invalidateRequest(requestId),
    onError: (error) => refreshAfterFailure(requestId, error),
  });
}
