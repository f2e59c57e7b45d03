import { skipToken } from '@reduxjs/toolkit/query';
import { useGetRouteQuery, type Course } from '@/api/generated';
import { getDistance, type Distance } from '@/lib/distance';
import { formatCoordinates, isSamePosition } from '@/lib/origin';
import { useAppSelector } from './useStore';

/** The distance from the search origin. Null before the golfer has chosen one. */
export function useCourseDistance(course: Course): Distance | null {
  const origin = useAppSelector((state) => state.search.origin);
  const search = useAppSelector((state) => state.results.search);
  const isListed =
    origin !== null &&
    search !== null &&
    isSamePosition(search.origin, origin) &&
    search.courses.some(({ id }) => id === course.id);
  const { currentData: requestedRoute } = useGetRouteQuery(
    origin && !isListed
      ? { from: formatCoordinates(origin), to: formatCoordinates(course) }
      : skipToken,
  );
  return (
    origin && getDistance(origin, course, isListed ? search.routes[course.id] : requestedRoute)
  );
}
