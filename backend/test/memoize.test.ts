import { expect, test, vi } from 'vitest';
import { memoize } from '../src/memoize.ts';

test('computes each list of arguments once', () => {
  const addNumbers = vi.fn((left, right) => left + right);
  const addOnce = memoize(addNumbers);

  expect([addOnce(1, 23), addOnce(12, 3), addOnce(1, 23)]).toEqual([24, 15, 24]);
  expect(addNumbers).toHaveBeenCalledTimes(2);
});

test('discards earlier results at maxEntryCount', () => {
  const negateNumber = vi.fn((value) => -value);
  const negateOnce = memoize(negateNumber, 2);

  expect([1, 2, 3, 1].map((value) => negateOnce(value))).toEqual([-1, -2, -3, -1]);
  expect(negateNumber).toHaveBeenCalledTimes(4);
});
