import { useMemo } from 'react';
import type { Course } from '@/api/generated';
import type { DatedFilters } from '@/lib/filters';
import { listLiveCourseIds, matchCourse, type CourseMatches } from '@/lib/results';
import { priorities } from '@/store/availabilityLoads';
import { selectIsDisconnected } from '@/store/selectors/results';
import { selectNowMs } from '@/store/selectors/search';
import { selectAvailabilityEntry } from '@/store/slices/availability';
import { useSheetLoading } from './useSheetLoading';
import { useAppSelector } from './useStore';

/** Loads one course's sheet for `filters.date`, and matches it. */
export function useCourseDay(course: Course, filters: DatedFilters): CourseMatches {
  const courseIds = useMemo(() => listLiveCourseIds([course]), [course]);
  const dates = useMemo(() => [filters.date], [filters.date]);
  useSheetLoading(courseIds, dates, priorities.openedScreen);

  const nowMs = useAppSelector(selectNowMs);
  const isDisconnected = useAppSelector(selectIsDisconnected);
  const entry = useAppSelector((state) => selectAvailabilityEntry(state, course.id, filters.date));
  return matchCourse(course, entry, { filters, nowMs, isDisconnected });
}
