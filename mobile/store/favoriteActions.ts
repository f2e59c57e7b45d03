import { getTimestamp } from './clock';
import { removeWithUndo } from './removeWithUndo';
import { favoritesAdded, favoritesRemoved } from './slices/favorites';
import type { FavoriteCourse } from './storage/schemas';
import type { AppThunk } from './types';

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
