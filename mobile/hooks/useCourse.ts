import { skipToken } from '@reduxjs/toolkit/query';
import { useGetCourseQuery, type Course } from '@/api/generated';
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
