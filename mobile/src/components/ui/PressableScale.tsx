import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESS_DURATION_MS = 90;

interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. Reanimated skips the animation when the system asks for reduced motion. */
export function PressableScale({ style, role = 'button', ...props }: PressableScaleProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: PRESS_DURATION_MS }))}
      onPressOut={() => scale.set(withSpring(1))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
