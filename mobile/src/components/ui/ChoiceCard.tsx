import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { CARD_PADDING } from './Card';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChoiceCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  isSelected: boolean;
  onPress(): void;
}

/** One of two large options. Place them in a `Row` with role="radiogroup" and align="stretch". */
export function ChoiceCard({ icon, title, description, isSelected, onPress }: ChoiceCardProps) {
  const colors = useColors();
  const selectionStyle = isSelected
    ? { backgroundColor: colors.accentFill, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.borderStrong };
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, selectionStyle]}
    >
      <Icon icon={icon} size={26} color={isSelected ? 'accent' : 'text'} />
      <Text variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary">{description}</Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'flex-start',
    padding: CARD_PADDING,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  title: { marginTop: spacing.sm },
});
