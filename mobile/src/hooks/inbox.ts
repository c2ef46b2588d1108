import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { callApi } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { showToast } from '../services/toasts';
import { buildRequestParams, refreshAfterFailure, useRequestAction } from './requests';
import { usePagedQuery } from './usePagedQuery';

export function useInbox() {
  return usePagedQuery(queryKeys.inbox, (cursor) =>
    callApi((api) => api.GET('/inbox', { params: { query: { cursor } } })),
  );
}

function invalidateInbox(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.inbox });
}

/** Removes a request from the inbox, and shows a toast that undoes the removal. */
export function useHideRequest(requestId: string) {
  const params = buildRequestParams(requestId);
  const unhideRequest = useMutation({
    mutationFn: () => callApi((api) => api.DELETE('/inbox/hidden/{request_id}', { params })),
    onSuccess: invalidateInbox,
  });
  return useMutation({
    mutationFn: () => callApi((api) => api.PUT('/inbox/hidden/{request_id}', { params })),
    onSuccess: () => {
      showToast('success', t('provider.inbox.hidden'), {
        detail: t('provider.inbox.undo'),
        onPress: () => unhideRequest.mutate(),
      });
      return invalidateInbox();
    },
    onError: (error) => refreshAfterFailure(requestId, error),
  });
}

export function useDeclineRequest(requestId: string) {
  return useRequestAction(requestId, (reason: string) =>
    callApi((api) =>
      api.POST('/requests/{request_id}/decline', { params: buildRequestParams(requestId), body: { reason } }),
    ),
  );
}
