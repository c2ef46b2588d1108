import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorName } from '../../theme/colors';
import {
  type FontWeight,
  getScript,
  getTextStyle,
  MAX_FONT_SCALE,
  type TextVariant,
} from '../../theme/typography';
import { useColors } from '../../theme/useColors';

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: keyof typeof alignments;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  secondary: 'textSecondary',
  caption: 'textTertiary',
  overline: 'textTertiary',
};

export function Text({
  variant = 'body',
  color,
  weight,
  align = 'start',
  style,
  children,
  ...props
}: TextProps) {
  const colors = useColors();
  const { i18n } = useTranslation();
  const script = getScript(i18n.language, typeof children === 'string' ? children : '');
  const textColor = colors[color ?? DEFAULT_COLORS[variant] ?? 'text'];
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        alignments[align],
        getTextStyle(variant, script, weight),
        { color: textColor },
        style,
      ]}
      {...props}
    >
      {children}
    </PaperText>
  );
}

// React Native mirrors left and right on Text in a right-to-left layout.
const alignments = StyleSheet.create({
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
});

const styles = StyleSheet.create({
  // A user's text keeps its own direction in either interface language.
  text: { flexShrink: 1, writingDirection: 'auto' },
});
