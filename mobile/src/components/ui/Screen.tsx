import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastLayoutStore } from '../../stores/toastLayout';
import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { OfflineBanner } from './OfflineBanner';
import { ToastAnchor } from './ToastAnchor';

interface ScreenProps {
  header: ReactNode;
  /** A `ScrollBody`, a `PagedList` or a full-screen state. */
  children: ReactNode;
  /** The main action, which stays above the keyboard and the home bar. */
  footer?: ReactNode;
}

export function Screen({ header, children, footer }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;
  // Just above a footer is the newest message or the focused input, which a toast must not cover.
  const bodyMargin = useToastLayoutStore(({ toastHeight }) => (footer ? toastHeight : 0));
  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingBottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>{header}</View>
        <OfflineBanner />
        <View testID="screen-body" style={[styles.fill, { marginBottom: bodyMargin }]}>
          {children}
        </View>
        <ToastAnchor bottomInset={tabBarHeight ?? insets.bottom}>
          {footer ? <View style={[styles.footer, { borderTopColor: colors.border }]}>{footer}</View> : null}
        </ToastAnchor>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
