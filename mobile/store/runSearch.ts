import type { Course } from '@/api/generated';
import { freshDurationMs } from '@/lib/availability';
import type { Origin } from '@/lib/origin';
import { listLiveCourseIds } from '@/lib/results';
import { getSearchArea } from '@/lib/searchArea';
import { loadSheets, priorities } from './availabilityLoads';
import { requestCourses, requestRoutes } from './requests';
import { selectDatedFilters, selectIsSearchAreaLoaded } from './selectors/search';
import {
  coursesFailed,
  coursesReceived,
  coursesRequested,
  coursesReused,
  routesReceived,
} from './slices/results';
import { restoreSavedResults, saveResults } from './storage/savedResults';
import type { AppThunk } from './types';

interface SearchRun {
  /** Ignores the app's and the server's caches. */
  isForced: boolean;
  signal: AbortSignal;
}

function loadCourses(origin: Origin, run: SearchRun): AppThunk<Promise<Course[] | null>> {
  return async (dispatch, getState, { services }) => {
    const filters = selectDatedFilters(getState());
    const { search, status } = getState().results;
    const isReusable =
      search !== null &&
      status === 'loaded' &&
      selectIsSearchAreaLoaded(getState()) &&
      services.clock.getNowMs() - search.loadedAtMs < freshDurationMs;
    if (isReusable && !run.isForced) {
      dispatch(coursesReused({ origin, filters }));
      return search.courses;
    }

    dispatch(coursesRequested());
    // `prefetchDate` lets the server call the providers one round trip sooner.
    const query = { ...getSearchArea(origin, filters), prefetchDate: filters.date };
    const courses = await dispatch(requestCourses(query, run.signal));
    if (courses) {
      dispatch(
        coursesReceived({ origin, filters, courses, loadedAtMs: services.clock.getNowMs() }),
      );
    }
    return courses;
  };
}

function loadRoutes(origin: Origin, courses: Course[], signal: AbortSignal): AppThunk {
  return async (dispatch, getState) => {
    if (getState().results.hasRoutes || courses.length === 0) return;
    const routes = await dispatch(requestRoutes(origin, courses, signal));
    if (routes) dispatch(routesReceived(routes));
  };
}

function fallBackToSavedResults(signal: AbortSignal): AppThunk {
  return async (dispatch) => {
    if (!signal.aborted) await dispatch(restoreSavedResults());
    if (!signal.aborted) dispatch(coursesFailed());
  };
}

/** Loads the courses of the current search, then their routes and tee times in parallel. */
export function runSearch(run: SearchRun): AppThunk {
  return async (dispatch, getState) => {
    const { origin, originStatus } = getState().search;
    if (!origin) return;
    if (!getState().device.isOnline) return dispatch(fallBackToSavedResults(run.signal));
    if (originStatus !== 'current') {
      // The search restarts when the phone has been located or a place is chosen.
      dispatch(coursesRequested());
      return;
    }

    const courses = await dispatch(loadCourses(origin, run));
    if (!courses) return dispatch(fallBackToSavedResults(run.signal));
    if (run.signal.aborted) return;

    const { date } = selectDatedFilters(getState());
    const courseIds = listLiveCourseIds(courses);
    await Promise.all([
      dispatch(loadSheets({ courseIds, date, priority: priorities.search, ...run })),
      dispatch(loadRoutes(origin, courses, run.signal)),
    ]);
    if (!run.signal.aborted) await dispatch(saveResults());
  };
}
