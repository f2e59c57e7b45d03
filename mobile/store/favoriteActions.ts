import type { Course } from '@/api/generated';
import { getTimestamp } from './clock';
import { removeWithUndo } from './removeWithUndo';
import { favoritesAdded, favoritesRemoved } from './slices/favorites';
import type { FavoriteCourse } from './storage/schemas';
import type { AppThunk } from './types';

export function addFavorite(course: Course): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    const addedAt = getTimestamp(services);
    dispatch(favoritesAdded([{ courseId: course.id, name: course.name, addedAt, course }]));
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
