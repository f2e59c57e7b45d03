import type { TeeTime } from '@/api/generated';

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

/** Orders 18 holes first, then the other round lengths from the longest. */
export function compareRoundLengths(firstHoles: number, secondHoles: number): number {
  return Number(secondHoles === 18) - Number(firstHoles === 18) || secondHoles - firstHoles;
}

/** Keeps the rounds whose length is first by `compareRoundLengths`. */
export function pickComparableRounds<Round extends { holes: number }>(rounds: Round[]): Round[] {
  const [comparedHoles] = rounds.map((round) => round.holes).sort(compareRoundLengths);
  return rounds.filter((round) => round.holes === comparedHoles);
}

/** Finds the lowest price among one course's `teeTimes` of one round length. */
export function findLowestPrice(teeTimes: TeeTime[]): RoundPrice | null {
  const prices = pickComparableRounds(teeTimes).flatMap((teeTime) => getPrice(teeTime) ?? []);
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
