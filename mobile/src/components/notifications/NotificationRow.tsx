import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NotificationCategory, NotificationResponse } from '../../api/schema';
import { formatTimeAgo } from '../../format/time';
import { openNotification } from '../../services/notifications/navigation';
import { getNotificationDetail, getNotificationTitle } from '../../services/notifications/text';
import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { IconTile } from '../ui/IconTile';
import { PressableScale } from '../ui/PressableScale';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export const NOTIFICATION_ICONS: Record<NotificationCategory, LucideIcon> = {
  requests: Inbox,
  offers: Tag,
  jobs: Wrench,
  messages: MessageCircle,
  reminders: AlarmClock,
};

export function NotificationRow({ notification }: { notification: NotificationResponse }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { category, createdAt, readAt } = notification;
  const detail = getNotificationDetail(notification);
  return (
    <PressableScale
      onPress={() => openNotification(notification)}
      style={[styles.row, { borderBottomColor: colors.border }]}
    >
      <IconTile
        icon={category ? NOTIFICATION_ICONS[category] : ShieldCheck}
        size={40}
        tone={readAt ? 'neutral' : 'accent'}
      />
      <Column gap="none" grows>
        <Text weight={readAt ? 'regular' : 'semibold'} style={styles.title}>
          {getNotificationTitle(notification)}
        </Text>
        <Row wraps gap="xs" align="baseline" justify="space-between">
          {detail ? (
            <Text variant="secondary" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
          <Text variant="caption">{formatTimeAgo(createdAt)}</Text>
        </Row>
      </Column>
      {!readAt && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          style={[styles.dot, { backgroundColor: colors.accent }]}
        />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md, borderBottomWidth: 1 },
  title: { paddingEnd: spacing.lg },
  dot: { width: 8, height: 8, position: 'absolute', top: spacing.page, end: 0, borderRadius: radius.pill },
});
