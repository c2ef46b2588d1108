import { useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { callApi } from '../api/client';
import { fetchAllPages } from '../api/pagination';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { ReportInput } from '../api/schema';
import { showToast } from '../services/toasts';
import { useCurrentUser } from '../stores/session';
import { usePagedQuery } from './usePagedQuery';

function fetchBlockedUsers(query: { cursor?: string; limit?: number }) {
  return callApi((api) => api.GET('/blocks', { params: { query } }));
}

export function useBlockedUsers() {
  return usePagedQuery([...queryKeys.blocks, 'list'], (cursor) => fetchBlockedUsers({ cursor }));
}

/** Every caller shares one query. */
export function useIsBlocked(userId: string | undefined): boolean {
  const isSignedIn = useCurrentUser() !== null;
  const { data: blockedUserIds } = useQuery({
    queryKey: [...queryKeys.blocks, 'ids'],
    queryFn: async () => (await fetchAllPages(fetchBlockedUsers)).map((user) => user.id),
    enabled: isSignedIn && userId !== undefined,
  });
  return userId !== undefined && Boolean(blockedUserIds?.includes(userId));
}

export function useSetBlocked(userId: string) {
  const params = { path: { user_id: userId } };
  return useMutation({
    mutationFn: (isBlocked: boolean) =>
      callApi((api) =>
        isBlocked ? api.PUT('/blocks/{user_id}', { params }) : api.DELETE('/blocks/{user_id}', { params }),
      ),
    onSuccess: (_result, isBlocked) => {
      showToast('success', t(isBlocked ? 'moderation.block.done' : 'moderation.unblock.done'));
      // A block changes the offers, chats and inbox items of every request between the two users.
      void queryClient.invalidateQueries();
    },
  });
}

export function useCreateReport() {
  return useMutation({
    mutationFn: (body: ReportInput) => callApi((api) => api.POST('/reports', { body })),
    onSuccess: () =>
      showToast('success', t('moderation.report.done'), { detail: t('moderation.report.doneDetail') }),
  });
}
