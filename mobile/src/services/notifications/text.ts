import { t } from 'i18next';

import type { NotificationResponse } from '../../api/schema';
import { joinWithDots } from '../../format/text';

export function getNotificationTitle({ type }: NotificationResponse): string {
  // A newer server can send a type that this version does not know.
  return t(`notifications.types.${type}`, { defaultValue: t('notifications.unknownType') });
}

/** Empty for a notification about the account. */
export function getNotificationDetail({ actorName, field }: NotificationResponse): string {
  return joinWithDots(actorName, field && t(`common.fields.${field}`));
}
