import * as fc from 'fast-check';
import { courses } from '@/test/stubApi/fixtures';
import { filtersArbitrary, slotsArbitrary } from '@/test/support/arbitraries';
import { buildFilters, buildItem, buildTeeTimes, nowMs, tomorrow } from '@/test/support/builders';
import { findMatchingTeeTimes } from './matching';
import { explainNoMatch, isTodayOver } from './noMatch';

const course = courses.golfSur;

test.each([
  ['later', { timeTo: '12:00' }, { timeTo: '21:00' }],
  ['earlier', { timeFrom: '16:00' }, { timeFrom: '05:00' }],
  ['maxPrice', { maxPrice: { amount: 40, currency: 'EUR' } }, { maxPrice: null }],
  ['holes', { holes: 9 }, { holes: null }],
  ['daylight', { daylightOnly: true }, { daylightOnly: false }],
  ['partySize', { players: 4 }, { players: 3 }],
  ['severalFilters', { players: 4, holes: 9 }, { players: 3, holes: null }],
])('the reason is "%s" for filters %j', (reason, changes, change) => {
  const teeTimes = buildTeeTimes([['15:00', 50, 3]]);

  const explanation = explainNoMatch(teeTimes, course, buildFilters(changes), nowMs);

  expect(explanation).toMatchObject({ reason, change, startCount: 1 });
});

test('a date beyond the booking window says when booking opens', () => {
  const filters = buildFilters({ date: '2027-01-20' });

  expect(explainNoMatch([], courses.shortBookingWindow, filters, nowMs)).toEqual({
    reason: 'bookingNotOpen',
    opensOn: '2027-01-17',
    change: { date: '2027-01-17' },
  });
});

test('an empty sheet for today offers tomorrow', () => {
  const explanation = explainNoMatch([], courses.golfSur, buildFilters(), nowMs);

  expect(explanation).toEqual({ reason: 'noneLeftToday', change: { date: tomorrow } });
});

test.each([
  ['2027-01-17', courses.shortBookingWindow, { date: '2027-01-18' }],
  ['2027-01-28', courses.golfSur, null],
])('an empty sheet on %s offers the next searchable date', (date, emptyCourse, change) => {
  const explanation = explainNoMatch([], emptyCourse, buildFilters({ date }), nowMs);

  expect(explanation).toEqual({ reason: 'noOpenTimes', change });
});

test('any offered change of filters yields the number of starts that it states', () => {
  fc.assert(
    fc.property(slotsArbitrary, filtersArbitrary, (slots, filters) => {
      const teeTimes = buildTeeTimes(slots);
      const { change, startCount } = explainNoMatch(teeTimes, course, filters, nowMs);
      fc.pre(startCount !== undefined);

      const matches = findMatchingTeeTimes(teeTimes, course, { ...filters, ...change }, nowMs);

      expect(new Set(matches.map((match) => match.startsAt)).size).toBe(startCount);
    }),
  );
});

test.each([
  ['a time still matches', '14:00', [['16:00', 50, 4]], {}, false],
  ['a time is left for another party size', '14:00', [['16:00', 50, 1]], {}, false],
  ['a course is still loading', '18:00', 'loading', {}, false],
  ['the search is for tomorrow', '23:00', [], { date: tomorrow }, false],
  ['every time has passed', '18:00', [['16:00', 50, 4]], {}, true],
  ['the window has passed', '20:45', 'contactOnly', {}, true],
  ['the cut-off is after midnight', '23:50', 'loading', {}, true],
])('whether today is over when %s', (_name, time, availability, changes, expected) => {
  const filters = buildFilters(changes);
  const atMs = Date.parse(`2027-01-14T${time}+01:00`);
  const items = [buildItem('A', 1000, availability, { filters, nowMs: atMs })];

  expect(isTodayOver(items, filters, atMs, 'Europe/Madrid')).toBe(expected);
});
