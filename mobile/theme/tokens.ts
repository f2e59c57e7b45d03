export type ColorScheme = 'dark' | 'light';

const darkColors = {
  background: '#000000',
  card: '#0e0e11',
  raised: '#18181c',
  border: '#2a2822',
  accent: '#d4a93f',
  accentFill: '#d4a93f',
  onAccentFill: '#000000',
  accentTint: '#221b0a',
  text: '#ece9e1',
  textMuted: '#a3a094',
  success: '#86b884',
  successFill: '#4aa85a',
  danger: '#e5776d',
  dangerFill: '#a82c24',
  onDangerFill: '#ffffff',
  neutralFill: '#8c8c90',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...darkColors,
  background: '#f6f3ea',
  card: '#ffffff',
  raised: '#efebdf',
  border: '#dcd6c4',
  accent: '#7d5d0c',
  accentTint: '#f7edcf',
  text: '#191812',
  textMuted: '#5f5b4e',
  success: '#2c6b34',
  danger: '#a82c24',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 6, chip: 10, card: 12, sheet: 22 };

export const minTouchSize = 44;

export const disabledOpacity = 0.55;
