import { createManualOrigin } from '@/lib/origin';
import { getTimestamp } from './clock';
import { removeWithUndo } from './removeWithUndo';
import { recentPlacesAdded, recentPlacesRemoved } from './slices/recentPlaces';
import { savedPlaceRemoved, savedPlacesAdded } from './slices/savedPlaces';
import { originChosen } from './slices/search';
import type { PlaceDetails, RecentPlace, SavedPlace } from './storage/schemas';
import type { AppThunk } from './types';

export function choosePlace({
  label,
  name,
  area,
  lat,
  lng,
  timezone,
}: PlaceDetails): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    const place = { label, name, area, lat, lng, timezone };
    const usedAt = getTimestamp(services);
    dispatch(recentPlacesAdded([{ ...place, label: name, id: services.createId(), usedAt }]));
    dispatch(originChosen(createManualOrigin(place)));
  };
}

export function savePlace({ name, area, lat, lng, timezone }: PlaceDetails): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    const place = { label: name, name, area, lat, lng, timezone };
    const createdAt = getTimestamp(services);
    dispatch(savedPlacesAdded([{ ...place, id: services.createId(), createdAt }]));
  };
}

export function removeSavedPlace(place: SavedPlace): AppThunk<void> {
  const values = { name: place.label };
  return removeWithUndo(
    savedPlaceRemoved(place),
    savedPlacesAdded([place]),
    'notices.removed',
    values,
  );
}

export function removeRecentPlace(place: RecentPlace): AppThunk<void> {
  const values = { name: place.label };
  return removeWithUndo(
    recentPlacesRemoved([place]),
    recentPlacesAdded([place]),
    'notices.removed',
    values,
  );
}

export function clearRecentPlaces(places: RecentPlace[]): AppThunk<void> {
  return removeWithUndo(
    recentPlacesRemoved(places),
    recentPlacesAdded(places),
    'notices.recentsCleared',
  );
}
