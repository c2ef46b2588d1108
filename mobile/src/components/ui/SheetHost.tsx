import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useSheetStore } from '../../stores/sheets';

/** Draws sheets above `children`. A portal is not a native modal, so this hides them from screen readers. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useSheetStore(({ openCount }) => openCount > 0);
  return (
    <Portal.Host>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
