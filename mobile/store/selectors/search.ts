import { createSelector } from '@reduxjs/toolkit';
import { clampSearchDate, getDateInZone, listDates } from '@/lib/dates';
import type { DatedFilters } from '@/lib/filters';
import { getSearchAreaKey } from '@/lib/searchArea';
import { isLocationProblem, type LocationProblem } from '../slices/search';
import type { RootState } from '../types';

export const selectNowMs = (state: RootState): number => state.device.nowMs;

/** Today at the search origin. */
export const selectToday = createSelector(
  selectNowMs,
  (state: RootState) => state.search.origin?.timezone ?? state.device.timeZone,
  getDateInZone,
);

export const selectSearchDate = createSelector(
  (state: RootState) => state.search.filters.date,
  selectToday,
  clampSearchDate,
);

export const selectDatedFilters = createSelector(
  (state: RootState) => state.search.filters,
  selectSearchDate,
  (filters, date): DatedFilters => ({ ...filters, date }),
);

export const selectPlanDates = createSelector(
  selectSearchDate,
  (state: RootState) => state.search.planDayCount,
  selectToday,
  listDates,
);

/** True when the loaded courses are those of the requested origin, radius and types. */
export function selectIsSearchAreaLoaded({ search, results }: RootState): boolean {
  if (!search.origin || !results.search) return false;
  return (
    getSearchAreaKey(search.origin, search.filters) ===
    getSearchAreaKey(results.search.origin, results.search.filters)
  );
}

/** Null while offline, when saved results are more useful than a Place Picker that cannot search. */
export function selectLocationProblem({ search, device }: RootState): LocationProblem | null {
  return device.isOnline && isLocationProblem(search.originStatus) ? search.originStatus : null;
}
