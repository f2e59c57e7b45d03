import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { displayDurationMs, offlineDurationMs } from '@/lib/availability';
import { isTodayOver } from '@/lib/noMatch';
import type { Money } from '@/lib/prices';
import { buildResultItem, isLive, type MatchCriteria, type ResultItem } from '@/lib/results';
import { sortResults } from '@/lib/sorting';
import { getAvailabilityKey } from '../slices/availability';
import type { LoadedSearch } from '../slices/results';
import type { RootState } from '../types';
import {
  selectDatedFilters,
  selectIsSearchAreaLoaded,
  selectLocationProblem,
  selectNowMs,
} from './search';

export type ConnectionProblem = 'offline' | 'unreachable';

export function selectConnectionProblem({ device, results }: RootState): ConnectionProblem | null {
  if (!device.isOnline) return 'offline';
  return results.status === 'failed' ? 'unreachable' : null;
}

export function selectIsDisconnected(state: RootState): boolean {
  return selectConnectionProblem(state) !== null;
}

/** The search on screen: the requested one, or while disconnected the last one that loaded. */
export function selectShownSearch(state: RootState): LoadedSearch | null {
  const { search, status, isRestored } = state.results;
  if (!search) return null;
  const ageMs = selectNowMs(state) - search.loadedAtMs;
  if (selectIsDisconnected(state)) return ageMs < offlineDurationMs ? search : null;

  const isOutdated = status === 'loading' && (isRestored || ageMs > displayDurationMs);
  return selectIsSearchAreaLoaded(state) && !isOutdated ? search : null;
}

/** False while courses are loading. */
export function selectHasNoCoursesToShow(state: RootState): boolean {
  const search = selectShownSearch(state);
  if (search) return search.courses.length === 0;
  return selectIsDisconnected(state) || selectLocationProblem(state) !== null;
}

export const selectMatchCriteria = createSelector(
  selectDatedFilters,
  selectNowMs,
  selectIsDisconnected,
  (state: RootState) =>
    selectIsDisconnected(state) ? selectShownSearch(state)?.filters.date : undefined,
  (filters, nowMs, isDisconnected, savedDate): MatchCriteria => ({
    filters: { ...filters, date: savedDate ?? filters.date },
    nowMs,
    isDisconnected,
  }),
);

/** An item keeps its identity until its own data changes, so that other cards do not re-render. */
const getResultItem = weakMapMemoize(buildResultItem);

/** In the server's order: nearest first in a straight line. */
export const selectResultItems = createSelector(
  selectShownSearch,
  (state: RootState) => state.availability,
  selectMatchCriteria,
  (search, entries, criteria): ResultItem[] =>
    search?.courses.map((course) => {
      const entry = entries[getAvailabilityKey(course.id, criteria.filters.date)];
      return getResultItem(course, search.origin, search.routes[course.id], entry, criteria);
    }) ?? [],
);

export const selectSortedItems = createSelector(
  selectResultItems,
  (state: RootState) => state.search.sortOrder,
  sortResults,
);

export const selectSearchProgress = createSelector(
  selectResultItems,
  (state: RootState) => state.availability,
  selectMatchCriteria,
  (items, entries, { filters }) => {
    const liveItems = items.filter((item) => isLive(item.course));
    const pendingItems = liveItems.filter(
      ({ course, status }) =>
        status === 'loading' ||
        entries[getAvailabilityKey(course.id, filters.date)]?.pendingRequestCount,
    );
    const fetchTimesMs = items.flatMap((item) => item.sheet?.fetchedAtMs ?? []);
    return {
      courseCount: items.length,
      liveCount: liveItems.length,
      pendingCount: pendingItems.length,
      availableCount: items.filter((item) => item.status === 'available').length,
      oldestFetchMs: fetchTimesMs.length > 0 ? Math.min(...fetchTimesMs) : null,
    };
  },
);

/** The highest price on sale, in the currency of the nearest course that lists prices. */
export const selectHighestPrice = createSelector(selectResultItems, (items): Money | null => {
  const teeTimes = items.flatMap((item) => item.sheet?.teeTimes ?? []);
  const currency = teeTimes.find((teeTime) => teeTime.pricePerPlayer !== null)?.currency;
  if (!currency) return null;
  const amount = teeTimes
    .filter((teeTime) => teeTime.currency === currency)
    .reduce((highest, teeTime) => Math.max(highest, teeTime.pricePerPlayer ?? 0), 0);
  return { amount, currency };
});

export const selectIsTodayOver = createSelector(
  selectResultItems,
  selectMatchCriteria,
  (state: RootState) => state.search.origin,
  (items, { filters, nowMs, isDisconnected }, origin) =>
    origin !== null &&
    items.length > 0 &&
    !isDisconnected &&
    isTodayOver(items, filters, nowMs, origin.timezone),
);

export const selectLiveItems = createSelector(selectResultItems, (items) =>
  sortResults(
    items.filter((item) => isLive(item.course)),
    'distance',
  ),
);
