/**
 * Caches the results of a pure function by its JSON-serializable arguments. At `maxEntryCount` the
 * cache starts again, so its memory is bounded.
 */
export function memoize<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
  maxEntryCount = 1000,
): (...args: Arguments) => Result {
  const resultsByKey = new Map<string, Result>();
  return (...args) => {
    const key = JSON.stringify(args);
    if (!resultsByKey.has(key)) {
      if (resultsByKey.size >= maxEntryCount) resultsByKey.clear();
      resultsByKey.set(key, compute(...args));
    }
    return resultsByKey.get(key) as Result;
  };
}
