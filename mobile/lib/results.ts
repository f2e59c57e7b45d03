import type { Course, Route, TeeTime } from '@/api/generated';
import {
  getAvailability,
  type AvailabilityContext,
  type AvailabilityEntry,
  type TeeSheet,
} from './availability';
import { getDistance, type Distance } from './distance';
import type { DatedFilters } from './filters';
import { findMatchingTeeTimes } from './matching';
import type { Origin } from './origin';
import { findLowestPrice, type RoundPrice } from './prices';

export type ResultStatus =
  'available' | 'loading' | 'noneMatching' | 'contactOnly' | 'unavailableError';

export interface CourseMatches {
  status: ResultStatus;
  /** The matching tee times, in start order. */
  teeTimes: TeeTime[];
  lowestPrice: RoundPrice | null;
  /** All of the date's tee times, matching or not. */
  sheet: TeeSheet | null;
}

export interface ResultItem extends CourseMatches {
  course: Course;
  distance: Distance;
}

export interface MatchCriteria extends AvailabilityContext {
  filters: DatedFilters;
}

export function isLive(course: Course): boolean {
  return course.availabilityMode === 'live';
}

export function listLiveCourseIds(courses: Course[]): string[] {
  return courses.filter(isLive).map((course) => course.id);
}

export function matchCourse(
  course: Course,
  entry: AvailabilityEntry | undefined,
  criteria: MatchCriteria,
): CourseMatches {
  const noMatches = { teeTimes: [], lowestPrice: null, sheet: null };
  if (!isLive(course)) return { ...noMatches, status: 'contactOnly' };

  const availability = getAvailability(entry, criteria);
  if (availability.status !== 'loaded') {
    const status = availability.status === 'failed' ? 'unavailableError' : 'loading';
    return { ...noMatches, status };
  }

  const { sheet } = availability;
  const teeTimes = findMatchingTeeTimes(sheet.teeTimes, course, criteria.filters, criteria.nowMs);
  const status = teeTimes.length > 0 ? 'available' : 'noneMatching';
  return { status, teeTimes, lowestPrice: findLowestPrice(teeTimes), sheet };
}

export function buildResultItem(
  course: Course,
  origin: Origin,
  route: Route | undefined,
  entry: AvailabilityEntry | undefined,
  criteria: MatchCriteria,
): ResultItem {
  const distance = getDistance(origin, course, route);
  return { course, distance, ...matchCourse(course, entry, criteria) };
}
