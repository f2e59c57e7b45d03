import * as fc from 'fast-check';
import { nowMs, today } from '@/test/support/builders';
import {
  addDays,
  addMinutes,
  clampSearchDate,
  getDateInZone,
  getTimeInZone,
  listDates,
  listSearchDates,
} from './dates';

test.each([
  ['Europe/Madrid', '2027-01-14T23:30:00+01:00'],
  ['America/Phoenix', '2027-01-14T23:30:00-07:00'],
  ['Pacific/Auckland', '2027-01-14T23:30:00+13:00'],
])('at 23:30 in %s the date is still today', (timeZone, instant) => {
  expect(getDateInZone(Date.parse(instant), timeZone)).toBe('2027-01-14');
});

test('at 01:00 in Madrid it is still the previous day in Scottsdale', () => {
  const instantMs = Date.parse('2027-01-15T01:00:00+01:00');

  expect(getDateInZone(instantMs, 'America/Phoenix')).toBe('2027-01-14');
});

test('the wall-clock time skips an hour when daylight saving starts', () => {
  const instantsMs = ['2027-03-28T00:59:00Z', '2027-03-28T01:00:00Z'].map(Date.parse);

  expect(instantsMs.map((ms) => getTimeInZone(ms, 'Europe/Madrid'))).toEqual(['01:59', '03:00']);
});

test.each([
  ['a daylight-saving day', '2027-03-27', ['2027-03-27', '2027-03-28', '2027-03-29']],
  ['a leap day', '2028-02-28', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['a new year', '2027-12-31', ['2027-12-31', '2028-01-01', '2028-01-02']],
])('dates are consecutive across %s', (_name, firstDate, expectedDates) => {
  expect(listDates(firstDate, 3, firstDate)).toEqual(expectedDates);
});

test('the searchable dates are today and the next 14 days', () => {
  const dates = listSearchDates(today);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([15, today, '2027-01-28']);
});

test('a list of dates ends at the last searchable date', () => {
  expect(listDates('2027-01-27', 7, today)).toEqual(['2027-01-27', '2027-01-28']);
});

test('a null date means today', () => {
  expect(clampSearchDate(null, today)).toBe(today);
});

test('any date is clamped to the nearest searchable date', () => {
  fc.assert(
    fc.property(fc.integer({ min: -400, max: 400 }), (dayOffset) => {
      const expectedIndex = Math.min(Math.max(dayOffset, 0), 14);

      const date = clampSearchDate(addDays(today, dayOffset), today);

      expect(date).toBe(listSearchDates(today)[expectedIndex]);
    }),
  );
});

test('adding minutes carries into the hour', () => {
  expect([addMinutes('09:30', 30), addMinutes('10:00', -30)]).toEqual(['10:00', '09:30']);
});

test("a time zone that the phone does not know falls back to the phone's", () => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  expect(getDateInZone(nowMs, 'Europe/Unlisted')).toBe(getDateInZone(nowMs, timeZone));
  expect(getTimeInZone(nowMs, 'Europe/Unlisted')).toBe(getTimeInZone(nowMs, timeZone));
});
