import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Card } from './Card';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 14 }: SkeletonProps) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const borderRadius = height > 20 ? radius.card : radius.chip;
  return (
    <Animated.View style={[{ width, height, borderRadius, backgroundColor: colors.inset }, animatedStyle]} />
  );
}

/** Placeholders in the shape of the cards that most screens show. */
export function SkeletonCards({ count = 4 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={44} height={44} />
            <Column gap="sm" grows>
              <Skeleton width="45%" />
              <Skeleton width="30%" height={10} />
            </Column>
          </Row>
          <Skeleton />
          <Skeleton width="70%" />
        </Card>
      ))}
    </Column>
  );
}
