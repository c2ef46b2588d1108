import { useMutation } from '@tanstack/react-query';

import { callApi } from '../api/client';
import { invalidateRequestLists, queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { ParticipantRequest } from '../api/schema';
import { playSuccessHaptic } from '../services/haptics';
import { buildRequestParams, useRequestAction } from './requests';
import { useIdempotencyKey } from './useIdempotencyKey';

export function useConvertRequest(requestId: string) {
  return useRequestAction(requestId, () =>
    callApi((api) => api.POST('/requests/{request_id}/convert', { params: buildRequestParams(requestId) })),
  );
}

export function useApprovePrice(requestId: string, changeId: string) {
  const params = { path: { change_id: changeId } };
  return useRequestAction(
    requestId,
    () => callApi((api) => api.POST('/price-changes/{change_id}/approve', { params })),
    playSuccessHaptic,
  );
}

export function useRejectPrice(requestId: string, changeId: string) {
  const params = { path: { change_id: changeId } };
  return useRequestAction(requestId, () =>
    callApi((api) => api.POST('/price-changes/{change_id}/reject', { params })),
  );
}

export function useConfirmJob(requestId: string) {
  return useRequestAction(
    requestId,
    () =>
      callApi((api) => api.POST('/requests/{request_id}/confirm', { params: buildRequestParams(requestId) })),
    playSuccessHaptic,
  );
}

export function useReopenJob(requestId: string) {
  return useRequestAction(requestId, (reason: string) =>
    callApi((api) =>
      api.POST('/requests/{request_id}/reopen', { params: buildRequestParams(requestId), body: { reason } }),
    ),
  );
}

/** Sends a copy of an ended request to every matching provider. */
export function useRepostRequest({
  field,
  description,
  photos,
  addressText,
  lat,
  lng,
  areaId,
}: ParticipantRequest) {
  const getId = useIdempotencyKey();
  const values = { field, description, photos, addressText: addressText ?? '', lat, lng, areaId };
  return useMutation({
    mutationFn: () => callApi((api) => api.POST('/requests', { body: { ...values, id: getId(values) } })),
    onSuccess: (request) => {
      queryClient.setQueryData(queryKeys.requestDetail(request.id), request);
      invalidateRequestLists();
    },
  });
}
