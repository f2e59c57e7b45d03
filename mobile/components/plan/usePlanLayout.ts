import { useHasScrollingHeader } from '@/components/search/useHasScrollingHeader';
import { cardInset } from '@/components/ui/Card';
import { useColumnCount } from '@/components/ui/Grid';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { selectHighestPrice } from '@/store/selectors/results';

const minCellWidth = 59;

/** A long price, such as JP¥12,400, widens the cells so that it stays on one line. */
const priceCharacterWidth = 9;

export const planCellGap = 6;

/**
 * - `table`: one row of days per course, under a shared row of day names.
 * - `grid`: each cell names its day, since the days need several rows or the header scrolls away.
 * - `list`: one day per line, where large text leaves room for no more.
 */
export interface PlanLayout {
  kind: 'table' | 'grid' | 'list';
  columnCount: number;
}

export function usePlanLayout(dayCount: number): PlanLayout {
  const hasScrollingHeader = useHasScrollingHeader();
  const { formatMoney } = useLocalization();
  const priceLength = useAppSelector((state) => {
    const highestPrice = selectHighestPrice(state);
    return highestPrice ? formatMoney(highestPrice).length : 0;
  });
  const cellWidth = Math.max(minCellWidth, priceLength * priceCharacterWidth + planCellGap);
  const fittingCount = useColumnCount(cellWidth, dayCount, cardInset);
  if (fittingCount === dayCount && !hasScrollingHeader)
    return { kind: 'table', columnCount: dayCount };
  if (fittingCount === 1) return { kind: 'list', columnCount: 1 };
  return { kind: 'grid', columnCount: Math.ceil(dayCount / Math.ceil(dayCount / fittingCount)) };
}
