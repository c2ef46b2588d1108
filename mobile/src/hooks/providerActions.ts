import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { buildRequestParams, refreshAfterFailure, useRequestAction } from './requests';
import { callApi } from '../api/client';
import { invalidateRequest, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { DelayInput, PriceChangeInput, ReviewResponse, StageInput } from '../api/schema';
import { explainMasking } from '../services/contactMasking';
import { playSuccessHaptic } from '../services/haptics';

export function useAdvanceStage(requestId: string) {
  const params = buildRequestParams(requestId);
  return useRequestAction(
    requestId,
    (body: StageInput) => callApi((api) => api.POST('/requests/{request_id}/stage', { params, body })),
    playSuccessHaptic,
  );
}

/** Every attempt of one mounted caller has the same id, so a retry does not add the delay twice. */
export function useAnnounceDelay(requestId: string) {
  const [id] = useState(randomUUID);
  const params = buildRequestParams(requestId);
  return useRequestAction(requestId, (delay: Omit<DelayInput, 'id'>) =>
    callApi((api) => api.POST('/requests/{request_id}/delay', { params, body: { ...delay, id } })),
  );
}

/** Every attempt of one mounted caller has the same id, so a retry does not create a second proposal. */
export function useProposePrice(requestId: string) {
  const [id] = useState(randomUUID);
  const params = buildRequestParams(requestId);
  return useRequestAction(requestId, (change: Omit<PriceChangeInput, 'id'>) =>
    callApi((api) => api.POST('/requests/{request_id}/price-changes', { params, body: { ...change, id } })),
  );
}

export function useReplyToReview({ id, requestId }: ReviewResponse) {
  const params = { path: { review_id: id } };
  return useMutation({
    mutationFn: (reply: string) =>
      callApi((api) => api.PUT('/reviews/{review_id}/reply', { params, body: { reply } })),
    onSuccess: (review, reply) => {
      explainMasking(reply, review.reply);
      void queryClient.invalidateQueries({ queryKey: queryKeys.providers });
      return invalidateRequest(requestId);
    },
    onError: (error) => refreshAfterFailure(requestId, error),
  });
}
