import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { callApi } from '../api/client';
import { invalidateRequest, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type {
  DelayInput,
  ParticipantRequest,
  PriceChangeInput,
  ReviewResponse,
  StageInput,
} from '../api/schema';
import { explainMasking } from '../services/contactMasking';
import { playSuccessHaptic } from '../services/haptics';
import { buildRequestParams, refreshAfterFailure, useRequestAction } from './requests';
import { useIdempotencyKey } from './useIdempotencyKey';

export function useAdvanceStage(requestId: string) {
  const params = buildRequestParams(requestId);
  return useRequestAction(
    requestId,
    (body: StageInput) => callApi((api) => api.POST('/requests/{request_id}/stage', { params, body })),
    playSuccessHaptic,
  );
}

export function useAnnounceDelay(requestId: string) {
  const getId = useIdempotencyKey();
  const params = buildRequestParams(requestId);
  // Read once: every attempt counts from the same time, so an edit replaces one whose response was lost.
  const [previousArrivalAt] = useState(
    () => queryClient.getQueryData<ParticipantRequest>(queryKeys.requestDetail(requestId))?.expectedArrivalAt,
  );
  return useRequestAction(requestId, (delay: Omit<DelayInput, 'id' | 'previousArrivalAt'>) =>
    callApi((api) =>
      api.POST('/requests/{request_id}/delay', {
        params,
        body: { ...delay, previousArrivalAt, id: getId(delay) },
      }),
    ),
  );
}

export function useProposePrice(requestId: string) {
  const getId = useIdempotencyKey();
  const params = buildRequestParams(requestId);
  return useRequestAction(requestId, (change: Omit<PriceChangeInput, 'id'>) =>
    callApi((api) =>
      api.POST('/requests/{request_id}/price-changes', { params, body: { ...change, id: getId(change) } }),
    ),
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
