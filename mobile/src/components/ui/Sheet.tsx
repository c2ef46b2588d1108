import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetStore } from '../../stores/sheets';
import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { DiscardPrompt } from './DiscardPrompt';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const ENTER_DURATION_MS = 220;

export interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** The buttons, which stay above the keyboard. */
  footer?: ReactNode;
  /** While true, a tap outside only hides the keyboard, and the back button asks before it closes the sheet. */
  hasUnsavedInput?: boolean;
}

/** A bottom sheet, shown while it is mounted. */
export function Sheet({ title, onClose, children, footer, hasUnsavedInput }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const handleBack = () => (hasUnsavedInput ? setIsConfirmingDiscard(!isConfirmingDiscard) : onClose());
  const handleHardwareBack = useEffectEvent(handleBack);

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
  const visibleFooter = isConfirmingDiscard ? (
    <DiscardPrompt onDiscard={onClose} onKeep={() => setIsConfirmingDiscard(false)} />
  ) : (
    footer
  );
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
          <View role="dialog" aria-label={title} onAccessibilityEscape={handleBack} style={styles.dialog}>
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
            <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
            {visibleFooter ? (
              <Column gap="sm" style={styles.content}>
                {visibleFooter}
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
