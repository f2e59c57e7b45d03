import { isAnyOf, SHOULD_AUTOBATCH, type Middleware } from '@reduxjs/toolkit';
import { sheetsReceived, sheetsRequested } from './slices/availability';
import { recentPlacesAdded } from './slices/recentPlaces';
import { coursesReceived, coursesRequested, coursesReused, routesReceived } from './slices/results';
import { filtersChanged, originChosen } from './slices/search';

const isSearchAction = isAnyOf(
  recentPlacesAdded,
  originChosen,
  filtersChanged,
  coursesRequested,
  coursesReceived,
  coursesReused,
  sheetsRequested,
  sheetsReceived,
  routesReceived,
);

/**
 * Delays the render after a search's actions until the next frame. The search's next request then
 * starts before the render instead of after it, and replies within one frame share a render.
 */
export const batchSearchActions: Middleware = () => (next) => (action) =>
  next(isSearchAction(action) ? { ...action, meta: { [SHOULD_AUTOBATCH]: true } } : action);
