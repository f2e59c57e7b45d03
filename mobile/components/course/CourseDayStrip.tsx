import { useMemo, useState, type ReactNode } from 'react';
import type { Course } from '@/api/generated';
import { DayStrip } from '@/components/teeTimes/DayStrip';
import { useCourseDays } from '@/hooks/useCourseDays';
import { useCourseToday } from '@/hooks/useCourseToday';
import { useLocalization } from '@/hooks/useLocalization';
import { useCachedSheetLoading } from '@/hooks/useSheetLoading';
import { listSearchDates } from '@/lib/dates';
import { describeLowestPrice } from '@/lib/descriptions';
import type { DatedFilters } from '@/lib/filters';

const initialVisibleCount = 5;

interface CourseDayStripProps {
  course: Course;
  filters: DatedFilters;
  onSelect: (date: string) => void;
}

/** The day strip, with the lowest matching price of each day that is in view. */
export function CourseDayStrip({ course, filters, onSelect }: CourseDayStripProps): ReactNode {
  const localization = useLocalization();
  const today = useCourseToday(course);
  const dates = useMemo(() => listSearchDates(today), [today]);
  const days = useCourseDays(course, dates, filters);

  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const [visibleCount, setVisibleCount] = useState(initialVisibleCount);
  const otherVisibleDates = useMemo(
    () =>
      dates
        .slice(firstVisibleIndex, firstVisibleIndex + visibleCount)
        .filter((date) => date !== filters.date),
    [dates, firstVisibleIndex, visibleCount, filters.date],
  );
  useCachedSheetLoading(course.id, otherVisibleDates);

  function getCaption(date: string): string {
    const day = days.find((candidate) => candidate.date === date);
    if (day?.status === 'noneMatching') return localization.t('plan.none');
    return day?.lowestPrice ? describeLowestPrice(day.lowestPrice, course, localization) : '';
  }

  function setVisibleRange(firstIndex: number, count: number): void {
    setFirstVisibleIndex(firstIndex);
    setVisibleCount(count);
  }

  return (
    <DayStrip
      dates={dates}
      selectedDate={filters.date}
      onSelect={onSelect}
      getCaption={getCaption}
      onVisibleDatesChange={setVisibleRange}
    />
  );
}
