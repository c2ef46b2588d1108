import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useToastLayoutStore } from '../../stores/toastLayout';
import { ToastCard } from './ToastCard';

function renderToast(icon: LucideIcon, params: ToastConfigParams<unknown>) {
  return params.isVisible && <ToastCard {...params} icon={icon} />;
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => renderToast(CircleCheck, params),
  info: (params) => renderToast(Info, params),
  notification: (params) => renderToast(Bell, params),
  error: (params) => renderToast(CircleAlert, params),
};

/** `ToastCard` animates instead, because the library's animation ignores reduced motion. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

/** The distance from the window's bottom edge to a toast, which is above the keyboard and every anchor. */
function useBottomOffset(): number {
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const { anchors, toastHeight } = useToastLayoutStore();
  const anchorTops = anchors.map(({ height, bottomInset }) => Math.max(bottomInset, keyboardHeight) + height);
  const preferredOffset = Math.max(insets.bottom, ...anchorTops);
  // A tall sheet leaves no space above it.
  return Math.min(preferredOffset, windowHeight - insets.top - toastHeight);
}

export function ToastHost() {
  const bottom = useBottomOffset();
  return (
    // The library reads its own offset only when a toast appears, often just before the screen changes.
    <View testID="toast-area" style={[StyleSheet.absoluteFill, styles.area, { bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        animationConfig={NO_ANIMATION}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { pointerEvents: 'box-none' },
});
