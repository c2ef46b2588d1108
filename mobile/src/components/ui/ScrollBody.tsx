import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { usePullToRefresh } from './usePullToRefresh';
import { spacing, type SpacingName } from '../../theme/layout';

interface ScrollBodyProps {
  children: ReactNode;
  gap?: SpacingName;
  onRefresh?(): Promise<unknown>;
}

/** `Screen` shrinks it above the keyboard, and the system then scrolls the focused input into view. */
export function ScrollBody({ children, gap = 'md', onRefresh }: ScrollBodyProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[bodyStyles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

export const bodyStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.xl },
});
