import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetStore } from '../../stores/sheets';
import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { ToastAnchor } from './ToastAnchor';

const ENTER_DURATION_MS = 220;

interface SheetFrameProps {
  title: string;
  /** Called by the close button, the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  /** Replaces `onClose` for the backdrop. */
  onBackdropPress?(): void;
  /** Hides it from screen readers while another sheet is above it. */
  isCovered?: boolean;
  children?: ReactNode;
  footer?: ReactNode;
}

function SheetPanel({ title, onClose, isCovered, children, footer }: SheetFrameProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  // SlideInDown ends at the position that it measured first, which is wrong once the keyboard has closed.
  const translateY = useSharedValue(useWindowDimensions().height);
  useEffect(() => translateY.set(withTiming(0, { duration: ENTER_DURATION_MS })), [translateY]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  const panelStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };
  return (
    <Animated.View style={[styles.panel, panelStyle, slideStyle]}>
      <ToastAnchor
        // A flattened view has no native counterpart to receive VoiceOver's escape gesture.
        collapsable={false}
        role="dialog"
        aria-label={title}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        bottomInset={insets.bottom}
        style={styles.dialog}
      >
        <Row style={styles.header} justify="space-between">
          {/* Above the keyboard, a long title would leave no space for the input. */}
          <Text variant="title" role="heading" numberOfLines={isKeyboardVisible ? 1 : undefined}>
            {title}
          </Text>
          <IconButton
            icon={X}
            variant="plain"
            color="textSecondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <FormScrollView contentStyle={[styles.content, !footer && styles.lastContent]}>
          {children}
        </FormScrollView>
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </ToastAnchor>
    </Animated.View>
  );
}

/** Draws a bottom sheet above the focused screen. Screens use `Sheet`, which also protects their input. */
export function SheetFrame(props: SheetFrameProps) {
  const { onClose, onBackdropPress = onClose } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const handleHardwareBack = useEffectEvent(onClose);

  useEffect(() => {
    if (!isFocused) return;
    // An input behind the sheet would otherwise keep the keyboard open.
    Keyboard.dismiss();
    useSheetStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleHardwareBack();
      return true;
    });
    return () => {
      subscription.remove();
      useSheetStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
    };
  }, [isFocused]);

  if (!isFocused) return null;
  return (
    <Portal>
      <Animated.View entering={FadeIn} style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={onBackdropPress}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
        />
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  dialog: { flexShrink: 1 },
  header: { paddingStart: spacing.page, paddingEnd: spacing.sm, paddingVertical: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
  lastContent: { paddingBottom: spacing.lg },
  footer: { paddingHorizontal: spacing.page, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
