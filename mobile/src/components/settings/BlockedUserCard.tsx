import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlockedUser } from '../../api/schema';
import { formatDate } from '../../format/time';
import { UnblockSheet } from '../moderation/UnblockSheet';
import { UserSummary } from '../moderation/UserSummary';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

export function BlockedUserCard({ user }: { user: BlockedUser }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <UserSummary
        name={user.displayName}
        detail={t('settings.blocked.since', { date: formatDate(user.createdAt) })}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('moderation.unblock.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <UnblockSheet
          target={{ userId: user.id, name: user.displayName }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
