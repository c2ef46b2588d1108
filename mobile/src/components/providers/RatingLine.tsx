import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import type { ProviderSummary } from '../../api/schema';
import { joinWithDots } from '../../format/text';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

interface RatingLineProps {
  provider: Pick<ProviderSummary, 'ratingAverage' | 'ratingCount' | 'jobsDone'>;
  showsJobCount?: boolean;
}

export function RatingLine({
  provider: { ratingAverage, ratingCount, jobsDone },
  showsJobCount,
}: RatingLineProps) {
  const { t } = useTranslation();
  if (ratingAverage === null) {
    return (
      <Row>
        <Tag tone="accent" label={t('common.rating.new')} />
      </Row>
    );
  }
  const counts = joinWithDots(
    t('common.rating.count', { count: ratingCount }),
    showsJobCount && t('common.rating.jobCount', { count: jobsDone }),
  );
  return (
    <Row gap="xs">
      <Icon icon={Star} size={13} isFilled />
      <Text variant="secondary">
        <Text variant="secondary" weight="bold" color="text">
          {ratingAverage.toFixed(1)}
        </Text>
        {` · ${counts}`}
      </Text>
    </Row>
  );
}
