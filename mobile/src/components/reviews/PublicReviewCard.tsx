import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PublicReview } from '../../api/schema';
import { formatName } from '../../format/names';
import { joinWithDots } from '../../format/text';
import { formatDate } from '../../format/time';
import { spacing, TOUCH_TARGET } from '../../theme/layout';
import { useModerationMenu } from '../moderation/useModerationMenu';
import { OverflowMenu } from '../ui/OverflowMenu';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ReviewCard } from './ReviewCard';

export function PublicReviewCard({ review }: { review: PublicReview }) {
  const { t } = useTranslation();
  const { menuItems, sheet } = useModerationMenu({ report: { subjectType: 'review', subjectId: review.id } });
  return (
    <ReviewCard title={formatName(review.customerFirstName)} review={review}>
      <Row justify="space-between" style={styles.footer}>
        <Text variant="caption">
          {joinWithDots(t(`common.fields.${review.field}`), formatDate(review.createdAt))}
        </Text>
        <OverflowMenu variant="plain" items={menuItems} />
      </Row>
      {sheet}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  // The menu's touch target overlaps the card's padding.
  footer: { minHeight: TOUCH_TARGET, marginVertical: -spacing.md, marginEnd: -spacing.md },
});
