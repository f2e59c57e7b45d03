import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { formatCoordinates } from '@/lib/origin';
import type { PlaceDetails, SavedPlace } from '../storage/schemas';
import { mergeNewestFirst } from './mergeNewestFirst';

/** A province is located at its seat, so a position alone does not identify a place. */
export function getPlaceKey(place: PlaceDetails): string {
  return `${place.name}@${formatCoordinates(place)}`;
}

export const savedPlacesSlice = createSlice({
  name: 'savedPlaces',
  initialState: [] as SavedPlace[],
  reducers: {
    savedPlacesAdded: (places, { payload }: PayloadAction<SavedPlace[]>) =>
      mergeNewestFirst(places, payload, getPlaceKey, (place) => place.createdAt),
    savedPlaceLabelled: (places, { payload }: PayloadAction<{ id: string; label: string }>) => {
      const place = places.find(({ id }) => id === payload.id);
      if (place) place.label = payload.label.trim() || place.name;
    },
    savedPlaceRemoved: (places, { payload }: PayloadAction<SavedPlace>) =>
      places.filter((place) => place.id !== payload.id),
  },
});

export const { savedPlacesAdded, savedPlaceLabelled, savedPlaceRemoved } = savedPlacesSlice.actions;
