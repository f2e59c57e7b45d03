import * as fc from 'fast-check';
import type { SlotRow } from '@/test/stubApi/fixtures';
import { buildItem, buildTeeTimes } from '@/test/support/builders';
import { findCheapestDate } from './plan';
import { findLowestPrice, listPriceLimits } from './prices';

function buildRound(price: number | null, holes = 18): SlotRow {
  return ['09:00', price, 4, { holes }];
}

test.each([
  ['among 18-hole rounds', [buildRound(30, 9), buildRound(80), buildRound(60)], 60, 18],
  ['of 18 holes beside a longer round', [buildRound(95, 27), buildRound(60)], 60, 18],
  ['of a shorter round when there is no other', [buildRound(30, 9)], 30, 9],
  ['that is known', [buildRound(null), buildRound(80)], 80, 18],
])('the lowest price is the one %s', (_name, slots, amount, holes) => {
  expect(findLowestPrice(buildTeeTimes(slots))).toEqual({ amount, holes, currency: 'EUR' });
});

test('a 9-hole price does not replace an unknown 18-hole price', () => {
  expect(findLowestPrice(buildTeeTimes([buildRound(30, 9), buildRound(null)]))).toBeNull();
});

test('for any highest price, up to 20 whole limits cover it', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.5, max: 5_000_000, noNaN: true }), (highestAmount) => {
      const limits = listPriceLimits(highestAmount);

      expect(limits.length).toBeLessThanOrEqual(20);
      expect(limits.at(-1)).toBeGreaterThanOrEqual(highestAmount);
      expect(limits.every(Number.isInteger)).toBe(true);
    }),
  );
});

test.each([
  [
    'is the first with the lowest price',
    [[buildRound(70)], [buildRound(50)], [buildRound(50)]],
    '1',
  ],
  ['ignores a shorter round', [[buildRound(20, 9)], [buildRound(70)], [buildRound(50)]], '2'],
  ['ignores a longer round', [[buildRound(90, 27)], [buildRound(70)], [buildRound(50)]], '2'],
  ['is absent when all prices are equal', [[buildRound(50)], [buildRound(50)], []], null],
  ['is absent while a day is loading', [[buildRound(70)], [buildRound(50)], 'loading'], null],
])('the cheapest day %s', (_name, sheets, expectedDate) => {
  const days = sheets.map((sheet, index) => ({ ...buildItem('A', 1, sheet), date: `${index}` }));

  expect(findCheapestDate(days)).toBe(expectedDate);
});
