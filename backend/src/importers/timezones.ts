import { find } from 'geo-tz/all';
import type { Position } from '../geometry.ts';

/** Undefined at sea, where geo-tz returns only a nautical zone. */
export function findLandTimezone({ lat, lng }: Position): string | undefined {
  return find(lat, lng).find((timezone) => !timezone.startsWith('Etc/'));
}
