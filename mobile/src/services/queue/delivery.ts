import { callApi } from '../../api/client';
import { invalidateRequest, invalidateRequestLists, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { MessageResponse, OfferResponse } from '../../api/schema';
import type { RequestView } from '../../hooks/requests';
import { explainMasking } from '../contactMasking';
import { socketClient } from '../realtime';
import { addMessageToCache } from '../realtime/cacheUpdates';
import type { QueueItem, QueueItemOf } from './items';

function getPhotoPaths(item: QueueItem): string[] {
  return item.photos.flatMap((photo) => photo.path ?? []);
}

async function sendRequest(item: QueueItemOf<'request'>): Promise<RequestView> {
  const body = { ...item.body, id: item.id, photos: getPhotoPaths(item) };
  return callApi((api) => api.POST('/requests', { body }));
}

function sendMessage(item: QueueItemOf<'message'>): Promise<MessageResponse> {
  const { requestId, providerId, text } = item.body;
  const body = { id: item.id, providerId, text, photo: getPhotoPaths(item)[0] };
  // A retry uses POST, because a proxy can accept the socket and then drop its frames.
  if (socketClient.isOpen && item.retryCount === 0) return socketClient.sendMessage({ ...body, requestId });
  const params = { path: { request_id: requestId } };
  return callApi((api) => api.POST('/requests/{request_id}/messages', { params, body }));
}

function sendFavourite({ body }: QueueItemOf<'favourite'>): Promise<unknown> {
  const options = { params: { path: { provider_id: body.providerId } } };
  return callApi((api) =>
    body.isFavourite
      ? api.PUT('/favourites/{provider_id}', options)
      : api.DELETE('/favourites/{provider_id}', options),
  );
}

export function sendItem(item: QueueItem): Promise<unknown> {
  switch (item.kind) {
    case 'request':
      return sendRequest(item);
    case 'offer':
      return callApi((api) => api.POST('/offers', { body: { ...item.body, id: item.id } }));
    case 'message':
      return sendMessage(item);
    case 'favourite':
      return sendFavourite(item);
  }
}

/** Shows the stored row in place of the queued item. `response` is what `sendItem` resolved to. */
export function applyResponse(item: QueueItem, response: unknown): void {
  switch (item.kind) {
    case 'request':
      queryClient.setQueryData(queryKeys.requestDetail(item.id), response);
      invalidateRequestLists();
      return explainMasking(item.body.description, (response as RequestView).description);
    case 'offer':
      void invalidateRequest(item.body.requestId);
      return explainMasking(item.body.note, (response as OfferResponse).note);
    case 'message':
      addMessageToCache(response as MessageResponse);
      return explainMasking(item.body.text, (response as MessageResponse).text);
    case 'favourite':
      return void queryClient.invalidateQueries({ queryKey: queryKeys.favourites });
  }
}

/** A rejection means that what the user saw when they sent the item is out of date. */
export function refreshAfterRejection(item: QueueItem): void {
  if (item.kind === 'favourite') void queryClient.invalidateQueries({ queryKey: queryKeys.favourites });
  else if (item.kind !== 'request') void invalidateRequest(item.body.requestId);
}
