import type { ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';

// Inputs draw their own focus border, and a multiline input grows with its text as on a phone.
const PAGE_STYLE =
  'body { background: #777 } input, textarea { outline: none } textarea { field-sizing: content }';

/** Holds the app at a phone's width, and passes the layout direction to react-native-web. */
export function BrowserFrame({ children }: { children: ReactNode }) {
  const webProps = { dir: I18nManager.isRTL ? 'rtl' : 'ltr' };
  return (
    <View {...webProps} style={styles.frame}>
      <style>{PAGE_STYLE}</style>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: 430, marginHorizontal: 'auto', overflow: 'hidden' },
});
