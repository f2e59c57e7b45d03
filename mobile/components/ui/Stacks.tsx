import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLayout } from '@/theme/LayoutContext';
import { spacing } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
}

function getGapStyle(gap: NonNullable<StackProps['gap']>): { gap: number } {
  return { gap: gap === 'none' ? 0 : spacing[gap] };
}

export function Column({ gap = 'sm', style, ...props }: StackProps): ReactNode {
  return <View style={[getGapStyle(gap), style]} {...props} />;
}

export function Row({
  gap = 'sm',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactNode {
  return (
    <View style={[styles.row, wraps && styles.wrapping, getGapStyle(gap), style]} {...props} />
  );
}

/** Puts its children at the two ends of a row, or at large text in a column. */
export function SplitRow({ gap = 'sm', style, ...props }: StackProps): ReactNode {
  const { isLargeText } = useLayout();
  const directionStyle = isLargeText ? styles.splitColumn : [styles.row, styles.splitRow];
  return <View style={[directionStyle, getGapStyle(gap), style]} {...props} />;
}

/** Takes the remaining width of a row, and lets its text wrap. */
export function Fill({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
  splitRow: { justifyContent: 'space-between' },
  splitColumn: { alignItems: 'flex-start' },
  fill: { flex: 1, minWidth: 0 },
});
