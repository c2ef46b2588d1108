import { useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { callApi } from '../api/client';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { navigationRef } from '../navigation/navigationRef';
import { socketClient } from '../services/realtime';
import { clearSession } from '../services/session';
import { showToast } from '../services/toasts';

// Under the request lists, so that closing or cancelling a job refreshes it.
const BLOCKING_JOBS_KEY = [...queryKeys.requestLists, 'blocking-deletion'];

export function useBlockingJobs() {
  return useQuery({
    queryKey: BLOCKING_JOBS_KEY,
    queryFn: async () => (await callApi((api) => api.GET('/me/deletion'))).blockingJobs,
    staleTime: 0,
  });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: () => callApi((api) => api.DELETE('/me')),
    // Deletion closes the socket as unauthorised, which would be reported as an expired session.
    onMutate: () => socketClient.pause(),
    onSuccess: async () => {
      await clearSession();
      navigationRef.reset({ routes: [{ name: 'Tabs' }] });
      showToast('success', t('settings.deletion.done'));
    },
    onError: () => {
      socketClient.resume();
      void queryClient.invalidateQueries({ queryKey: BLOCKING_JOBS_KEY });
    },
  });
}
