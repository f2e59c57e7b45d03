import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Course, Route } from '@/api/generated';
import type { DatedFilters } from '@/lib/filters';
import { isSamePosition, type Origin } from '@/lib/origin';
import type { SavedResults } from '../storage/savedResultsSchema';

/** The last search whose courses arrived. It can differ from the search that is requested now. */
export type LoadedSearch = SavedResults['search'];

interface ResultsState {
  status: 'loading' | 'loaded' | 'failed';
  search: LoadedSearch | null;
  /** True when `search` comes from storage and not from the server. */
  isRestored: boolean;
  /** False until the routes request for `search.courses` has been answered. */
  hasRoutes: boolean;
  isPullRefreshing: boolean;
}

const initialState: ResultsState = {
  status: 'loading',
  search: null,
  isRestored: false,
  hasRoutes: false,
  isPullRefreshing: false,
};

interface CoursesReply {
  origin: Origin;
  filters: DatedFilters;
  courses: Course[];
  loadedAtMs: number;
}

export const resultsSlice = createSlice({
  name: 'results',
  initialState,
  reducers: {
    searchRetried: (results) => {
      results.status = 'loading';
    },
    resultsPulled: (results) => {
      results.isPullRefreshing = true;
    },
    coursesRequested: (results) => {
      results.status = 'loading';
    },
    coursesReceived: (results, { payload }: PayloadAction<CoursesReply>) => {
      const { search } = results;
      const routes = search && isSamePosition(search.origin, payload.origin) ? search.routes : {};
      results.search = { ...payload, routes };
      results.status = 'loaded';
      results.isRestored = false;
      results.hasRoutes = false;
    },
    coursesReused: (
      results,
      { payload }: PayloadAction<Pick<LoadedSearch, 'origin' | 'filters'>>,
    ) => {
      if (results.search) Object.assign(results.search, payload);
      results.status = 'loaded';
    },
    coursesFailed: (results) => {
      results.status = 'failed';
    },
    routesReceived: (results, { payload }: PayloadAction<Record<string, Route>>) => {
      if (results.search) Object.assign(results.search.routes, payload);
      results.hasRoutes = true;
    },
    searchFinished: (results) => {
      results.isPullRefreshing = false;
    },
    savedResultsRestored: (results, { payload }: PayloadAction<SavedResults>) => {
      results.search = payload.search;
      results.isRestored = true;
    },
  },
});

export const {
  searchRetried,
  resultsPulled,
  coursesRequested,
  coursesReceived,
  coursesReused,
  coursesFailed,
  routesReceived,
  searchFinished,
  savedResultsRestored,
} = resultsSlice.actions;
