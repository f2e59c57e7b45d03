import { buildTeeTime, buildTeeTimes, nowMs } from '@/test/support/builders';
import { findOffer, listBookablePlayerCounts } from './offers';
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

describe('a slot whose price depends on the party size', () => {
  const teeTimes = buildTeeTimes([
    ['08:00', 70, 4, { allowedPlayerCounts: [1, 2] }],
    ['08:00', 55, 4, { allowedPlayerCounts: [4] }],
    ['08:00', 20, 4, { sideName: 'Back' }],
  ]);

  test.each([
    [2, 70],
    [3, undefined],
    [4, 55],
  ])('costs a party of %d players %s each', (players, expectedPrice) => {
    expect(findOffer(teeTimes, teeTimes[0], players, nowMs)?.pricePerPlayer).toBe(expectedPrice);
  });

  test('is bookable by the sizes of all its offers', () => {
    expect(listBookablePlayerCounts(teeTimes, teeTimes[0], nowMs)).toEqual([1, 2, 4]);
  });
});
