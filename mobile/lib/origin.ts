import { z } from 'zod';
import type { Coordinates } from '@/services/types';

export const namedPlaceSchema = z.object({
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  timezone: z.string(),
});

/** The label of a `device` origin is empty. */
export const originSchema = namedPlaceSchema.extend({ source: z.enum(['device', 'manual']) });

export type NamedPlace = z.infer<typeof namedPlaceSchema>;
export type Origin = z.infer<typeof originSchema>;

/** Three decimals are about 110 m: enough for a search, too coarse to identify a house. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function createDeviceOrigin(position: Coordinates, timezone: string): Origin {
  return { ...roundCoordinates(position), label: '', timezone, source: 'device' };
}

export function createManualOrigin(place: NamedPlace): Origin {
  const { label, timezone } = place;
  return { ...roundCoordinates(place), label, timezone, source: 'manual' };
}

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)},${lng.toFixed(5)}`;
}
