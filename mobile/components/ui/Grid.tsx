import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/theme/LayoutContext';
import { spacing } from '@/theme/tokens';

interface GridProps {
  columnCount: number;
  gap?: number;
  children: ReactNode;
}

/** How many cells fit across the screen, given a cell's minimum width at the default text size. */
export function useColumnCount(minCellWidth: number, maxColumnCount: number, inset = 0): number {
  const { contentWidth, fontScale } = useLayout();
  const fittingCount = Math.floor((contentWidth - inset) / (minCellWidth * fontScale));
  return Math.max(1, Math.min(fittingCount, maxColumnCount));
}

/** Lays children out in columns of equal width. */
export function Grid({ columnCount, gap = spacing.sm, children }: GridProps): ReactNode {
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / columnCount);
  return (
    <View style={{ gap }}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
});
