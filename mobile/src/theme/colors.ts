export const lightColors = {
  background: '#FFFFFF',
  surface: '#FAFAFA',
  card: '#FFFFFF',
  inset: '#F0F0F0',
  border: '#E6E6E6',
  borderStrong: '#D1D1D1',
  text: '#0A0A0A',
  textSecondary: '#525252',
  textTertiary: '#6A6A6A',
  accent: '#7C3AED',
  onAccent: '#FFFFFF',
  accentFill: 'rgba(124, 58, 237, 0.06)',
  accentBorder: 'rgba(124, 58, 237, 0.22)',
  success: '#15803D',
  warning: '#B45309',
  danger: '#B91C1C',
  scrim: 'rgba(0, 0, 0, 0.55)',
  photoBackground: '#000000',
  onPhoto: '#FFFFFF',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0A0A0A',
  surface: '#111111',
  card: '#161616',
  inset: '#1F1F1F',
  border: '#222222',
  borderStrong: '#2E2E2E',
  text: '#FFFFFF',
  textSecondary: '#A8A8A8',
  textTertiary: '#8A8A8A',
  accent: '#A78BFA',
  onAccent: '#0A0A0A',
  accentFill: 'rgba(167, 139, 250, 0.10)',
  accentBorder: 'rgba(167, 139, 250, 0.30)',
  success: '#9AE6B4',
  warning: '#F6AD55',
  danger: '#FC8181',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

/** The mark looks the same in both themes. */
export const logoColors = { background: '#0A0A0A', vial: '#FFFFFF', bubble: '#A78BFA' };
