import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { PressableScale } from './PressableScale';

export const CARD_PADDING = 14;

interface CardProps {
  children: ReactNode;
  /** `accent` waits for the user, `outlined` is new, and `dashed` is not sent yet. */
  variant?: 'default' | 'accent' | 'outlined' | 'dashed';
  /** A pressable card must not contain another control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, variant = 'default', onPress, style, testID }: CardProps) {
  const colors = useColors();
  const variantStyles: Record<typeof variant, ViewStyle> = {
    default: { backgroundColor: colors.card, borderColor: colors.border },
    accent: { backgroundColor: colors.accentFill, borderColor: colors.accentBorder },
    outlined: { backgroundColor: colors.card, borderColor: colors.accentBorder },
    dashed: { borderColor: colors.borderStrong, borderStyle: 'dashed' },
  };
  const props = { children, testID, style: [styles.card, variantStyles[variant], style] };
  return onPress ? <PressableScale onPress={() => onPress()} {...props} /> : <View {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: CARD_PADDING,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
