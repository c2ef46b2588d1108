import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/useColors';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface AvatarProps {
  name: string | null;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps) {
  const colors = useColors();
  // The Arabic definite article would give most shops the same initial.
  const [initial] = Array.from(name?.trim().replace(/^ال(?=\S)/, '') ?? '');
  if (!initial) return <IconTile icon={UserRound} size={size} />;
  const shape = { width: size, height: size, borderRadius: size * 0.24, backgroundColor: colors.inset };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <Text weight="bold" allowFontScaling={false} style={{ fontSize: size * 0.38, lineHeight: size * 0.62 }}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
