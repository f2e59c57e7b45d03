import type { ListCoursesApiArg } from '@/api/generated';
import type { Coordinates } from '@/services/types';
import type { Filters } from './filters';

/** The part of a search that decides which courses it finds. */
export function getSearchArea(origin: Coordinates, filters: Filters): ListCoursesApiArg {
  return {
    lat: origin.lat,
    lng: origin.lng,
    radiusKm: filters.radiusKm,
    types: filters.types.join(',') || undefined,
    includePrivate: filters.includePrivate || undefined,
  };
}

export function getSearchAreaKey(origin: Coordinates, filters: Filters): string {
  return JSON.stringify(getSearchArea(origin, filters));
}
