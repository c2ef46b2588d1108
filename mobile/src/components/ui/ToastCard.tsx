import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import type { ToastConfigParams } from 'react-native-toast-message';

import { useToastLayoutStore } from '../../stores/toastLayout';
import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { Column } from './Stack';
import { Text } from './Text';

const ENTER_DURATION_MS = 180;
const VERTICAL_MARGIN = spacing.sm;

interface ToastCardProps extends ToastConfigParams<unknown> {
  icon: LucideIcon;
}

function setToastHeight(toastHeight: number): void {
  useToastLayoutStore.setState({ toastHeight });
}

export function ToastCard({ icon, text1, text2, onPress, hide }: ToastCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  useEffect(() => () => setToastHeight(0), []);
  return (
    <Animated.View
      entering={FadeInDown.duration(ENTER_DURATION_MS)}
      onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height + 2 * VERTICAL_MARGIN)}
      style={[styles.card, { backgroundColor: colors.text }]}
    >
      <PressableScale role="alert" onPress={onPress} style={styles.message}>
        <Icon icon={icon} color="background" />
        <Column gap="none" grows>
          <Text variant="secondary" weight="semibold" color="background">
            {text1}
          </Text>
          {text2 ? (
            <Text variant="caption" color="background">
              {text2}
            </Text>
          ) : null}
        </Column>
      </PressableScale>
      <IconButton
        icon={X}
        size={18}
        variant="plain"
        color="background"
        label={t('common.closeToast')}
        onPress={hide}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.page,
    marginVertical: VERTICAL_MARGIN,
    paddingEnd: spacing.xs,
    borderRadius: radius.card,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.md,
  },
});
