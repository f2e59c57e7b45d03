import { cardInset } from '@/components/ui/Card';
import { useColumnCount } from '@/components/ui/Grid';
import { useLayout } from '@/hooks/useLayout';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { selectHighestPrice } from '@/store/selectors/results';

const minCellWidth = 59;

/** A long price, such as JP¥12,400, widens the cells so that it stays on one line. */
const priceCharacterWidth = 9;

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
  const { formatMoney } = useLocalization();
  const priceLength = useAppSelector((state) => {
    const highestPrice = selectHighestPrice(state);
    return highestPrice ? formatMoney(highestPrice).length : 0;
  });
  const cellWidth = Math.max(minCellWidth, priceLength * priceCharacterWidth + planCellGap);
  const fittingCount = useColumnCount(cellWidth, dayCount, cardInset);
  if (isLargeText) return { kind: 'list', columnCount: 1 };
  if (fittingCount === dayCount) return { kind: 'table', columnCount: dayCount };
  return { kind: 'grid', columnCount: Math.ceil(dayCount / Math.ceil(dayCount / fittingCount)) };
}
