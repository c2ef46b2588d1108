import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const control = (
    <>
      {/* The platform's switch is smaller than a touch target, so the whole row toggles it. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="switch-row-target"
        onPress={() => onChange(!isOn)}
        style={StyleSheet.absoluteFill}
      />
      {/* React Native's Switch ignores `aria-label`. */}
      <Switch accessibilityLabel={rowProps.title} value={isOn} onValueChange={onChange} />
    </>
  );
  return <ListRow {...rowProps} trailing={control} />;
}
