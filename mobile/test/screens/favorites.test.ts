import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { courses } from '../stubApi/fixtures';
import { buildFavorite } from '../support/builders';
import {
  applyFilter,
  expectCourses,
  expectTimes,
  getCourseNames,
  openApp,
  pressControl,
  swipeToDelete,
} from '../support/steps';
import { readStoredValue } from '../support/storage';

const { golfSur, nineHole, contactOnly, cordoba, scottsdale } = courses;

function openFavorites(favoriteCourses, options = {}) {
  const stored = { favorites: favoriteCourses.map(buildFavorite) };
  return openApp({ path: '/favorites', courses: favoriteCourses, stored, ...options });
}

test('the empty state leads to Results', async () => {
  await openApp({ path: '/favorites' });

  await pressControl('Find courses');

  await expectCourses(golfSur);
});

test('a favourite outside the search area shows its next times', async () => {
  await openFavorites([cordoba]);

  await expectTimes('08:30', '10:30', '12:20');
});

test('the next times follow the current filters', async () => {
  await openFavorites([cordoba]);

  await applyFilter('4 players', 'radio');

  await expectTimes('08:30', '15:00');
});

test('a favourite in another time zone shows its own today', async () => {
  const phone = { nowMs: Date.parse('2027-01-14T21:00:00+01:00') };

  await openFavorites([scottsdale], { phone });

  await expectTimes('15:00');
  expect(screen.getByText('Phoenix time (UTC-7)')).toBeOnTheScreen();
});

test('a favourite that is no longer listed keeps its name and says so', async () => {
  await openFavorites([cordoba], { courses: [] });

  expect(await screen.findByText('This course is no longer listed.')).toBeOnTheScreen();
  expect(screen.getByText(cordoba.name)).toBeOnTheScreen();
});

test('a favourite can be called while offline', async () => {
  const app = await openFavorites([cordoba], { phone: { isOnline: false } });

  await pressControl('Call');

  await waitFor(() =>
    expect(app.records.openedLinks).toMatchObject([{ url: expect.stringMatching(/^tel:/) }]),
  );
});

test('a favourite loads its times on reconnecting', async () => {
  const app = await openFavorites([cordoba], { phone: { isOnline: false } });
  await screen.findByText('Availability unavailable – contact course');

  await app.updatePhone({ isOnline: true });

  await expectTimes('08:30', '10:30', '12:20');
});

test('a favourite without a copy of its course loads on reconnecting', async () => {
  const stored = { favorites: [{ ...buildFavorite(cordoba), course: undefined }] };
  const app = await openFavorites([cordoba], { stored, phone: { isOnline: false } });
  await screen.findByText("Tee times will load when you're connected.");

  await app.updatePhone({ isOnline: true });

  await expectTimes('08:30', '10:30', '12:20');
});

test.each([
  ['inside', golfSur],
  ['outside', cordoba],
])('the stored copy of a favourite %s the search area is updated', async (_position, course) => {
  const updatedCourse = { ...course, name: 'Renamed Golf Club', phone: '+34900000099' };

  const app = await openFavorites([course], { courses: [updatedCourse] });

  await waitFor(() =>
    expect(readStoredValue(app.storedValues, 'favorites')).toEqual([buildFavorite(updatedCourse)]),
  );
});

test('a swipe removes a favourite at once, and Undo restores it', async () => {
  await openFavorites([golfSur]);
  await expectCourses(golfSur);

  await swipeToDelete(golfSur.name);
  expect(getCourseNames()).toEqual([]);
  await pressControl('Undo');

  await expectCourses(golfSur);
});

test('each of a quick series of removals can be undone, and is stored', async () => {
  const favorites = [golfSur, nineHole, contactOnly];
  const app = await openFavorites(favorites);
  await expectCourses(...favorites);

  for (const { name } of favorites) {
    fireEvent.press(screen.getByLabelText(`Remove ${name} from favourites`));
  }
  const [undoFirst, , undoLast] = await screen.findAllByLabelText('Undo');
  fireEvent.press(undoLast);
  fireEvent.press(undoFirst);
  await app.restart('/favorites');

  await expectCourses(golfSur, contactOnly);
});
