import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Row } from './Stack';

interface StepProgressProps {
  /** Read by screen readers. */
  label: string;
  completedCount: number;
  stepCount: number;
}

export function StepProgress({ label, completedCount, stepCount }: StepProgressProps) {
  const colors = useColors();
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={completedCount}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.step,
            { backgroundColor: index < completedCount ? colors.accent : colors.borderStrong },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 4, borderRadius: radius.pill },
});
