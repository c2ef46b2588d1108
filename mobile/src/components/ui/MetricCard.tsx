import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/layout';
import { Card } from './Card';
import { Text } from './Text';

/** Place two or three in a `Row` with align="stretch". */
export function MetricCard({ label, value }: { label: string; value: string }) {
  return (
    <Card style={styles.card}>
      <Text variant="caption">{label}</Text>
      <Text variant="title">{value}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, justifyContent: 'space-between', padding: spacing.md },
});
