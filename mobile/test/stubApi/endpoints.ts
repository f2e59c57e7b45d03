import { getDistance } from 'geolib';
import type { Course, Place, Problem, TeeTime } from '@/api/generated';
import { courses, createTeeTimes, credits, places, type SlotRow } from './fixtures';
import { createRoute, findCourses, findPlaces, parsePosition, type Query } from './search';

/** What the stub serves. A test may change any field at any time. */
export interface StubData {
  courses: Course[];
  places: Place[];
  /** Replaces a course's daily tee sheet. */
  slotsByCourseId: Record<string, SlotRow[] | ((date: string) => SlotRow[])>;
  /** Courses whose provider fails: 502 on their own request, and absent from the batch. */
  failingCourseIds: string[];
  /** Courses with no road route: null in `/routes`. */
  unroutableCourseIds: string[];
  /** Courses that the `/teetimes` batch reports as cached. */
  cachedCourseIds: string[] | 'all';
  getNowMs: () => number;
}

export interface StubRequest {
  endpoint: Endpoint;
  courseId?: string;
  query: Query;
}

export interface Reply {
  status: number;
  body: unknown;
}

export function createStubData(getNowMs: () => number): StubData {
  return {
    courses: Object.values(courses),
    places: Object.values(places),
    slotsByCourseId: {},
    failingCourseIds: [courses.providerDown.id],
    unroutableCourseIds: [courses.contactOnly.id],
    cachedCourseIds: [],
    getNowMs,
  };
}

export function createProblem(status: number, code: Problem['code']): Reply {
  return { status, body: { code, status, title: code, detail: `The stub replied ${code}.` } };
}

function createSuccess(body: unknown): Reply {
  return { status: 200, body };
}

function findCourse(data: StubData, courseId?: string): Course | undefined {
  return data.courses.find((course) => course.id === courseId);
}

function listTeeTimes(data: StubData, course: Course, date: string): TeeTime[] {
  const override = data.slotsByCourseId[course.id];
  const slots = typeof override === 'function' ? override(date) : override;
  return createTeeTimes(course, date, data.getNowMs(), slots);
}

function isCached(data: StubData, { id, availabilityMode }: Course): boolean {
  if (availabilityMode !== 'live' || data.failingCourseIds.includes(id)) return false;
  return data.cachedCourseIds === 'all' || data.cachedCourseIds.includes(id);
}

function isRoutable(data: StubData, destination: string): boolean {
  const position = parsePosition(destination);
  const course = data.courses.find((item) => getDistance(item, position) <= 1);
  return !course || !data.unroutableCourseIds.includes(course.id);
}

/** The paths of `openapi.json` that the app calls. */
export const endpoints = [
  '/courses',
  '/courses/{id}',
  '/courses/{id}/teetimes',
  '/teetimes',
  '/places',
  '/route',
  '/routes',
  '/credits',
] as const;

export type Endpoint = (typeof endpoints)[number];

export function createReply(data: StubData, { endpoint, courseId, query }: StubRequest): Reply {
  const { date = '', courseIds = '', q = '', from = '', to = '' } = query;
  const course = findCourse(data, courseId);

  switch (endpoint) {
    case '/courses':
      return createSuccess(findCourses(data.courses, query));
    case '/courses/{id}':
      return course ? createSuccess(course) : createProblem(404, 'courseNotFound');
    case '/courses/{id}/teetimes':
      if (!course) return createProblem(404, 'courseNotFound');
      if (course.availabilityMode !== 'live') return createProblem(404, 'courseNotLive');
      if (data.failingCourseIds.includes(course.id)) return createProblem(502, 'providerFailed');
      return createSuccess(listTeeTimes(data, course, date));
    case '/teetimes':
      return createSuccess(
        data.courses
          .filter((item) => courseIds.split(',').includes(item.id) && isCached(data, item))
          .map((item) => ({
            courseId: item.id,
            fetchedAt: new Date(data.getNowMs()).toISOString(),
            teeTimes: listTeeTimes(data, item, date),
          })),
      );
    case '/places':
      if (q.length < 2) return createProblem(400, 'invalidParameter');
      return createSuccess(findPlaces(data.places, q));
    case '/route':
      if (!isRoutable(data, to)) return createProblem(404, 'routeNotFound');
      return createSuccess(createRoute(from, to));
    case '/routes':
      return createSuccess(
        to.split(';').map((item) => (isRoutable(data, item) ? createRoute(from, item) : null)),
      );
    case '/credits':
      return createSuccess(credits);
  }
}
