import { combineSlices } from '@reduxjs/toolkit';
import { api } from '@/api/generated';
import { alertsSlice } from './slices/alerts';
import { availabilitySlice } from './slices/availability';
import { deviceSlice } from './slices/device';
import { favoritesSlice } from './slices/favorites';
import { noticesSlice } from './slices/notices';
import { recentPlacesSlice } from './slices/recentPlaces';
import { resultsSlice } from './slices/results';
import { savedPlacesSlice } from './slices/savedPlaces';
import { searchSlice } from './slices/search';
import { settingsSlice } from './slices/settings';

export const rootReducer = combineSlices(
  api,
  alertsSlice,
  availabilitySlice,
  deviceSlice,
  favoritesSlice,
  noticesSlice,
  recentPlacesSlice,
  resultsSlice,
  savedPlacesSlice,
  searchSlice,
  settingsSlice,
);
