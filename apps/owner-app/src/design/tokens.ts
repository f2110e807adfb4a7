import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const corner = { control: 8, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH = 48;
export const MAX_CONTENT_WIDTH = 800;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;

export const typeScale = {
  display: { fontFamily: 'Inter_700Bold', fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  headline: { fontFamily: 'Inter_700Bold', fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 24 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TypeVariant = keyof typeof typeScale;

export const softShadow = {
  card: '0 4px 16px rgba(11, 28, 48, 0.06)',
  raised: '0 8px 24px rgba(11, 28, 48, 0.14)',
} as const;

export const lightColors = {
  page: '#F8F9FF',
  card: '#FFFFFF',
  ink: '#0B1C30',
  muted: '#434655',
  outline: '#C3C6D7',
  hairline: '#E1E5F2',
  fieldOutline: '#737686',
  scrim: 'rgba(11, 28, 48, 0.5)',
  button: '#2563EB',
  onButton: '#FFFFFF',
  brand: '#004AC6',
  onBrandMuted: '#DBE1FF',
  dangerButton: '#BA1A1A',
  amber: '#FEA619',
  emerald: '#10B981',
  // Each tone's ink has a contrast of 4.5:1 or more on its own tint, the page and a card.
  primary: '#004AC6',
  primaryTint: '#DBE1FF',
  success: '#065F46',
  successTint: '#D1FAE5',
  warning: '#6B4200',
  warningTint: '#FFE8CC',
  danger: '#BA1A1A',
  dangerTint: '#FFE5E2',
  neutral: '#434655',
  neutralTint: '#EAEFFB',
};
export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  page: '#111D2C',
  card: '#1B293A',
  ink: '#EAF1FF',
  muted: '#C3C6D7',
  outline: '#405168',
  hairline: '#2C3C51',
  fieldOutline: '#8492A8',
  scrim: 'rgba(0, 0, 0, 0.6)',
  brand: '#1D3F94',
  primary: '#B4C5FF',
  primaryTint: '#263D70',
  success: '#4EDEA3',
  successTint: '#123C31',
  warning: '#FFC875',
  warningTint: '#4A3515',
  danger: '#FFB4AB',
  dangerTint: '#5B2021',
  neutral: '#C3C6D7',
  neutralTint: '#26364C',
};

/** A meaning that has both an ink colour and a tint to put behind it. */
export type Tint = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';
