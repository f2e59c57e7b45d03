import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Course } from '@/api/generated';
import type { Filters } from '@/lib/filters';
import type { PlanDay } from '@/lib/plan';
import { matchCourse } from '@/lib/results';
import { selectIsDisconnected } from '@/store/selectors/results';
import { selectNowMs } from '@/store/selectors/search';
import { selectAvailabilityEntry } from '@/store/slices/availability';
import { useAppSelector } from './useStore';

/** Matches one course against `filters` on each of `dates`, from what has been loaded. */
export function useCourseDays(course: Course, dates: string[], filters: Filters): PlanDay[] {
  const nowMs = useAppSelector(selectNowMs);
  const isDisconnected = useAppSelector(selectIsDisconnected);
  const entries = useAppSelector(
    (state) => dates.map((date) => selectAvailabilityEntry(state, course.id, date)),
    shallowEqual,
  );

  return useMemo(
    () =>
      dates.map((date, index) => {
        const criteria = { filters: { ...filters, date }, nowMs, isDisconnected };
        return { date, ...matchCourse(course, entries[index], criteria) };
      }),
    [course, dates, entries, filters, nowMs, isDisconnected],
  );
}
