import { getDistance } from 'geolib';
import type { Course, Place, Route } from '@/api/generated';
import type { Coordinates } from '@/services/types';

const maxCourseCount = 100;
const maxPlaceCount = 10;
/** Differs from the app's estimate of 1.3, so a test can distinguish the two. */
const roadFactor = 1.28;
const metersPerSecond = 12;

export type Query = Record<string, string | undefined>;

export function findCourses(courses: Course[], query: Query): Course[] {
  const origin = { lat: Number(query.lat), lng: Number(query.lng) };
  const radiusMeters = Number(query.radiusKm ?? 25) * 1000;
  const types = query.types ? query.types.split(',') : null;
  const isListed = (course: Course): boolean =>
    query.includePrivate === 'true' ||
    course.access !== 'private' ||
    course.availabilityMode === 'live';

  return courses
    .filter((course) => getDistance(origin, course) <= radiusMeters)
    .filter((course) => !types || types.includes(course.type ?? 'unknown'))
    .filter(isListed)
    .sort((first, second) => getDistance(origin, first) - getDistance(origin, second))
    .slice(0, maxCourseCount);
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

export function findPlaces(places: Place[], text: string): Place[] {
  return places
    .filter((place) => foldText(place.name).includes(foldText(text)))
    .slice(0, maxPlaceCount);
}

export function parsePosition(text: string): Coordinates {
  const [lat, lng] = text.split(',');
  return { lat: Number(lat), lng: Number(lng) };
}

/** `from` and `to` are "lat,lng". */
export function createRoute(from: string, to: string): Route {
  const meters = Math.round(getDistance(parsePosition(from), parsePosition(to)) * roadFactor);
  return { meters, durationSeconds: Math.round(meters / metersPerSecond) };
}
