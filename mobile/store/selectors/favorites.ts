import type { FavoriteCourse } from '../storage/schemas';
import type { RootState } from '../types';

export function selectFavorite(state: RootState, courseId: string): FavoriteCourse | undefined {
  return state.favorites.find((favorite) => favorite.courseId === courseId);
}
