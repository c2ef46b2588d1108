import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';
import { SettingsGroup } from './SettingsGroup';
import { SignOutSheet } from './SignOutSheet';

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
