import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Stars } from './Stars';

interface ReviewCardProps {
  title: string;
  review: { stars: number; comment: string | null; reply: string | null; isHidden?: boolean };
  /** The last row, such as a date or a button. */
  children?: ReactNode;
}

export function ReviewCard({ title, review, children }: ReviewCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card testID="review">
      <Row justify="space-between">
        <Text weight="semibold">{title}</Text>
        <Stars count={review.stars} />
      </Row>
      {review.comment ? <Text variant="secondary">{review.comment}</Text> : null}
      {review.reply ? (
        <Column gap="none" style={[styles.reply, { borderStartColor: colors.borderStrong }]}>
          <Text variant="caption">{t('requests.rating.reply')}</Text>
          <Text variant="secondary">{review.reply}</Text>
        </Column>
      ) : null}
      {review.isHidden && <Hint text={t('requests.rating.hidden')} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  reply: { paddingStart: spacing.md, borderStartWidth: 2 },
});
