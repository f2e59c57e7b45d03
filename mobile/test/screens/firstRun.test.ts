import { screen } from '@testing-library/react-native';
import { courses, places } from '../stubApi/fixtures';
import { renderApp } from '../support/renderApp';
import {
  deviceSearchOptions,
  expectCourses,
  openApp,
  pressControl,
  waitForResults,
} from '../support/steps';

const deniedText = 'Location access is off. Search for a place instead.';
const unavailableText = /^Your location isn't available/;

test('the first screen explains the use of location, and requests no permission', async () => {
  const app = await renderApp();

  expect(await screen.findByText(/use your location only to find courses/)).toBeOnTheScreen();
  expect(app.records.permissionRequests).toEqual([]);
});

test('"Choose a place" opens the Place Picker without requesting the permission', async () => {
  const app = await renderApp();

  await pressControl('Choose a place');

  expect(await screen.findByRole('heading', { name: 'Where to?' })).toBeOnTheScreen();
  expect(app.records.permissionRequests).toEqual([]);
});

test.each([
  ['a denied permission', { phone: { locationPromptResult: 'denied' } }, deniedText],
  ['location off or a position timeout', { phone: { position: null } }, unavailableText],
  [
    'a location error',
    {
      configureServices: ({ location }) => {
        location.getPosition = () => Promise.reject(new Error('Location provider failed.'));
      },
    },
    unavailableText,
  ],
])('%s leads to the Place Picker once', async (_name, options, expectedText) => {
  await renderApp(options);

  await pressControl('Use my location');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  await pressControl('Cancel');

  expect(await screen.findByText('Tee times near you, in one place')).toBeOnTheScreen();
  expect(screen.queryByText('Where to?')).toBeNull();
});

test('a permission revoked since the last run leads to the Place Picker once', async () => {
  const phone = { locationPermission: 'denied' };
  const app = await openApp({ ...deviceSearchOptions, phone });

  await pressControl('Cancel');
  await app.resume();

  expect(await screen.findByText("We can't tell where you are")).toBeOnTheScreen();
  expect(screen.queryByText('Where to?')).toBeNull();
  expect(app.records.permissionRequests).toEqual([]);
});

test("a later run searches only around the phone's new position, rounded", async () => {
  const app = await openApp({
    courses: [courses.golfSur, courses.cordoba],
    ...deviceSearchOptions,
    phone: { locationPermission: 'granted', position: { lat: 37.89044, lng: -4.77061 } },
  });

  await expectCourses(courses.cordoba);

  const queries = app.stubApi.getRequests('/courses').map((request) => request.query);
  expect(queries).toEqual([
    { lat: '37.89', lng: '-4.771', radiusKm: '25', prefetchDate: '2027-01-14' },
  ]);
});

test('the search follows the phone when the app resumes somewhere else', async () => {
  const app = await renderApp({ courses: [courses.golfSur, courses.cordoba] });
  await pressControl('Use my location');
  await waitForResults();

  await app.updatePhone({ position: places.cordoba });
  await app.resume();

  await expectCourses(courses.cordoba);
});
