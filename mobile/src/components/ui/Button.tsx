import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '../../theme/colors';
import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', label: 'onAccent' },
  secondary: { fill: 'transparent', border: 'borderStrong', label: 'text' },
  inverted: { fill: 'text', border: 'text', label: 'background' },
  danger: { fill: 'transparent', border: 'borderStrong', label: 'danger' },
  link: { fill: 'transparent', border: 'transparent', label: 'accent' },
  disabled: { fill: 'inset', border: 'inset', label: 'textTertiary' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: LucideIcon;
  /** The size for use inside a card or a header. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a row with other buttons. */
  grows?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isLoading, isDisabled, grows } = props;
  const colors = useColors();
  const palette = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        grows && styles.growing,
        { backgroundColor: colors[palette.fill], borderColor: colors[palette.border] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[palette.label]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={palette.label} />}
      <Text variant={isCompact ? 'body' : 'cardTitle'} weight="semibold" color={palette.label} align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  compact: { minHeight: 46, paddingHorizontal: spacing.lg },
  growing: { flex: 1, paddingHorizontal: spacing.md },
});
