import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLayout } from '@/theme/LayoutContext';
import { getMaxFontScale } from '@/theme/textFit';
import { useColors } from '@/theme/ThemeContext';
import { spacing, type ColorName } from '@/theme/tokens';
import { textStyles, type TextVariant } from '@/theme/typography';

/** The side padding of a card, list row or banner. */
const containerInset = 2 * spacing.lg;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** The width of controls that share the text's line at large text. */
  reservedWidth?: number;
}

/** Grows with the system's text size, but not so far that its longest word would break. */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  reservedWidth = 0,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { contentWidth } = useLayout();
  const text = typeof props.children === 'string' ? props.children : '';
  const lineWidth = contentWidth - containerInset - reservedWidth;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(text, variant, lineWidth)}
      style={[
        styles.text,
        textStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
