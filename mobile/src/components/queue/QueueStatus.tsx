import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { QueueItem } from '../../services/queue';
import { getPartitionKey } from '../../services/queue/items';
import { useQueueStore } from '../../stores/queue';
import { Hint } from '../ui/Hint';

/** Says whether an item is being sent, is waiting or has failed, and why. */
export function QueueStatus({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isRetrying = useQueueStore(({ items }) =>
    items.some(
      (other) => other.retryCount > 0 && !other.errorCode && getPartitionKey(other) === getPartitionKey(item),
    ),
  );
  if (item.errorCode) {
    const cause = t(`errors.${item.errorCode}`, { defaultValue: t('errors.internal_error') });
    return <Hint tone="danger" text={t('queue.failed', { cause })} />;
  }
  if (isOnline && !isRetrying) return <Hint icon={Clock} text={t('queue.sending')} />;
  return <Hint icon={Clock} tone="warning" text={t('queue.waiting')} />;
}
