import { useFocusEffect } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';

import { callApi } from '../api/client';
import type { Page } from '../api/pagination';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { ProviderStatus } from '../api/schema';
import { usePagedQuery } from './usePagedQuery';

function refetchStaleLists(): void {
  void queryClient.refetchQueries(
    { queryKey: queryKeys.reviewer, type: 'active', stale: true },
    { cancelRefetch: false },
  );
}

/** Reviewers get no live events, so their lists refresh whenever a screen that shows one gains focus. */
function useReviewerList<Item>(key: QueryKey, fetchPage: (cursor?: string) => Promise<Page<Item>>) {
  useFocusEffect(refetchStaleLists);
  return usePagedQuery([...queryKeys.reviewer, ...key], fetchPage);
}

export function useProviderAccounts(filter: { status?: ProviderStatus; q?: string }) {
  return useReviewerList(['providers', filter], (cursor) =>
    callApi((api) => api.GET('/reviewer/providers', { params: { query: { ...filter, cursor } } })),
  );
}

export function useOpenReports() {
  return useReviewerList(['reports'], (cursor) =>
    callApi((api) => api.GET('/reviewer/reports', { params: { query: { cursor } } })),
  );
}

export function useSuspendedCustomers() {
  return useReviewerList(['suspended-customers'], (cursor) =>
    callApi((api) => api.GET('/reviewer/suspended-customers', { params: { query: { cursor } } })),
  );
}

export function useAuditLog() {
  return useReviewerList(['audit-log'], (cursor) =>
    callApi((api) => api.GET('/reviewer/audit-log', { params: { query: { cursor } } })),
  );
}
