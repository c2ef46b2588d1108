import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** React Native's Switch ignores `aria-label`. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={<Switch accessibilityLabel={rowProps.title} value={isOn} onValueChange={onChange} />}
    />
  );
}
