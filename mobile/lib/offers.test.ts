import { buildTeeTimes, nowMs } from '@/test/support/builders';
import { findOffer, listBookablePlayerCounts } from './offers';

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
