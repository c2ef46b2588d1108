import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RATING_SCALE } from './Stars';

/** `value` is 0 until a star is chosen. */
export function StarInput({ value, onChange }: { value: number; onChange(value: number): void }) {
  const { t } = useTranslation();
  return (
    <Column gap="none" align="center">
      <Row gap="none" role="radiogroup" aria-label={t('requests.rating.starsLabel')}>
        {RATING_SCALE.map((count) => (
          <PressableScale
            key={count}
            role="radio"
            aria-label={t('common.rating.stars', { count })}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            style={styles.star}
          >
            <Icon
              icon={Star}
              size={40}
              isFilled={count <= value}
              color={count <= value ? 'accent' : 'textTertiary'}
            />
          </PressableScale>
        ))}
      </Row>
      <Text variant="cardTitle" align="center">
        {t('requests.rating.labels', { returnObjects: true })[value - 1] ?? ' '}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  star: { padding: 7 },
});
