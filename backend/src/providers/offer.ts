import type { DateTime } from 'luxon';

/** One rate at one start, in provider-neutral form. */
export interface Offer {
  /** Course-local. */
  start: DateTime<true>;
  holes: number;
  sideName: string | null;
  /** Identifies junior, member and resident rates, which providers do not flag. */
  rateName?: string | null;
  /** Per player, in major units. Null when unknown. */
  price: number | null;
  spotsOpen: number;
  /** The party sizes that the rate is sold to, regardless of `spotsOpen`. */
  playerCounts: number[];
  bookingUrl: string | null;
}

export const allPlayerCounts = [1, 2, 3, 4];

interface PartyLimits {
  min?: number | null;
  max?: number | null;
  multiple?: number | null;
  allowed?: number[] | null;
}

/** The party sizes from 1 to 4 that satisfy every limit. A limit that is absent or 0 does not apply. */
export function listPlayerCounts({ min, max, multiple, allowed }: PartyLimits): number[] {
  return allPlayerCounts.filter(
    (count) =>
      (!min || count >= min) &&
      (!max || count <= max) &&
      (!multiple || count % multiple === 0) &&
      (!allowed || allowed.includes(count)),
  );
}
