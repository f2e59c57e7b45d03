import { cardInset } from '@/components/ui/Card';
import { useColumnCount } from '@/components/ui/Grid';
import { useLayout } from '@/hooks/useLayout';

const minCellWidth = 59;

export const planCellGap = 6;

/**
 * - `table`: one row of days per course, under a shared row of day names.
 * - `grid`: too many days for one row, so each cell names its day.
 * - `list`: one day per line, for large text.
 */
export interface PlanLayout {
  kind: 'table' | 'grid' | 'list';
  columnCount: number;
}

export function usePlanLayout(dayCount: number): PlanLayout {
  const { isLargeText } = useLayout();
  const fittingCount = useColumnCount(minCellWidth, dayCount, cardInset);
  if (isLargeText) return { kind: 'list', columnCount: 1 };
  if (fittingCount === dayCount) return { kind: 'table', columnCount: dayCount };
  return { kind: 'grid', columnCount: Math.ceil(dayCount / Math.ceil(dayCount / fittingCount)) };
}
