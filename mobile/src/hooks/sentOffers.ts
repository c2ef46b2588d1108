import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { callApi } from '../api/client';
import { invalidateRequest } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { OfferInput, OfferResponse } from '../api/schema';
import { explainMasking } from '../services/contactMasking';
import { enqueueOffer } from '../services/queue';
import { showToast } from '../services/toasts';
import { refreshAfterFailure } from './requests';
import { usePagedQuery } from './usePagedQuery';

export function useSentOffers() {
  return usePagedQuery(queryKeys.sentOffers, (cursor) =>
    callApi((api) => api.GET('/offers', { params: { query: { cursor } } })),
  );
}

export function useSendOffer() {
  return useMutation({
    mutationFn: (body: OfferInput) => enqueueOffer(body),
    onSuccess: (result, body) => {
      if (result.status === 'queued') return showToast('info', t('provider.offerForm.queued'));
      showToast('success', t('provider.offerForm.sent'));
      // The toast above has replaced the queue's explanation.
      explainMasking(body.note, result.data.note);
    },
  });
}

export function useWithdrawOffer({ id, requestId }: OfferResponse) {
  return useMutation({
    mutationFn: () =>
      callApi((api) => api.POST('/offers/{offer_id}/withdraw', { params: { path: { offer_id: id } } })),
    onSuccess: () => invalidateRequest(requestId),
    onError: (error) => refreshAfterFailure(requestId, error),
  });
}
