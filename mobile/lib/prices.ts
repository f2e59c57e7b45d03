import type { TeeTime } from '@/api/generated';
import type { Filters } from './filters';

export interface Money {
  amount: number;
  currency: string;
}

/** A price is comparable only with one of the same currency and round length. */
export interface RoundPrice extends Money {
  holes: number;
}

export function getPrice({ pricePerPlayer, currency, holes }: TeeTime): RoundPrice | null {
  return pricePerPlayer === null ? null : { amount: pricePerPlayer, currency, holes };
}

export function getComparedHoles(filters: Pick<Filters, 'holes'>): number {
  return filters.holes ?? 18;
}

/** Finds the lowest price of one course's longest round among `teeTimes`. */
export function findLowestPrice(teeTimes: TeeTime[]): RoundPrice | null {
  const longestHoles = Math.max(...teeTimes.map((teeTime) => teeTime.holes));
  const prices = teeTimes
    .filter((teeTime) => teeTime.holes === longestHoles)
    .flatMap((teeTime) => getPrice(teeTime) ?? []);
  return prices.sort((first, second) => first.amount - second.amount)[0] ?? null;
}

/** Lists about 20 round amounts up to `highestAmount`, whatever the size of the currency unit. */
export function listPriceLimits(highestAmount: number): number[] {
  const roughStep = Math.max(highestAmount / 20, 1);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const multiplier = [1, 2, 5].find((candidate) => candidate * magnitude >= roughStep) ?? 10;
  const step = multiplier * magnitude;
  return Array.from({ length: Math.ceil(highestAmount / step) }, (_, index) => (index + 1) * step);
}
