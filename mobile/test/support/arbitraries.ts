import * as fc from 'fast-check';
import type { DatedFilters } from '@/lib/filters';
import type { SlotRow } from '../stubApi/fixtures';
import { buildFilters, minuteMs } from './builders';

function formatMinuteOfDay(minuteOfDay: number): string {
  return new Date(minuteOfDay * minuteMs).toISOString().slice(11, 16);
}

/** Ten-minute steps from 05:00 to 21:00, so that starts often equal a window's end. */
const timeArbitrary = fc.integer({ min: 30, max: 126 }).map((step) => formatMinuteOfDay(step * 10));

export const slotsArbitrary: fc.Arbitrary<SlotRow[]> = fc.array(
  fc.tuple(
    timeArbitrary,
    fc.option(fc.integer({ min: 10, max: 120 })),
    fc.integer({ min: 0, max: 4 }),
    fc.record({
      holes: fc.constantFrom(9, 18),
      allowedPlayerCounts: fc.subarray([1, 2, 3, 4], { minLength: 1 }),
    }),
  ),
  { maxLength: 10 },
);

export const filtersArbitrary: fc.Arbitrary<DatedFilters> = fc
  .record({
    times: fc.tuple(timeArbitrary, timeArbitrary).map((times) => [...times].sort()),
    players: fc.integer({ min: 1, max: 4 }),
    holes: fc.constantFrom(null, null, 9, 18),
    maxPrice: fc.constantFrom(null, { amount: 80, currency: 'EUR' }),
  })
  .map(({ times: [timeFrom, timeTo], ...changes }) =>
    buildFilters({ timeFrom, timeTo, ...changes }),
  );
