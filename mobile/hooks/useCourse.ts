import { skipToken } from '@reduxjs/toolkit/query';
import { api, useGetCourseQuery, type Course } from '@/api/generated';
import { selectFavorite } from '@/store/selectors/favorites';
import { useAppSelector } from './useStore';

export type CourseProblem = 'notFound' | 'offline' | 'unreachable';

interface CourseLookup {
  course: Course | undefined;
  problem: CourseProblem | null;
  /** Only for the problem `unreachable`. */
  retry: () => void;
}

/** Takes the course from the search results, or requests it. Meanwhile a favourite's copy is used. */
export function useCourse(courseId: string): CourseLookup {
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const listedCourse = useAppSelector((state) =>
    state.results.search?.courses.find((course) => course.id === courseId),
  );
  const storedCourse = useAppSelector((state) => selectFavorite(state, courseId)?.course);
  const { currentData, error, isFetching } = api.endpoints.getCourse.useQueryState({
    id: courseId,
  });
  // A request that starts offline could fail after the phone reconnects, and not be repeated.
  const isRequested = !listedCourse && (isOnline || currentData !== undefined);
  const { refetch } = useGetCourseQuery(isRequested ? { id: courseId } : skipToken);

  const isNotFound = error !== undefined && 'status' in error && error.status === 404;
  const course = listedCourse ?? (isNotFound ? undefined : (currentData ?? storedCourse));

  function getProblem(): CourseProblem | null {
    if (course) return null;
    if (isNotFound) return 'notFound';
    if (!isOnline) return 'offline';
    return error && !isFetching ? 'unreachable' : null;
  }

  return { course, problem: getProblem(), retry: () => void refetch() };
}
