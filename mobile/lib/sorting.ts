import { compareRoundLengths } from './prices';
import type { ResultItem, ResultStatus } from './results';
import { getStartMs } from './slots';

export const sortOrders = ['distance', 'teeTime', 'price'] as const;

export type SortOrder = (typeof sortOrders)[number];

type Comparator = (first: ResultItem, second: ResultItem) => number;

const statusOrder: ResultStatus[] = [
  'available',
  'loading',
  'noneMatching',
  'contactOnly',
  'unavailableError',
];

const compareDistances: Comparator = (first, second) =>
  first.distance.meters - second.distance.meters ||
  first.course.name.localeCompare(second.course.name);

const compareStatuses: Comparator = (first, second) =>
  statusOrder.indexOf(first.status) - statusOrder.indexOf(second.status);

const compareEarliestStarts: Comparator = ({ teeTimes: [first] }, { teeTimes: [second] }) =>
  first && second ? getStartMs(first) - getStartMs(second) : 0;

/** Groups by round length, then by currency in the order of `currencies`. Unknown prices are last. */
function createPriceComparator(currencies: string[]): Comparator {
  return ({ lowestPrice: first }, { lowestPrice: second }) => {
    if (!first || !second) return Number(!first) - Number(!second);
    return (
      compareRoundLengths(first.holes, second.holes) ||
      currencies.indexOf(first.currency) - currencies.indexOf(second.currency) ||
      first.amount - second.amount
    );
  };
}

export function sortResults(items: ResultItem[], order: SortOrder): ResultItem[] {
  const nearestFirst = [...items].sort(compareDistances);
  if (order === 'distance') return nearestFirst;

  const currencies = nearestFirst.flatMap((item) => item.lowestPrice?.currency ?? []);
  const compareMatches =
    order === 'teeTime' ? compareEarliestStarts : createPriceComparator(currencies);
  // Hermes does not guarantee a stable sort, so the distance is compared again.
  return nearestFirst.sort(
    (first, second) =>
      compareStatuses(first, second) ||
      compareMatches(first, second) ||
      compareDistances(first, second),
  );
}
