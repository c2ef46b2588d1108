import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FlagOff from 'lucide-react-native/icons/flag-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';

import type { AuditAction, AuditEntryResponse } from '../../api/schema';
import { formatName } from '../../format/names';
import { isolateText, joinWithDots } from '../../format/text';
import { formatDateTime } from '../../format/time';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Quote } from '../ui/Quote';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const ACTION_ICONS: Record<AuditAction, LucideIcon> = {
  approve_provider: BadgeCheck,
  reject_provider: CircleX,
  suspend_user: Ban,
  reinstate_user: UserRoundCheck,
  dismiss_report: FlagOff,
  hide_content: EyeOff,
  grant_reviewer: ShieldCheck,
  revoke_reviewer: ShieldOff,
};

export function AuditEntryCard({ entry }: { entry: AuditEntryResponse }) {
  const { t } = useTranslation();
  const actorName = entry.reviewerId ? formatName(entry.reviewerName) : t('reviewer.audit.operator');
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile
          icon={ACTION_ICONS[entry.action]}
          tone={entry.action === 'suspend_user' ? 'danger' : 'neutral'}
        />
        <Column gap="none" grows>
          <Text weight="semibold">
            {t(`reviewer.audit.actions.${entry.action}`, { name: isolateText(formatName(entry.targetName)) })}
          </Text>
          <Quote text={entry.reason} />
          <Text variant="caption">{joinWithDots(actorName, formatDateTime(entry.createdAt))}</Text>
        </Column>
      </Row>
    </Card>
  );
}
