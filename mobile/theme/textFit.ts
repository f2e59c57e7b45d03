import { maxFontScales, textStyles, type TextVariant } from './typography';

/** An upper estimate of a word's mean character width in both typefaces, per point of font size. */
const characterWidthRatio = 0.68;

// Text can always grow this far. A word that does not fit then breaks.
const guaranteedBodyScale = 2;
const guaranteedDisplayFontSize = textStyles.title.fontSize;

/** A space other than a no-break space, a dash, or a character of Thai, Japanese, Chinese or Korean. */
const lineBreakPattern = /[ \n\-–\u0e00-\u0e7f\u3000-\ud7af]/;

/** The largest font scale at which no word of `text` is wider than `lineWidth`. */
export function getMaxFontScale(text: string, variant: TextVariant, lineWidth: number): number {
  const { fontSize } = textStyles[variant];
  const longestWordLength = Math.max(1, ...text.split(lineBreakPattern).map((word) => word.length));
  const fittingScale = lineWidth / (longestWordLength * characterWidthRatio * fontSize);
  const displayCap = maxFontScales[variant];
  if (displayCap === undefined) return Math.max(guaranteedBodyScale, fittingScale);
  return Math.max(1, guaranteedDisplayFontSize / fontSize, Math.min(fittingScale, displayCap));
}
