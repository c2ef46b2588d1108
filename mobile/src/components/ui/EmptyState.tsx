import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/layout';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: 'accent' | 'neutral' | 'danger';
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} size={80} tone={tone} />
      <Column gap="sm" style={styles.text}>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text variant="secondary" align="center">
          {message}
        </Text>
      </Column>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.page },
  text: { maxWidth: 320 },
  actions: { minWidth: 190 },
});
