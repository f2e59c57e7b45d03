import type { TextStyle } from 'react-native';

export const fontFamilies = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
};

function defineStyle(
  font: keyof typeof fontFamilies,
  fontSize: number,
): TextStyle & { fontSize: number } {
  const lineHeightRatio = font === 'serif' ? 1.24 : 1.34;
  return {
    fontFamily: fontFamilies[font],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}

export const textStyles = {
  hero: defineStyle('serif', 48),
  title: defineStyle('serif', 28),
  numeral: defineStyle('serif', 21),
  heading: defineStyle('serif', 19),
  time: { ...defineStyle('semiBold', 17), fontVariant: ['tabular-nums'] },
  button: defineStyle('semiBold', 16),
  body: defineStyle('regular', 15),
  bodyStrong: defineStyle('semiBold', 15),
  control: defineStyle('semiBold', 14),
  secondary: defineStyle('regular', 13),
  secondaryStrong: defineStyle('semiBold', 13),
  caption: defineStyle('regular', 12),
  captionStrong: defineStyle('semiBold', 12),
  label: { ...defineStyle('semiBold', 12), letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Only display titles are capped, at about the size that body text reaches (15 × 3.57 points). */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  hero: 1.25,
  title: 1.9,
  numeral: 2.6,
  heading: 2.6,
};
