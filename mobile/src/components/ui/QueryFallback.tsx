import type { ReactNode } from 'react';

import { ErrorState, type FailedQuery } from './ErrorState';
import { SkeletonCards } from './Skeleton';

interface QueryFallbackProps {
  query: FailedQuery;
  skeleton?: ReactNode;
  /** Names what failed to load. */
  errorTitle?: string;
}

/** What to show while a query has no data: its skeleton, or its error with Retry. */
export function QueryFallback({ query, skeleton = <SkeletonCards />, errorTitle }: QueryFallbackProps) {
  return query.error || query.isPaused ? <ErrorState query={query} title={errorTitle} /> : skeleton;
}
