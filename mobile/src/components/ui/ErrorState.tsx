import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export interface FailedQuery {
  error: unknown;
  /** True while the query waits for a connection. */
  isPaused: boolean;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

interface ErrorStateProps {
  query: FailedQuery;
  title?: string;
  onRetry?(): Promise<unknown>;
}

export function ErrorState({ query, title, onRetry = query.refetch }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={query.isPaused ? WifiOff : CloudAlert}
      tone="neutral"
      title={title ?? t('common.loadFailed')}
      message={query.isPaused ? t('errors.network_error') : getErrorMessage(query.error)}
    >
      <Button
        variant="secondary"
        label={t('common.retry')}
        isLoading={query.isFetching}
        onPress={() => void onRetry()}
      />
    </EmptyState>
  );
}
