import { t } from 'i18next';
import { useEffect } from 'react';

import { restartSignIn } from '../navigation/signInFlow';
import { showToast } from '../services/toasts';
import { useSessionStore } from '../stores/session';

/** Returns to Sign-in after a 401. Unsent items stay, for when the same user signs in again. */
export function useSessionExpiry(): void {
  const isExpired = useSessionStore((state) => state.isExpired);
  useEffect(() => {
    if (!isExpired) return;
    restartSignIn();
    showToast('info', t('errors.unauthorized'));
  }, [isExpired]);
}
