import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const colors = useColors();
  const color = tone === 'neutral' ? 'textSecondary' : tone;
  const toneStyle =
    tone === 'accent'
      ? { backgroundColor: colors.accentFill, borderColor: colors.accentBorder }
      : { borderColor: colors.borderStrong };
  return (
    <Row gap="xs" style={[styles.tag, toneStyle]}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
});
