import { t } from 'i18next';
import { useEffect } from 'react';

import { navigationRef } from '../navigation/navigationRef';
import { showToast } from '../services/toasts';
import { useSessionStore } from '../stores/session';

/** Returns to Sign-in after a 401. Unsent items stay, for when the same user signs in again. */
export function useSessionExpiry(): void {
  const isExpired = useSessionStore((state) => state.isExpired);
  useEffect(() => {
    if (!isExpired) return;
    navigationRef.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'SignIn' }] });
    showToast('info', t('errors.unauthorized'));
  }, [isExpired]);
}
