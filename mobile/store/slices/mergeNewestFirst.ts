/**
 * Adds items to a list that is ordered by an ISO timestamp, newest first. Of two items with one key
 * the newer stays. Adding, undoing a removal and loading from storage are all this operation.
 */
export function mergeNewestFirst<Item>(
  items: Item[],
  addedItems: Item[],
  getKey: (item: Item) => string,
  getTimestamp: (item: Item) => string,
): Item[] {
  const newestFirst = [...addedItems, ...items].sort(
    (first, second) => Date.parse(getTimestamp(second)) - Date.parse(getTimestamp(first)),
  );
  const keys = newestFirst.map(getKey);
  return newestFirst.filter((item, index) => keys.indexOf(getKey(item)) === index);
}
