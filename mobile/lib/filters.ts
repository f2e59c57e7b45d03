import { z } from 'zod';

export const courseTypes = ['eighteen', 'nine', 'par3', 'executive', 'pitchPutt'] as const;
export const typeFilters = [...courseTypes, 'unknown'] as const;
export const playerCounts = [1, 2, 3, 4] as const;
export const roundLengths = [9, 18] as const;

export const fullDayWindow = { timeFrom: '05:00', timeTo: '21:00' };
export const timeStepMinutes = 30;
export const timePresets = {
  morning: { timeFrom: '05:00', timeTo: '12:00' },
  afternoon: { timeFrom: '12:00', timeTo: '16:00' },
  twilight: { timeFrom: '16:00', timeTo: '21:00' },
};

/** Switches off every filter on tee times but the date and the party size. */
export const noTimeLimits = { ...fullDayWindow, holes: null, maxPrice: null, daylightOnly: false };

export const minRadiusKm = 5;
export const maxRadiusKm = 100;
export const maxCourseCount = 100;

export const playerCountSchema = z.int().min(1).max(4);
export const radiusKmSchema = z.number().min(minRadiusKm).max(maxRadiusKm);

const filtersSchema = z.object({
  /** Null means today at the origin, so that an open search follows the date past midnight. */
  date: z.iso.date().nullable(),
  timeFrom: z.iso.time(),
  timeTo: z.iso.time(),
  players: playerCountSchema,
  types: z.array(z.enum(typeFilters)),
  includePrivate: z.boolean(),
  radiusKm: radiusKmSchema,
  holes: z.literal(roundLengths).nullable(),
  maxPrice: z.object({ amount: z.number(), currency: z.string() }).nullable(),
  daylightOnly: z.boolean(),
});

export const datedFiltersSchema = filtersSchema.extend({ date: z.iso.date() });

export type TypeFilter = (typeof typeFilters)[number];
export type Filters = z.infer<typeof filtersSchema>;
export type DatedFilters = z.infer<typeof datedFiltersSchema>;

export interface FilterDefaults {
  defaultPlayers: number;
  defaultRadiusKm: number;
}

export function createDefaultFilters(defaults: FilterDefaults): Filters {
  return {
    date: null,
    ...noTimeLimits,
    players: defaults.defaultPlayers,
    types: [],
    includePrivate: false,
    radiusKm: defaults.defaultRadiusKm,
  };
}

/**
 * Most courses without a listed type have 9 or 18 holes, so the first choice of either type also
 * selects `unknown`.
 */
export function toggleTypeFilter(selectedTypes: TypeFilter[], type: TypeFilter): TypeFilter[] {
  if (selectedTypes.includes(type)) return selectedTypes.filter((selected) => selected !== type);

  const isFullSize = (candidate: TypeFilter): boolean => ['eighteen', 'nine'].includes(candidate);
  const addsUnknown = isFullSize(type) && !selectedTypes.some(isFullSize);
  const nextTypes = [...selectedTypes, type, ...(addsUnknown ? ['unknown'] : [])];
  return typeFilters.filter((candidate) => nextTypes.includes(candidate));
}

export function widenRadius(radiusKm: number): number {
  return Math.min(radiusKm * 2, maxRadiusKm);
}

export function narrowRadius(radiusKm: number): number {
  return Math.max(Math.round(radiusKm / 2), minRadiusKm);
}
