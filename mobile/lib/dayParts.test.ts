import { courses } from '@/test/stubApi/fixtures';
import { buildTeeTimes, today } from '@/test/support/builders';
import { getDaylight } from './daylight';
import { groupByDayPart } from './dayParts';
import { getLocalTime } from './slots';

test('a day is grouped into morning, afternoon and rounds that end after sunset', () => {
  const teeTimes = buildTeeTimes(['11:59', '12:00', '15:00'].map((time) => [time, 50, 4]));

  const groups = groupByDayPart(teeTimes, courses.golfSur, getDaylight(courses.golfSur, today));

  expect(groups.map((group) => [group.dayPart, ...group.teeTimes.map(getLocalTime)])).toEqual([
    ['morning', '11:59'],
    ['afternoon', '12:00'],
    ['twilight', '15:00'],
  ]);
});
