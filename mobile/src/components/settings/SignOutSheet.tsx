import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useUnsentCount } from '../../services/queue';
import { signOut } from '../../services/session';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const signOutMutation = useMutation({ mutationFn: signOut });
  return (
    <ConfirmSheet
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t('settings.signOut.action')}
      isDestructive={unsentCount > 0}
      isSubmitting={signOutMutation.isPending}
      onConfirm={() => signOutMutation.mutate()}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          icon={CloudOff}
          tone="warning"
          title={t('settings.signOut.unsent', { count: unsentCount })}
          message={t('settings.signOut.unsentText')}
        />
      )}
    </ConfirmSheet>
  );
}
