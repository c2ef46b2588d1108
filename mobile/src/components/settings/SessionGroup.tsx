import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentCount } from '../../services/queue';
import { signOut } from '../../services/session';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SettingsGroup } from './SettingsGroup';

function SignOutSheet({ onClose }: { onClose(): void }) {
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

export function SessionGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <SettingsGroup title={t('settings.sessionGroup')}>
      <ListRow
        icon={LogOut}
        title={t('settings.signOut.action')}
        trailing={null}
        onPress={() => setIsSheetOpen(true)}
      />
      <ListRow
        icon={Trash}
        title={t('settings.deletion.action')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </SettingsGroup>
  );
}
