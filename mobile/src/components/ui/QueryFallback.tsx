import type { ReactNode } from 'react';

import { ErrorState, type FailedQuery } from './ErrorState';
import { SkeletonCards } from './Skeleton';

interface QueryFallbackProps {
  query: FailedQuery;
  skeleton?: ReactNode;
  /** Names what failed to load. */
  errorTitle?: string;
  /** Replaces `query.refetch`. */
  onRetry?(): Promise<unknown>;
}

/** What to show while a query has no data: its skeleton, or its error with Retry. */
export function QueryFallback({
  query,
  skeleton = <SkeletonCards />,
  errorTitle,
  onRetry,
}: QueryFallbackProps) {
  return query.error || query.isPaused ? (
    <ErrorState query={query} title={errorTitle} onRetry={onRetry} />
  ) : (
    skeleton
  );
}
