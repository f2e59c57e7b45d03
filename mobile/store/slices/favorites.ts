import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Course } from '@/api/generated';
import type { FavoriteCourse } from '../storage/schemas';
import { mergeNewestFirst } from './mergeNewestFirst';
import { coursesReceived } from './results';

function updateCourses(favorites: FavoriteCourse[], courses: Course[]): void {
  for (const favorite of favorites) {
    const course = courses.find(({ id }) => id === favorite.courseId);
    if (course) Object.assign(favorite, { name: course.name, course });
  }
}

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
  extraReducers: (builder) =>
    builder
      .addCase(coursesReceived, (favorites, { payload }) =>
        updateCourses(favorites, payload.courses),
      )
      .addMatcher(api.endpoints.getCourse.matchFulfilled, (favorites, { payload }) =>
        updateCourses(favorites, [payload]),
      ),
});

export const { favoritesAdded, favoritesRemoved } = favoritesSlice.actions;
