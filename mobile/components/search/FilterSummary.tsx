import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { IconText } from '@/components/ui/IconText';
import { Tile } from '@/components/ui/Tile';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { describeCourseFilters, describeDate, describeTimeFilters } from '@/lib/descriptions';
import { joinSummary } from '@/lib/joinText';
import { selectMatchCriteria } from '@/store/selectors/results';
import { selectDatedFilters, selectPlanDates, selectToday } from '@/store/selectors/search';

/** The chip that summarises the filters of one tab, and opens the Filters sheet. */
export function FilterSummary({ mode }: { mode: 'results' | 'plan' | 'favorites' }): ReactNode {
  const router = useRouter();
  const localization = useLocalization();
  const { t, formatDateRange } = localization;
  const filters = useAppSelector((state) =>
    mode === 'results' ? selectMatchCriteria(state).filters : selectDatedFilters(state),
  );
  const today = useAppSelector(selectToday);
  const lastPlanDate = useAppSelector(selectPlanDates).at(-1) ?? filters.date;

  const summary = joinSummary([
    mode === 'plan' && lastPlanDate !== filters.date
      ? formatDateRange(filters.date, lastPlanDate)
      : describeDate(filters.date, today, localization),
    ...describeTimeFilters(filters, localization),
    ...(mode === 'favorites' ? [] : describeCourseFilters(filters, localization)),
  ]);
  return (
    <Tile
      isHighlighted
      label={t('search.filtersLabel', { summary })}
      onPress={() => router.navigate({ pathname: '/filters', params: { mode } })}
    >
      <IconText icon="options-outline" text={summary} variant="control" color="accent" />
    </Tile>
  );
}
