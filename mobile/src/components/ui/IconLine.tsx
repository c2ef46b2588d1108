import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface IconLineProps {
  icon: LucideIcon;
  text: string;
  iconColor?: ColorName;
}

/** One item of a short list, such as the consequences of an action. */
export function IconLine({ icon, text, iconColor = 'textSecondary' }: IconLineProps) {
  return (
    <Row gap="md" align="flex-start">
      <View style={styles.icon}>
        <Icon icon={icon} size={18} color={iconColor} />
      </View>
      <Text>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: 2 },
});
