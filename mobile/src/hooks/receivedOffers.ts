import { useMutation, useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import { fetchAllPages } from '../api/pagination';
import { invalidateRequest } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { ReceivedOffer } from '../api/schema';
import { playSuccessHaptic } from '../services/haptics';
import { buildRequestParams, refreshAfterFailure, useRequestAction } from './requests';

/** Reads every page, because a comparison over some of the offers would mislead. */
export function useReceivedOffers(requestId: string, { enabled = true } = {}) {
  return useQuery({
    enabled,
    queryKey: queryKeys.requestOffers(requestId),
    queryFn: () =>
      fetchAllPages((query) =>
        callApi((api) =>
          api.GET('/requests/{request_id}/offers', { params: { ...buildRequestParams(requestId), query } }),
        ),
      ),
  });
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
