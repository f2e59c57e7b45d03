import { buildTeeTime, buildTeeTimes } from '@/test/support/builders';
import {
  compareTeeTimes,
  getLocalTime,
  pickDistinctStarts,
  pickNearestAlternatives,
} from './slots';

test('each distinct start is represented by its longest round', () => {
  const teeTimes = buildTeeTimes([
    ['08:00', 30, 4, { holes: 9 }],
    ['08:00', 60, 4],
    ['08:10', 30, 4, { holes: 9 }],
  ]);

  const starts = pickDistinctStarts(teeTimes.sort(compareTeeTimes));

  expect(starts.map((start) => `${getLocalTime(start)}/${start.holes}`)).toEqual([
    '08:00/18',
    '08:10/9',
  ]);
});

test('the alternatives are the nearest other starts of the same length, in start order', () => {
  const teeTimes = buildTeeTimes([
    ['08:00', 60, 4],
    ['09:30', 60, 4],
    ['10:00', 60, 4],
    ['10:05', 30, 4, { holes: 9 }],
    ['10:10', 60, 4],
  ]);

  const alternatives = pickNearestAlternatives(teeTimes, buildTeeTime('10:00', 60, 4), 2);

  expect(alternatives.map(getLocalTime)).toEqual(['09:30', '10:10']);
});
