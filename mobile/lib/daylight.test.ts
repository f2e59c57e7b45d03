import * as fc from 'fast-check';
import { courses, createCourse } from '@/test/stubApi/fixtures';
import { buildTeeTime, buildTeeTimes, minuteMs, today } from '@/test/support/builders';
import { addDays, getNoonMs, getTimeInZone } from './dates';
import { estimateFinishMs, finishesInDaylight, getDaylight, getLeaveByMs } from './daylight';

function createCourseAt(lat: number, lng: number, timezone: string) {
  return createCourse({ id: timezone, name: timezone, lat, lng, timezone });
}

const tromso = createCourseAt(69.65, 18.96, 'Europe/Oslo');
const reykjavik = createCourseAt(64.15, -21.94, 'Atlantic/Reykjavik');
const apia = createCourseAt(-13.83, -171.77, 'Pacific/Apia');

test.each([
  ['Marbella in winter', courses.golfSur, today, '2027-01-14T18:26+01:00'],
  ['Marbella on a daylight-saving day', courses.golfSur, '2027-03-28', '2027-03-28T20:38+02:00'],
  ['Scottsdale', courses.scottsdale, today, '2027-01-14T17:42-07:00'],
  ['Reykjavik, after midnight', reykjavik, '2027-06-21', '2027-06-22T00:03Z'],
  ['Apia, whose zone is across the date line', apia, today, '2027-01-14T19:03+13:00'],
])('the sunset in %s is right to 5 minutes', (_name, course, date, expectedSunset) => {
  const { sunsetMs } = getDaylight(course, date);

  expect(Math.abs(sunsetMs - Date.parse(expectedSunset))).toBeLessThan(5 * minuteMs);
});

test.each([
  ['polarDay', '2027-06-21', '21:00', true],
  ['polarNight', '2027-12-21', '10:00', false],
])('Tromsø has a %s on %s, and a round at %s has daylight: %s', (kind, date, time, expected) => {
  const [teeTime] = buildTeeTimes([[time, 50, 4]], tromso, date);

  const daylight = getDaylight(tromso, date);

  expect(daylight).toEqual({ kind });
  expect(finishesInDaylight(teeTime, tromso, daylight)).toBe(expected);
});

test('any latitude and date has a sunset after solar noon, or lies in a polar region', () => {
  const latArbitrary = fc.integer({ min: -89, max: 89 });
  fc.assert(
    fc.property(latArbitrary, fc.nat(365), (lat, dayOffset) => {
      const date = addDays(today, dayOffset);

      const daylight = getDaylight(createCourseAt(lat, 0, 'UTC'), date);

      const isPlausible =
        daylight.kind === 'sunset'
          ? daylight.sunsetMs > getNoonMs(date, 'UTC') - 20 * minuteMs
          : Math.abs(lat) >= 65;
      expect(isPlausible).toBe(true);
    }),
  );
});

test.each([
  ['eighteen', 18, '12:15'],
  ['eighteen', 9, '10:10'],
  ['pitchPutt', 9, '09:00'],
  [null, 18, '12:15'],
])('on a course of type %s, %d holes from 08:00 end at about %s', (type, holes, expectedTime) => {
  const teeTime = buildTeeTime('08:00', 50, 4, { holes });

  const finishMs = estimateFinishMs(teeTime, { ...courses.golfSur, type });

  expect(getTimeInZone(finishMs, 'Europe/Madrid')).toBe(expectedTime);
});

test('the departure allows for the drive and the check-in, rounded down', () => {
  const leaveByMs = getLeaveByMs(buildTeeTime('09:00', 50, 4), 11 * 60);

  expect(getTimeInZone(leaveByMs, 'Europe/Madrid')).toBe('08:15');
});
