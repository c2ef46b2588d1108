import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PressableScale } from '../ui/PressableScale';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface OptionRowProps<Value> {
  icon: LucideIcon;
  title: string;
  hint?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows a setting's value and opens a sheet with its options. */
export function OptionRow<Value extends string>({
  icon,
  title,
  hint,
  options,
  value,
  onChange,
}: OptionRowProps<Value>) {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const selectValue = (nextValue: Value) => {
    setIsOpen(false);
    if (nextValue !== value) onChange(nextValue);
  };
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow icon={icon} title={title} value={selectedLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Column gap="none" role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <PressableScale
                key={option.value}
                role="radio"
                aria-checked={option.value === value}
                onPress={() => selectValue(option.value)}
                style={[styles.option, { borderBottomColor: colors.border }]}
              >
                <Text weight={option.value === value ? 'bold' : 'medium'}>{option.label}</Text>
                {option.value === value && <Icon icon={Check} color="accent" />}
              </PressableScale>
            ))}
          </Column>
          {hint && <Hint text={hint} />}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    borderBottomWidth: 1,
  },
});
