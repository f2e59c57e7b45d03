import type { Course, Place } from '@/api/generated';
import { createDefaultFilters, type DatedFilters } from '@/lib/filters';
import { createLocalization } from '@/lib/localization';
import { createManualOrigin } from '@/lib/origin';
import { buildResultItem, type ResultItem } from '@/lib/results';
import type { LocalePreferences } from '@/services/types';
import { defaultNowMs, defaultPhoneState } from '../../../dev/fakes/phoneState';
import { courses, createCourse, createTeeTimes, places, type SlotRow } from '../stubApi/fixtures';

export const nowMs = defaultNowMs;
export const today = '2027-01-14';
export const tomorrow = '2027-01-15';
export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;

export function buildOrigin(place = places.marbella) {
  return createManualOrigin({ ...place, label: place.name });
}

export function buildFavorite(course: Course) {
  return { courseId: course.id, name: course.name, addedAt: new Date(nowMs).toISOString(), course };
}

export function buildPlaceDetails({ name, region, country, lat, lng, timezone }: Place) {
  return { label: name, name, area: `${region}, ${country}`, lat, lng, timezone };
}

export function buildCourseAlert({ id, name, timezone }: Course, filters = buildFilters()) {
  const target = { kind: 'course', courseId: id, name, timezone };
  return { id, target, filters, seenSlotKeys: [], createdAt: new Date(nowMs).toISOString() };
}

/** Live courses in a line north of Marbella, nearest first. */
export function buildCourses(count: number): Course[] {
  return Array.from({ length: count }, (_, index) =>
    createCourse({
      id: `course-${index + 1}`,
      name: `Course ${index + 1}`,
      lat: 36.52 + index * 0.001,
      lng: places.marbella.lng,
    }),
  );
}

export function buildFilters(changes: Partial<DatedFilters> = {}): DatedFilters {
  const defaults = createDefaultFilters({ defaultPlayers: 2, defaultRadiusKm: 25 });
  return { ...defaults, date: today, ...changes };
}

export function buildTeeTimes(slots: SlotRow[], course: Course = courses.golfSur, date = today) {
  return createTeeTimes(course, date, nowMs, slots);
}

export function buildTeeTime(...slot: SlotRow) {
  return buildTeeTimes([slot])[0];
}

export function buildLocalization(preferences: Partial<LocalePreferences> = {}) {
  return createLocalization({ ...defaultPhoneState, ...preferences }, null, 'Europe/Madrid');
}

/** `availability` is the day's tee sheet, or the reason that there is none. */
export function buildItem(
  name: string,
  meters: number,
  availability: SlotRow[] | 'contactOnly' | 'loading' | 'failed',
  criteria = { filters: buildFilters(), nowMs },
): ResultItem {
  const availabilityMode = availability === 'contactOnly' ? 'contactOnly' : 'live';
  const course = createCourse({ id: name, name, lat: 36.5, lng: -4.9, availabilityMode });
  const sheet = Array.isArray(availability)
    ? { teeTimes: buildTeeTimes(availability, course), fetchedAtMs: nowMs, receivedAtMs: nowMs }
    : null;
  const entry = { sheet, pendingRequestCount: 0, hasFailed: availability === 'failed' };
  const route = { meters, durationSeconds: 600 };
  return buildResultItem(course, buildOrigin(), route, entry, {
    ...criteria,
    isDisconnected: false,
  });
}
