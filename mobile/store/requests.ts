import {
  api,
  type Course,
  type CourseAvailability,
  type ListCoursesApiArg,
  type ListCourseTeeTimesApiArg,
  type Route,
} from '@/api/generated';
import { formatCoordinates } from '@/lib/origin';
import type { Coordinates } from '@/services/types';
import type { AppThunk } from './types';

// Each request resolves to null when it fails, times out or is aborted.

const untracked = { track: false };

async function awaitReply<Reply>(
  request: Promise<{ data?: Reply }> & { abort: () => void },
  signal: AbortSignal | undefined,
): Promise<Reply | null> {
  const abortRequest = (): void => request.abort();
  signal?.addEventListener('abort', abortRequest);
  const { data } = await request;
  signal?.removeEventListener('abort', abortRequest);
  return signal?.aborted ? null : (data ?? null);
}

export function requestCourses(
  area: ListCoursesApiArg,
  signal?: AbortSignal,
): AppThunk<Promise<Course[] | null>> {
  return (dispatch) =>
    awaitReply(dispatch(api.endpoints.listCourses.initiate(area, untracked)), signal);
}

export function requestCourse(id: string): AppThunk<Promise<Course | null>> {
  return async (dispatch) => {
    const options = { subscribe: false, forceRefetch: true };
    const { data } = await dispatch(api.endpoints.getCourse.initiate({ id }, options));
    return data ?? null;
  };
}

/** Resolves to the routes by course id. A course without a road route is absent. */
export function requestRoutes(
  origin: Coordinates,
  courses: Course[],
  signal: AbortSignal,
): AppThunk<Promise<Record<string, Route> | null>> {
  return async (dispatch) => {
    const query = { from: formatCoordinates(origin), to: courses.map(formatCoordinates).join(';') };
    const request = dispatch(api.endpoints.listRoutes.initiate(query, untracked));
    const routes = await awaitReply(request, signal);
    if (!routes) return null;
    return Object.fromEntries(
      courses.flatMap((course, index) => (routes[index] ? [[course.id, routes[index]]] : [])),
    );
  };
}

export function requestCachedSheets(
  courseIds: string[],
  date: string,
  signal?: AbortSignal,
): AppThunk<Promise<CourseAvailability[] | null>> {
  return (dispatch) => {
    const query = { date, courseIds: courseIds.join(',') };
    return awaitReply(
      dispatch(api.endpoints.listCachedTeeTimes.initiate(query, untracked)),
      signal,
    );
  };
}

export function requestSheet(
  query: ListCourseTeeTimesApiArg,
  signal?: AbortSignal,
): AppThunk<Promise<CourseAvailability | null>> {
  return async (dispatch, _getState, { services }) => {
    const request = dispatch(api.endpoints.listCourseTeeTimes.initiate(query, untracked));
    const teeTimes = await awaitReply(request, signal);
    if (!teeTimes) return null;
    const fetchedAt = teeTimes[0]?.fetchedAt ?? new Date(services.clock.getNowMs()).toISOString();
    return { courseId: query.id, fetchedAt, teeTimes };
  };
}
