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
      <Text weight="semibold" color={valueColor} align="end">
        {value}
      </Text>
    </Row>
  );
}
