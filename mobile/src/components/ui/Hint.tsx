import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface HintProps {
  text: string;
  icon?: LucideIcon;
  tone?: 'neutral' | 'warning' | 'danger';
}

/** One small line below a control. With tone="danger" it is that control's error. */
export function Hint({ text, icon, tone = 'neutral' }: HintProps) {
  const color = tone === 'neutral' ? 'textTertiary' : tone;
  return (
    <Row align="flex-start" role={tone === 'danger' ? 'alert' : undefined}>
      <View style={styles.icon}>
        <Icon icon={icon ?? (tone === 'neutral' ? Info : CircleAlert)} size={14} color={color} />
      </View>
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: 2 },
});
