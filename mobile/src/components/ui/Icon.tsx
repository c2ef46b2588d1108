import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { I18nManager, StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

/** These point along the reading direction, so a right-to-left layout mirrors them. */
const DIRECTIONAL_ICONS = new Set([ArrowUpRight, ChevronLeft, ChevronRight, LogOut, Send, SendHorizontal]);

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled }: IconProps) {
  const stroke = useColors()[color];
  return (
    <View aria-hidden style={I18nManager.isRTL && DIRECTIONAL_ICONS.has(Glyph) && styles.mirrored}>
      <Glyph size={size} color={stroke} strokeWidth={1.6} fill={isFilled ? stroke : 'none'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
