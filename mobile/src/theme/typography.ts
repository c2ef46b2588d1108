import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  'arabic-regular': IBMPlexSansArabic_400Regular,
  'arabic-medium': IBMPlexSansArabic_500Medium,
  'arabic-semibold': IBMPlexSansArabic_600SemiBold,
  'arabic-bold': IBMPlexSansArabic_700Bold,
  'latin-regular': Manrope_400Regular,
  'latin-medium': Manrope_500Medium,
  'latin-semibold': Manrope_600SemiBold,
  'latin-bold': Manrope_700Bold,
  mono: JetBrainsMono_500Medium,
};

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';
type Script = 'arabic' | 'latin';

const VARIANTS = {
  amount: { size: 36, weight: 'bold' },
  screenTitle: { size: 26, weight: 'bold' },
  title: { size: 20, weight: 'bold' },
  cardTitle: { size: 16, weight: 'semibold' },
  body: { size: 15, weight: 'regular' },
  secondary: { size: 14, weight: 'regular' },
  caption: { size: 12, weight: 'medium' },
  overline: { size: 12, weight: 'medium' },
} as const;

export type TextVariant = keyof typeof VARIANTS;

export const MAX_FONT_SCALE = 1.6;

const LINE_HEIGHT_RATIO = { arabic: 1.5, latin: 1.36 };
const LATIN_OVERLINE: TextStyle = {
  fontFamily: 'mono',
  fontSize: 11,
  lineHeight: 18,
  letterSpacing: 0.6,
  textTransform: 'uppercase',
};

/** Manrope has no Arabic letters, so Arabic content keeps its own font in the English interface. */
export function getScript(language: string, text: string): Script {
  return language === 'ar' || /[\u0600-\u06ff]/.test(text) ? 'arabic' : 'latin';
}

export function getTextStyle(variant: TextVariant, script: Script, weight?: FontWeight): TextStyle {
  if (variant === 'overline' && script === 'latin') return LATIN_OVERLINE;
  const { size, weight: variantWeight } = VARIANTS[variant];
  return {
    fontFamily: `${script}-${weight ?? variantWeight}`,
    fontSize: size,
    lineHeight: Math.round(size * LINE_HEIGHT_RATIO[script]),
    letterSpacing: 0,
  };
}
