import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { Row } from './Stack';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

export function DetailRow({ label, value, valueColor }: DetailRowProps) {
  return (
    <Row gap="lg" align="flex-start" justify="space-between">
      <Text variant="secondary">{label}</Text>
      <Text weight="semibold" color={valueColor} align="end" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Yoga would shrink an amount below its width beside a long label, and break it between digits.
  value: { flexShrink: 0, maxWidth: '65%' },
});
