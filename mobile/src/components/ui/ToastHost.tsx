import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

function ToastCard({
  icon,
  text1,
  text2,
  onPress,
  isVisible,
}: ToastConfigParams<unknown> & { icon: LucideIcon }) {
  const colors = useColors();
  if (!text1) return null;
  return (
    <Pressable
      role="alert"

      aria-hidden={!isVisible}
      disabled={!isVisible}
      onPress={onPress}
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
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
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} icon={CircleCheck} />,
  info: (params) => <ToastCard {...params} icon={Info} />,
  notification: (params) => <ToastCard {...params} icon={Bell} />,
  error: (params) => <ToastCard {...params} icon={CircleAlert} />,
};

/** Toasts appear below the header, so that they do not cover its buttons. */
const HEADER_HEIGHT = 68;

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + HEADER_HEIGHT} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.page,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
