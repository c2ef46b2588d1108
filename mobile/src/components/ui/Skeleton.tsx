import { type ComponentProps, Fragment, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Card } from './Card';
import { Divider } from './Divider';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.7;
const FORM_INPUT_HEIGHTS = [52, 52, 120, 52];

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 14 }: SkeletonProps) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const borderRadius = height > 20 ? radius.card : radius.chip;
  return (
    <Animated.View style={[{ width, height, borderRadius, backgroundColor: colors.inset }, animatedStyle]} />
  );
}

/** Announces the placeholders in it as one loading indicator. */
export function SkeletonGroup(props: ComponentProps<typeof Column>) {
  const { t } = useTranslation();
  return <Column accessible role="progressbar" aria-label={t('common.loading')} {...props} />;
}

/** Placeholders in the shape of an avatar, a name and a caption. */
export function SkeletonIdentity() {
  return (
    <Row gap="md">
      <Skeleton width={44} height={44} />
      <Column gap="sm" grows>
        <Skeleton width="45%" />
        <Skeleton width="30%" height={10} />
      </Column>
    </Row>
  );
}

/** Placeholders in the shape of the cards that most screens show. */
export function SkeletonCards({ count = 4 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonIdentity />
          <Skeleton />
          <Skeleton width="70%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** Placeholders in the shape of list rows: an icon, a title and a description. */
export function SkeletonRows({ count = 6 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>
          <Row gap="md">
            <Skeleton width={40} height={40} />
            <Column gap="sm" grows>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={10} />
            </Column>
          </Row>
          <Divider />
        </Fragment>
      ))}
    </SkeletonGroup>
  );
}

/** Placeholders in the shape of labelled inputs. */
export function SkeletonForm() {
  return (
    <SkeletonGroup gap="page">
      {FORM_INPUT_HEIGHTS.map((height, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="30%" height={10} />
          <Skeleton height={height} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}
