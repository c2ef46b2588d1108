import type { ReactNode } from 'react';

import { Hint } from '../ui/Hint';
import { Pill } from '../ui/Pill';
import type { PillOption } from '../ui/PillGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Column, Row } from '../ui/Stack';

interface CheckboxPillsProps<Value> {
  label: string;
  options: PillOption<Value>[];
  values: Value[];
  onChange(values: Value[]): void;
  error?: string;
  /** Shown at the end of the label's row. */
  summary?: string;
  /** Precedes the options. */
  children?: ReactNode;
}

/** A multiple choice. The error precedes the options, which can be longer than the screen. */
export function CheckboxPills<Value extends string>(props: CheckboxPillsProps<Value>) {
  const { label, options, values, onChange, error, summary, children } = props;
  const toggleValue = (value: Value) =>
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  return (
    <Column gap="sm">
      <SectionHeader title={label} trailing={summary} />
      {error ? <Hint tone="danger" text={error} /> : null}
      <Row wraps role="group" aria-label={label}>
        {children}
        {options.map((option) => (
          <Pill
            key={option.value}
            role="checkbox"
            label={option.label}
            icon={option.icon}
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}
