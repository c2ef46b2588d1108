import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { callApi } from '../api/client';
import { invalidateRequest, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { ParticipantRequest } from '../api/schema';
import { explainMasking } from '../services/contactMasking';
import { showToast } from '../services/toasts';
import { refreshAfterFailure } from './requests';

/** Creates the request's review, or edits the one that it has. */
export function useSaveReview({ id: requestId, review }: ParticipantRequest) {
  return useMutation({
    mutationFn: (body: { stars: number; comment: string }) =>
      callApi((api) =>
        review
          ? api.PATCH('/reviews/{review_id}', { params: { path: { review_id: review.id } }, body })
          : api.POST('/reviews', { body: { ...body, requestId } }),
      ),
    onSuccess: async (savedReview, body) => {
      showToast('success', t('requests.rating.thanks'));
      explainMasking(body.comment, savedReview.comment);
      void queryClient.invalidateQueries({ queryKey: queryKeys.providers });
      await invalidateRequest(requestId);
    },
    onError: (error) => refreshAfterFailure(requestId, error),
  });
}
