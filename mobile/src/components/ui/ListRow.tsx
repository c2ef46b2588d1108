import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Column } from './Stack';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({ title, description, icon, value, trailing, isDestructive, onPress }: ListRowProps) {
  const style = [styles.row, { borderBottomColor: useColors().border }];
  const chevron = onPress && <Icon icon={ChevronRight} size={18} color="textTertiary" />;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
      <Column gap="none" grows>
        <Text weight="semibold" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </Column>
      {value ? (
        <Text variant="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <PressableScale onPress={() => onPress()} style={style}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  value: { maxWidth: '45%' },
});
