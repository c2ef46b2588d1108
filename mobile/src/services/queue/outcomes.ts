import { t } from 'i18next';

import type { ApiError } from '../../api/errors';
import { getErrorMessage } from '../../i18n/errorMessages';
import { navigationRef } from '../../navigation/navigationRef';
import { showToast } from '../toasts';
import type { QueueItem } from './items';

export type Outcome = { status: 'sent'; data: unknown } | { status: 'queued' } | { error: ApiError };

/** Forms that wait for the first attempt of their item, by item id. They report the outcome themselves. */
export const outcomeListeners = new Map<string, (outcome: Outcome) => void>();

function showFailedItem({ kind, body }: QueueItem): void {
  const options = { pop: true };
  if (kind === 'request') navigationRef.navigate('Tabs', { screen: 'MyRequests' }, options);
  if (kind === 'offer') navigationRef.navigate('Tabs', { screen: 'MyOffers' }, options);
  if (kind === 'message')
    navigationRef.navigate('Chat', { requestId: body.requestId, providerId: body.providerId }, options);
}

export function reportDelivery(item: QueueItem, response: unknown): void {
  const listener = outcomeListeners.get(item.id);
  if (listener) return listener({ status: 'sent', data: response });
  if (item.kind === 'request' || item.kind === 'offer') showToast('success', t(`queue.sent.${item.kind}`));
}

export function reportRejection(item: QueueItem, error: ApiError): void {
  const listener = outcomeListeners.get(item.id);
  if (listener) return listener({ error });
  showToast('error', t(`queue.notSent.${item.kind}`), {
    detail: getErrorMessage(error),
    onPress: () => showFailedItem(item),
  });
}

export function reportDeferral(item: QueueItem): void {
  outcomeListeners.get(item.id)?.({ status: 'queued' });
}
