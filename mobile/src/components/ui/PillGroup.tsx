import type { LucideIcon } from 'lucide-react-native';

import { Pill } from './Pill';
import { Row } from './Stack';

export interface PillOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface PillGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly PillOption<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** A single choice. It wraps, so that no option is off screen. */
export function PillGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: PillGroupProps<Value>) {
  return (
    <Row wraps role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Pill
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
