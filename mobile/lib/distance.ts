import type { Route } from '@/api/generated';
import type { Coordinates } from '@/services/types';

const earthRadiusMeters = 6_371_000;
const roadDetourFactor = 1.3;

export type Units = 'km' | 'mi';

export const metersPerUnit: Record<Units, number> = { km: 1000, mi: 1609.344 };

export interface Distance {
  meters: number;
  approximate: boolean;
  /** Driving time. Null when the distance is approximate. */
  durationSeconds: number | null;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getGreatCircleMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * earthRadiusMeters * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function getDistance(from: Coordinates, to: Coordinates, route?: Route): Distance {
  if (route) return { ...route, approximate: false };
  const meters = getGreatCircleMeters(from, to) * roadDetourFactor;
  return { meters, approximate: true, durationSeconds: null };
}
