import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';

export const RATING_SCALE = [1, 2, 3, 4, 5];

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Row gap="none" accessible role="img" aria-label={t('common.rating.stars', { count })}>
      {RATING_SCALE.map((value) => (
        <Icon
          key={value}
          icon={Star}
          size={15}
          isFilled={value <= count}
          color={value <= count ? 'text' : 'textTertiary'}
        />
      ))}
    </Row>
  );
}
