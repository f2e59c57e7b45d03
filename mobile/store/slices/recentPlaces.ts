import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecentPlace } from '../storage/schemas';
import { mergeNewestFirst } from './mergeNewestFirst';
import { getPlaceKey } from './savedPlaces';

const maxRecentPlaceCount = 10;

export const recentPlacesSlice = createSlice({
  name: 'recentPlaces',
  initialState: [] as RecentPlace[],
  reducers: {
    recentPlacesAdded: (places, { payload }: PayloadAction<RecentPlace[]>) => {
      const merged = mergeNewestFirst(places, payload, getPlaceKey, (place) => place.usedAt);
      return merged.slice(0, maxRecentPlaceCount);
    },
    recentPlacesRemoved: (places, { payload }: PayloadAction<RecentPlace[]>) =>
      places.filter((place) => !payload.some(({ id }) => id === place.id)),
  },
});

export const { recentPlacesAdded, recentPlacesRemoved } = recentPlacesSlice.actions;
