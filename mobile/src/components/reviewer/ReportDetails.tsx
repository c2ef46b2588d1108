import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import type { QueuedReport, ReportedContent } from '../../api/schema';
import { UserSummary } from '../moderation/UserSummary';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Stars } from '../reviews/Stars';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Hint } from '../ui/Hint';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

function ReportedItem({ content }: { content: ReportedContent | null }) {
  const { t } = useTranslation();
  if (!content || !(content.text || content.stars || content.photos.length > 0)) {
    return <Text variant="secondary">{t('reviewer.report.noContent')}</Text>;
  }
  return (
    <>
      {content.stars ? (
        <Row>
          <Stars count={content.stars} />
        </Row>
      ) : null}
      {content.text ? <Text>{content.text}</Text> : null}
      {content.reply ? (
        <Column gap="none">
          <Text variant="caption">{t('requests.rating.reply')}</Text>
          <Text variant="secondary">{content.reply}</Text>
        </Column>
      ) : null}
      <PhotoGrid paths={content.photos} />
    </>
  );
}

export function ReportDetails({ report }: { report: QueuedReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, displayName, role, isSuspended } = report.reportedUser;
  return (
    <>
      <Notice
        icon={Flag}
        tone="warning"
        title={t(`moderation.reasons.${report.reason}`)}
        message={report.note || t('reviewer.report.noNote')}
      />
      <SectionHeader title={t('reviewer.report.content')} />
      <Card>
        <UserSummary name={displayName} detail={t(`settings.roles.${role ?? 'customer'}`)}>
          {isSuspended && <Tag tone="danger" label={t('reviewer.status.suspended')} />}
        </UserSummary>
        <Divider />
        <ReportedItem content={report.content} />
      </Card>
      {role === 'provider' && displayName !== null && (
        <Button
          isCompact
          variant="secondary"
          label={t('reviewer.report.openProvider')}
          onPress={() => navigation.navigate('ReviewerProvider', { providerId: userId })}
        />
      )}
      <Hint icon={Lock} text={t('reviewer.report.privacyHint')} />
    </>
  );
}
