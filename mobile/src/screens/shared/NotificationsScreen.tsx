import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';

import { NotificationRow } from '../../components/notifications/NotificationRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useMarkAllRead, useNotifications, useUnreadNotificationCount } from '../../hooks/notifications';
import type { ScreenProps } from '../../navigation/routes';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllRead();
  const header = (
    <ScreenHeader
      title={t('notifications.title')}
      overline={unreadCount > 0 ? t('notifications.unreadCount', { count: unreadCount }) : undefined}
    >
      <IconButton
        icon={Settings}
        label={t('notifications.settings.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </ScreenHeader>
  );
  const footer = query.data && unreadCount > 0 && (
    <Button
      variant="secondary"
      label={t('notifications.markAllRead')}
      isLoading={markAllRead.isPending}
      onPress={markAllRead.mutate}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <PagedList
        query={query}
        hasGap={false}
        skeleton={<SkeletonRows />}
        errorTitle={t('common.loadErrors.notifications')}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyText')}
          />
        }
      />
    </Screen>
  );
}
