import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';

const ENTER_DURATION_MS = 220;

export interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** The buttons, which stay above the keyboard. */
  footer?: ReactNode;
  /** While true, a tap outside only hides the keyboard, so that typed text is not lost by accident. */
  hasUnsavedInput?: boolean;
}

/** A bottom sheet, shown while it is mounted. */
export function Sheet({ title, onClose, children, footer, hasUnsavedInput }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onClose]);

  if (!isFocused) return null;
  const panelStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };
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
          onPress={hasUnsavedInput ? Keyboard.dismiss : onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View entering={SlideInDown.duration(ENTER_DURATION_MS)} style={[styles.panel, panelStyle]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={styles.dialog}
          >
            <Row style={styles.header} justify="space-between">
              <Text variant="title" role="heading">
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
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer ? (
              <Column gap="sm" style={styles.content}>
                {footer}
              </Column>
            ) : null}
          </View>
        </Animated.View>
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
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
});
