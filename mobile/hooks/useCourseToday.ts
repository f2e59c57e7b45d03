import { useMemo } from 'react';
import type { Course } from '@/api/generated';
import { getDateInZone } from '@/lib/dates';
import { selectNowMs } from '@/store/selectors/search';
import { useAppSelector } from './useStore';

export function useCourseToday(course: Course): string {
  const nowMs = useAppSelector(selectNowMs);
  return useMemo(() => getDateInZone(nowMs, course.timezone), [nowMs, course.timezone]);
}
