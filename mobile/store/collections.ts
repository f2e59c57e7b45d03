import type { UnknownAction } from '@reduxjs/toolkit';
import type { TeeTime } from '@/api/generated';
import { createManualOrigin } from '@/lib/origin';
import { getSlotKey } from '@/lib/slots';
import type { MessageKey, MessageValues } from '@/locales/translate';
import { getTimestamp } from './clock';
import { selectLocalization } from './selectors/localization';
import { alertRemoved, alertsAdded, type AlertQuery } from './slices/alerts';
import { favoritesAdded, favoritesRemoved } from './slices/favorites';
import { noticeShown } from './slices/notices';
import { recentPlacesAdded, recentPlacesRemoved } from './slices/recentPlaces';
import { savedPlaceRemoved, savedPlacesAdded } from './slices/savedPlaces';
import { originChosen } from './slices/search';
import type {
  Alert,
  FavoriteCourse,
  PlaceDetails,
  RecentPlace,
  SavedPlace,
} from './storage/schemas';
import type { AppThunk } from './types';

function removeWithUndo(
  removeAction: UnknownAction,
  undoAction: UnknownAction,
  messageKey: MessageKey,
  values?: MessageValues,
): AppThunk<void> {
  return (dispatch) => {
    dispatch(removeAction);
    dispatch(noticeShown({ messageKey, values, undoAction }));
  };
}

export function addFavorite(courseId: string, name: string): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    dispatch(favoritesAdded([{ courseId, name, addedAt: getTimestamp(services) }]));
  };
}

export function removeFavorite(favorite: FavoriteCourse): AppThunk<void> {
  const values = { name: favorite.name };
  const favorites = [favorite];
  return removeWithUndo(
    favoritesRemoved(favorites),
    favoritesAdded(favorites),
    'notices.removed',
    values,
  );
}

export function clearFavorites(favorites: FavoriteCourse[]): AppThunk<void> {
  return removeWithUndo(
    favoritesRemoved(favorites),
    favoritesAdded(favorites),
    'notices.favoritesCleared',
  );
}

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

/** `currentMatches` are already on screen, so the alert does not announce them. */
export function addAlert(query: AlertQuery, currentMatches: TeeTime[]): AppThunk {
  return async (dispatch, getState, { services }) => {
    const channelName = selectLocalization(getState()).t('alerts.channelName');
    const permission = await services.notifications
      .requestPermission(channelName)
      .catch(() => 'denied');
    if (permission !== 'granted') {
      dispatch(noticeShown({ messageKey: 'notices.notificationsDenied' }));
      return;
    }
    const seenSlotKeys = currentMatches.map(getSlotKey);
    const createdAt = getTimestamp(services);
    dispatch(alertsAdded([{ ...query, id: services.createId(), seenSlotKeys, createdAt }]));
    dispatch(noticeShown({ messageKey: 'notices.alertAdded' }));
  };
}

export function removeAlert(alert: Alert): AppThunk<void> {
  return removeWithUndo(alertRemoved(alert), alertsAdded([alert]), 'notices.alertRemoved');
}
