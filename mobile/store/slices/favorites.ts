import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FavoriteCourse } from '../storage/schemas';
import { mergeNewestFirst } from './mergeNewestFirst';

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState: [] as FavoriteCourse[],
  reducers: {
    favoritesAdded: (favorites, { payload }: PayloadAction<FavoriteCourse[]>) =>
      mergeNewestFirst(
        favorites,
        payload,
        (favorite) => favorite.courseId,
        (favorite) => favorite.addedAt,
      ),
    favoritesRemoved: (favorites, { payload }: PayloadAction<FavoriteCourse[]>) =>
      favorites.filter(
        (favorite) => !payload.some(({ courseId }) => courseId === favorite.courseId),
      ),
  },
});

export const { favoritesAdded, favoritesRemoved } = favoritesSlice.actions;
