import { useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { callApi } from '../api/client';
import { ApiError } from '../api/errors';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { playSuccessHaptic } from '../services/haptics';
import { showErrorToast, showToast } from '../services/toasts';

export type ProviderDecision =
  { action: 'approve' | 'reinstate' } | { action: 'reject' | 'suspend'; reason: string };

export type ReportDecision = { action: 'dismiss' | 'hide' } | { action: 'suspend'; reason: string };

/** Whether another reviewer decided first. */
export function isAlreadyDecidedError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.code === 'application_already_decided' || error.code === 'report_already_resolved')
  );
}

function invalidateReviewerData(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.reviewer });
  void queryClient.invalidateQueries({ queryKey: queryKeys.providers });
}

/** The screen explains a second decision in place, so that error gets no toast. */
function useDecision<Decision, Result>(
  send: (decision: Decision) => Promise<Result>,
  onSuccess: (result: Result, decision: Decision) => void,
) {
  return useMutation({
    mutationFn: send,
    onSuccess,
    onError: (error) => {
      if (!isAlreadyDecidedError(error)) showErrorToast(error);
    },
    onSettled: invalidateReviewerData,
    meta: { showsOwnError: true },
  });
}

function buildAccountKey(providerId: string) {
  return [...queryKeys.reviewer, 'provider', providerId];
}

export function useProviderAccount(providerId: string) {
  const params = { path: { provider_id: providerId } };
  return useQuery({
    queryKey: buildAccountKey(providerId),
    queryFn: () => callApi((api) => api.GET('/reviewer/providers/{provider_id}', { params })),
    // An applicant can resubmit at any time, and a decision must concern the current application.
    staleTime: 0,
  });
}

export function useProviderDecision(providerId: string) {
  const params = { path: { provider_id: providerId } };
  return useDecision(
    (decision: ProviderDecision) =>
      callApi((api) =>
        'reason' in decision
          ? api.POST(`/reviewer/providers/{provider_id}/${decision.action}`, {
              params,
              body: { reason: decision.reason },
            })
          : api.POST(`/reviewer/providers/{provider_id}/${decision.action}`, { params }),
      ),
    (account, { action }) => {
      queryClient.setQueryData(buildAccountKey(providerId), account);
      if (action === 'approve') playSuccessHaptic();
      showToast('success', t(`reviewer.results.${action}`));
    },
  );
}

export function useReport(reportId: string) {
  const params = { path: { report_id: reportId } };
  return useQuery({
    queryKey: [...queryKeys.reviewer, 'report', reportId],
    queryFn: () => callApi((api) => api.GET('/reviewer/reports/{report_id}', { params })),
    // Another reviewer can decide the report at any time.
    staleTime: 0,
  });
}

export function useReportDecision(reportId: string) {
  const params = { path: { report_id: reportId } };
  return useDecision(
    (decision: ReportDecision) =>
      callApi((api) =>
        decision.action === 'suspend'
          ? api.POST('/reviewer/reports/{report_id}/suspend', { params, body: { reason: decision.reason } })
          : api.POST(`/reviewer/reports/{report_id}/${decision.action}`, { params }),
      ),
    (_report, { action }) => showToast('success', t(`reviewer.results.${action}`)),
  );
}

export function useReinstateCustomer(customerId: string) {
  const params = { path: { customer_id: customerId } };
  return useDecision<void, unknown>(
    () => callApi((api) => api.POST('/reviewer/customers/{customer_id}/reinstate', { params })),
    () => showToast('success', t('reviewer.results.reinstate')),
  );
}
