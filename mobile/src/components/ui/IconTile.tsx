import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  tone?: 'neutral' | 'accent' | 'danger';
}

export function IconTile({ icon, size = 36, tone = 'neutral' }: IconTileProps) {
  const colors = useColors();
  const toneStyle =
    tone === 'accent'
      ? { backgroundColor: colors.accentFill, borderColor: colors.accentBorder }
      : { backgroundColor: colors.inset, borderColor: colors.inset };
  return (
    <View style={[styles.tile, toneStyle, { width: size, height: size, borderRadius: size * 0.24 }]}>
      <Icon icon={icon} size={Math.round(size * 0.48)} color={tone === 'neutral' ? 'text' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
