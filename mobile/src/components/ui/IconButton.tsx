import { StyleSheet, View } from 'react-native';

import { isolateLtr } from '../../format/text';
import { radius, TOUCH_TARGET } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon, type IconProps } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface IconButtonProps extends IconProps {
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: 'square' | 'round' | 'plain' | 'accent';
  badgeCount?: number;
  isDisabled?: boolean;
}

const MAX_BADGE_COUNT = 9;

export function IconButton({
  label,
  onPress,
  variant = 'square',
  badgeCount = 0,
  isDisabled,
  ...iconProps
}: IconButtonProps) {
  const colors = useColors();
  const badgeText = isolateLtr(badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount));
  const variantStyle = {
    square: { borderColor: colors.border, backgroundColor: colors.card },
    round: { borderColor: colors.borderStrong, borderRadius: radius.pill },
    plain: { borderColor: colors.transparent },
    accent: { borderColor: colors.accent, backgroundColor: colors.accent, borderRadius: radius.pill },
  }[variant];
  return (
    <PressableScale
      aria-label={badgeCount > 0 ? `${label} (${badgeText})` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyle, isDisabled && styles.disabled]}
    >
      <Icon color={variant === 'accent' ? 'onAccent' : 'text'} {...iconProps} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text
            variant="caption"
            weight="bold"
            color="onAccent"
            allowFontScaling={false}
            style={styles.badgeText}
          >
            {badgeText}
          </Text>
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
  },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -5,
    end: -5,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.pill,
  },
  badgeText: { fontSize: 11, lineHeight: 18 },
});
