import { waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { courses } from '@/test/stubApi/fixtures';
import { buildCourses, buildFavorite, minuteMs, nowMs } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/createFakeServices';
import { readStoredValue } from '@/test/support/storage';
import { createStore } from './createStore';
import { addFavorite, clearFavorites, removeFavorite } from './favoriteActions';
import { favoritesAdded } from './slices/favorites';

/** Newest first. */
const favorites = buildCourses(5).map((course, index) => ({
  ...buildFavorite(course),
  addedAt: new Date(nowMs - (index + 1) * minuteMs).toISOString(),
}));

function createStoreWithFavorites() {
  const { services, storedValues } = createFakeServices();
  const store = createStore(services);
  store.dispatch(favoritesAdded(favorites));
  return { store, storedValues };
}

function getLatestUndoAction(store) {
  return store.getState().notices.at(-1).undoAction;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('each removal can be undone for 5 s', async () => {
  const { store } = createStoreWithFavorites();
  const listUndoableNames = () => store.getState().notices.map((notice) => notice.values.name);
  store.dispatch(removeFavorite(favorites[0]));
  await jest.advanceTimersByTimeAsync(2000);
  store.dispatch(removeFavorite(favorites[1]));

  await jest.advanceTimersByTimeAsync(2999);
  expect(listUndoableNames()).toEqual(['Course 1', 'Course 2']);
  await jest.advanceTimersByTimeAsync(1);
  expect(listUndoableNames()).toEqual(['Course 2']);
});

test('undoing a clear keeps a favourite that was added meanwhile', () => {
  const { store } = createStoreWithFavorites();
  store.dispatch(clearFavorites(favorites));
  store.dispatch(addFavorite(courses.cordoba));

  store.dispatch(getLatestUndoAction(store));

  expect(store.getState().favorites).toMatchObject([
    { courseId: courses.cordoba.id },
    ...favorites,
  ]);
});

test('any quick series of removals and undos stores the remaining favourites in order', async () => {
  const togglesArbitrary = fc.array(fc.constantFrom(...favorites), { maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(togglesArbitrary, async (toggledFavorites) => {
      const { store, storedValues } = createStoreWithFavorites();
      const undoActions = new Map();

      for (const favorite of toggledFavorites) {
        if (undoActions.has(favorite)) {
          store.dispatch(undoActions.get(favorite));
          undoActions.delete(favorite);
        } else {
          store.dispatch(removeFavorite(favorite));
          undoActions.set(favorite, getLatestUndoAction(store));
        }
        await Promise.resolve();
      }

      const expectedFavorites = favorites.filter((favorite) => !undoActions.has(favorite));
      await waitFor(() =>
        expect(readStoredValue(storedValues, 'favorites') ?? []).toEqual(expectedFavorites),
      );
    }),
    { numRuns: 40 },
  );
});
