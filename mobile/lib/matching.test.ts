import * as fc from 'fast-check';
import { courses, type SlotRow } from '@/test/stubApi/fixtures';
import { filtersArbitrary, slotsArbitrary } from '@/test/support/arbitraries';
import { buildFilters, buildTeeTimes, minuteMs, nowMs, tomorrow } from '@/test/support/builders';
import type { DatedFilters } from './filters';
import { findMatchingTeeTimes } from './matching';
import { getLocalTime } from './slots';

function listMatchingTimes(slots: SlotRow[], changes: Partial<DatedFilters> = {}, atMs = nowMs) {
  const filters = buildFilters(changes);
  const teeTimes = buildTeeTimes(slots, courses.golfSur, filters.date);
  return findMatchingTeeTimes(teeTimes, courses.golfSur, filters, atMs).map(getLocalTime);
}

function buildOpenSlots(...times: string[]): SlotRow[] {
  return times.map((time) => [time, 50, 4]);
}

test('a slot exactly 15 minutes away does not match, and one a minute later does', () => {
  expect(listMatchingTimes(buildOpenSlots('07:15', '07:16'))).toEqual(['07:16']);
});

test('both ends of the window match', () => {
  const slots = buildOpenSlots('07:59', '08:00', '10:00', '10:01');

  const times = listMatchingTimes(slots, { timeFrom: '08:00', timeTo: '10:00' });

  expect(times).toEqual(['08:00', '10:00']);
});

test.each([
  [2, ['09:00']],
  [3, []],
  [4, ['09:00']],
])('a slot with 4 open that sells only to 2 or 4: a party of %d gets %j', (players, expected) => {
  const slots: SlotRow[] = [['09:00', 50, 4, { allowedPlayerCounts: [2, 4] }]];

  expect(listMatchingTimes(slots, { players })).toEqual(expected);
});

test('a listed party size does not match when fewer spots are open', () => {
  const slots: SlotRow[] = [['09:00', 50, 2, { allowedPlayerCounts: [2, 4] }]];

  expect(listMatchingTimes(slots, { players: 4 })).toEqual([]);
});

test('a tee time of another date does not match', () => {
  const teeTimes = buildTeeTimes(buildOpenSlots('09:00'), courses.golfSur, tomorrow);

  expect(findMatchingTeeTimes(teeTimes, courses.golfSur, buildFilters(), nowMs)).toEqual([]);
});

test('the cut-off uses elapsed time on a daylight-saving day', () => {
  const changes = { date: '2027-03-28' };
  const atMs = Date.parse('2027-03-28T05:50:00Z');

  expect(listMatchingTimes(buildOpenSlots('08:00', '08:10'), changes, atMs)).toEqual(['08:10']);
});

test("the window is in the course's local time", () => {
  const teeTimes = buildTeeTimes(buildOpenSlots('08:30', '16:30'), courses.scottsdale);
  const filters = buildFilters({ timeFrom: '08:00', timeTo: '10:00' });

  const matches = findMatchingTeeTimes(teeTimes, courses.scottsdale, filters, nowMs);

  expect(matches.map((match) => match.startsAt)).toEqual(['2027-01-14T08:30:00-07:00']);
});

test('a maximum price keeps equal prices, unknown prices and other currencies', () => {
  const slots: SlotRow[] = [
    ['08:00', 60, 4],
    ['09:00', 60.5, 4],
    ['10:00', null, 4],
    ['11:00', 900, 4, { currency: 'SEK' }],
  ];

  const times = listMatchingTimes(slots, { maxPrice: { amount: 60, currency: 'EUR' } });

  expect(times).toEqual(['08:00', '10:00', '11:00']);
});

test('the daylight filter keeps a late 9 holes and drops a late 18', () => {
  const slots: SlotRow[] = [...buildOpenSlots('13:00', '15:00'), ['15:10', 30, 4, { holes: 9 }]];

  expect(listMatchingTimes(slots, { daylightOnly: true })).toEqual(['13:00', '15:10']);
});

describe('for any tee sheet, filters and time of day', () => {
  const instantArbitrary = fc
    .integer({ min: -120, max: 600 })
    .map((minuteCount) => nowMs + minuteCount * minuteMs);

  test('the matches are exactly the tee times that satisfy every rule', () => {
    fc.assert(
      fc.property(slotsArbitrary, filtersArbitrary, instantArbitrary, (slots, filters, atMs) => {
        const expectedTimes = slots
          .filter(
            ([time, price, spotsOpen, fields]) =>
              time >= filters.timeFrom &&
              time <= filters.timeTo &&
              spotsOpen >= filters.players &&
              fields.allowedPlayerCounts.includes(filters.players) &&
              Date.parse(`2027-01-14T${time}+01:00`) - atMs > 15 * minuteMs &&
              [null, fields.holes].includes(filters.holes) &&
              (price ?? 0) <= (filters.maxPrice?.amount ?? Infinity),
          )
          .map(([time]) => time);

        expect(listMatchingTimes(slots, filters, atMs)).toEqual(expectedTimes.sort());
      }),
    );
  });

  test('the tee sheet is not modified', () => {
    fc.assert(
      fc.property(slotsArbitrary, filtersArbitrary, (slots, filters) => {
        const teeTimes = buildTeeTimes(slots);

        findMatchingTeeTimes(teeTimes, courses.golfSur, filters, nowMs);

        expect(teeTimes).toEqual(buildTeeTimes(slots));
      }),
    );
  });
});
