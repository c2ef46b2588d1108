import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { radius, spacing, TOUCH_TARGET } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const PILL_HEIGHT = 38;

interface PillProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox';
}

export function Pill({ label, isSelected, onPress, icon, role = 'radio' }: PillProps) {
  const colors = useColors();
  const labelColor = isSelected ? 'background' : 'textSecondary';
  const selectionStyle = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { borderColor: colors.borderStrong };
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={(TOUCH_TARGET - PILL_HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.pill, selectionStyle]}
    >
      {icon && <Icon icon={icon} size={16} color={labelColor} />}
      <Text variant="secondary" weight="medium" color={labelColor}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: PILL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
