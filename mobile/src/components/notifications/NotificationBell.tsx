import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '../../hooks/notifications';
import { useCurrentUser } from '../../stores/session';
import { IconButton } from '../ui/IconButton';

/** Renders nothing for a guest. */
export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  if (!useCurrentUser()) return null;
  return (
    <IconButton
      icon={Bell}
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
