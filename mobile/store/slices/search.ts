import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getDateInZone } from '@/lib/dates';
import { createDefaultFilters, type Filters } from '@/lib/filters';
import type { Origin } from '@/lib/origin';
import { defaultPlanDayCount } from '@/lib/plan';
import type { SortOrder } from '@/lib/sorting';
import { connectionChanged } from './device';
import { savedResultsRestored } from './results';
import { defaultSettings, settingsChanged } from './settings';

export type LocationProblem = 'denied' | 'unavailable';

export function isLocationProblem(value: unknown): value is LocationProblem {
  return value === 'denied' || value === 'unavailable';
}

interface SearchState {
  /** Null until the golfer first chooses where to search. */
  origin: Origin | null;
  /** A `device` origin from an earlier run is `stale` until the phone has been located again. */
  originStatus: 'current' | 'stale' | LocationProblem;
  filters: Filters;
  sortOrder: SortOrder;
  planDayCount: number;
}

const initialState: SearchState = {
  origin: null,
  originStatus: 'current',
  filters: createDefaultFilters(defaultSettings),
  sortOrder: 'distance',
  planDayCount: defaultPlanDayCount,
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    originChosen: (search, { payload: origin }: PayloadAction<Origin>) => {
      // Another time zone usually means another currency, in which the maximum has no meaning.
      if (origin.timezone !== search.origin?.timezone) search.filters.maxPrice = null;
      search.origin = origin;
      search.originStatus = 'current';
    },
    originRestored: (search, { payload: origin }: PayloadAction<Origin | null>) => {
      if (search.origin) return;
      search.origin = origin;
      search.originStatus = origin?.source === 'device' ? 'stale' : 'current';
    },
    locatingFailed: (search, { payload: problem }: PayloadAction<LocationProblem>) => {
      search.originStatus = problem;
    },
    filtersChanged: (search, { payload }: PayloadAction<Partial<Filters>>) => {
      Object.assign(search.filters, payload);
    },
    sortOrderChosen: (search, { payload }: PayloadAction<SortOrder>) => {
      search.sortOrder = payload;
    },
    planDayCountChosen: (search, { payload }: PayloadAction<number>) => {
      search.planDayCount = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(settingsChanged, ({ filters }, { payload }) => {
        filters.players = payload.defaultPlayers ?? filters.players;
        filters.radiusKm = payload.defaultRadiusKm ?? filters.radiusKm;
      })
      .addCase(savedResultsRestored, (search, { payload }) => {
        const { filters, origin, loadedAtMs } = payload.search;
        const wasForToday = filters.date === getDateInZone(loadedAtMs, origin.timezone);
        search.filters = { ...filters, date: wasForToday ? null : filters.date };
      })
      .addCase(connectionChanged, (search, { payload: isOnline }) => {
        // A phone that found no position while offline may find one now.
        if (isOnline && search.originStatus === 'unavailable') search.originStatus = 'stale';
      });
  },
});

export const {
  originChosen,
  originRestored,
  locatingFailed,
  filtersChanged,
  sortOrderChosen,
  planDayCountChosen,
} = searchSlice.actions;
