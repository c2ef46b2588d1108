import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type SpacingName } from '../../theme/layout';
import { FormScrollView } from './FormScrollView';
import { usePullToRefresh } from './usePullToRefresh';

interface ScrollBodyProps {
  children: ReactNode;
  gap?: SpacingName;
  onRefresh?(): Promise<unknown>;
}

export function ScrollBody({ children, gap = 'md', onRefresh }: ScrollBodyProps) {
  return (
    <FormScrollView
      refreshControl={usePullToRefresh(onRefresh)}
      style={bodyStyles.viewport}
      contentStyle={[bodyStyles.content, { gap: spacing[gap] }]}
    >
      {children}
    </FormScrollView>
  );
}

export const bodyStyles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.xl },
});
