import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/errors';
import { OpenInboxButton } from '../inbox/OpenInboxButton';
import { RequestSkeleton } from '../requests/RequestSkeleton';
import { EmptyState } from '../ui/EmptyState';
import type { FailedQuery } from '../ui/ErrorState';
import { QueryFallbackScreen } from '../ui/QueryFallbackScreen';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** A provider without an offer gets 404 for a request that has ended, so a 404 is not shown as a failure. */
export function RequestFallbackScreen({
  query,
  skeleton = <RequestSkeleton />,
}: {
  query: FailedQuery;
  skeleton?: ReactNode;
}) {
  const { t } = useTranslation();
  const title = t('requests.content.title');
  if (!isNotFoundError(query.error)) {
    return (
      <QueryFallbackScreen
        title={title}
        query={query}
        skeleton={skeleton}
        errorTitle={t('common.loadErrors.request')}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        icon={CircleOff}
        tone="neutral"
        title={t('provider.request.ended.unavailable.title')}
        message={t('provider.request.ended.unavailable.text')}
      >
        <OpenInboxButton />
      </EmptyState>
    </Screen>
  );
}
