import type { LucideIcon } from 'lucide-react-native';
import { I18nManager, StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled, isDirectional }: IconProps) {
  const stroke = useColors()[color];
  return (
    <View aria-hidden style={isDirectional && I18nManager.isRTL && styles.mirrored}>
      <Glyph size={size} color={stroke} strokeWidth={1.6} fill={isFilled ? stroke : 'none'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
