import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import type { QueuedReport, ReportSubject } from '../../api/schema';
import { formatName } from '../../format/names';
import { joinWithDots } from '../../format/text';
import { formatTimeAgo } from '../../format/time';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

const SUBJECT_ICONS: Record<ReportSubject, LucideIcon> = {
  profile: UserRound,
  review: Star,
  request: ClipboardList,
  message: MessageCircle,
};

export function ReportCard({ report }: { report: QueuedReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoCount = report.content?.photos.length ?? 0;
  return (
    <Card testID="report" onPress={() => navigation.navigate('ReviewerReport', { reportId: report.id })}>
      <Row wraps justify="space-between">
        <Row>
          <Icon icon={SUBJECT_ICONS[report.subjectType]} size={18} />
          <Text variant="cardTitle">{t(`reviewer.reports.subjects.${report.subjectType}`)}</Text>
        </Row>
        <Tag tone="warning" label={t(`moderation.reasons.${report.reason}`)} />
      </Row>
      {report.content?.text ? (
        <Text variant="secondary" numberOfLines={2}>
          {report.content.text}
        </Text>
      ) : null}
      <Text variant="caption">
        {joinWithDots(
          formatName(report.reportedUser.displayName),
          photoCount > 0 && t('common.photoCount', { count: photoCount }),
          formatTimeAgo(report.createdAt),
        )}
      </Text>
    </Card>
  );
}
