import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

interface AssistantBubbleProps extends Pick<ViewProps, 'onLayout' | 'role'> {
  text: string;
  isFromUser?: boolean;
}

export function AssistantBubble({ text, isFromUser, ...viewProps }: AssistantBubbleProps) {
  const colors = useColors();
  const backgroundColor = isFromUser ? colors.accent : colors.inset;
  return (
    <View
      {...viewProps}
      style={[styles.bubble, isFromUser ? styles.user : styles.assistant, { backgroundColor }]}
    >
      <Text color={isFromUser ? 'onAccent' : 'text'}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: spacing.lg },
  assistant: { alignSelf: 'flex-start', borderBottomStartRadius: radius.chip },
  user: { alignSelf: 'flex-end', borderBottomEndRadius: radius.chip },
});
