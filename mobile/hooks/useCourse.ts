import { skipToken } from '@reduxjs/toolkit/query';
import { useGetCourseQuery, useGetRouteQuery, type Course } from '@/api/generated';
import { getDistance, type Distance } from '@/lib/distance';
import { formatCoordinates, isSamePosition } from '@/lib/origin';
import { useAppSelector } from './useStore';

export type CourseProblem = 'notFound' | 'offline' | 'unreachable';

interface CourseLookup {
  course: Course | undefined;
  problem: CourseProblem | null;
  retry: () => void;
}

/** Takes the course from the search results, or requests it. */
export function useCourse(courseId: string): CourseLookup {
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const listedCourse = useAppSelector((state) =>
    state.results.search?.courses.find((course) => course.id === courseId),
  );
  const query = useGetCourseQuery(listedCourse ? skipToken : { id: courseId });
  const course = listedCourse ?? query.currentData;

  function getProblem(): CourseProblem | null {
    if (course) return null;
    if (!isOnline) return 'offline';
    if (!query.error || query.isFetching) return null;
    return 'status' in query.error && query.error.status === 404 ? 'notFound' : 'unreachable';
  }

  return { course, problem: getProblem(), retry: () => void query.refetch() };
}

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
