import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../../theme/layout';

interface StackProps extends ViewProps {
  gap?: SpacingName | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grows?: boolean;
  wraps?: boolean;
  ref?: Ref<View>;
}

export function Column({ gap = 'md', align, justify, grows, wraps, style, ...props }: StackProps) {
  const layout = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grows && styles.growing, wraps && styles.wrapping, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: StackProps) {
  return <Column gap={gap} align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  growing: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
