import { pickComparableRounds } from './prices';
import type { CourseMatches } from './results';

export const defaultPlanDayCount = 5;
export const maxPlanDayCount = 7;

export interface PlanDay extends CourseMatches {
  date: string;
}

/**
 * Finds the first date with the lowest price for one round length. Null when the days do not
 * differ in that price, or while one is still loading.
 */
export function findCheapestDate(days: PlanDay[]): string | null {
  if (days.some((day) => day.status === 'loading')) return null;

  const prices = days.flatMap(({ date, lowestPrice }) =>
    lowestPrice ? [{ ...lowestPrice, date }] : [],
  );
  const comparablePrices = pickComparableRounds(prices);
  const amounts = comparablePrices.map((price) => price.amount);
  if (new Set(amounts).size < 2) return null;
  return comparablePrices.find((price) => price.amount === Math.min(...amounts))?.date ?? null;
}
