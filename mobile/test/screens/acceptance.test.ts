import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { courses } from '../stubApi/fixtures';
import { renderApp } from '../support/renderApp';
import {
  applyFilter,
  expectCourses,
  expectTimesDisabled,
  getTeeTimeLabels,
  getTimes,
  openApp,
  openFilters,
  openResults,
  openTab,
  pressControl,
  swipeToDelete,
  typePlace,
  waitForResults,
} from '../support/steps';

const { golfSur, nineHole, contactOnly, afternoonOnly, singlesOnly, mixedRates } = courses;

function getSpokenDistances(): string[] {
  const headings = screen.getAllByLabelText(/kilometres$/);
  return headings.map((heading) => heading.props.accessibilityLabel.split(', ').at(-1));
}

test('a fresh install with the permission granted lists courses by distance', async () => {
  await renderApp({ courses: [afternoonOnly, golfSur, nineHole] });

  await pressControl('Use my location');

  await expectCourses(golfSur, nineHole, afternoonOnly);
  await waitFor(() =>
    expect(getSpokenDistances()).toEqual(['3.2 kilometres', '7.8 kilometres', '14 kilometres']),
  );
  expect(screen.getByText('3.2 km')).toBeOnTheScreen();
});

test('a fresh install with the permission denied shows results for a chosen city', async () => {
  await renderApp({ phone: { locationPromptResult: 'denied' } });

  await pressControl('Use my location');
  await typePlace('Scottsdale');
  await pressControl(/^Scottsdale, City/);

  await expectCourses(courses.scottsdale);
  expect(screen.getByRole('button', { name: 'Change place, Scottsdale' })).toBeOnTheScreen();
});

test('typing "cordoba" suggests "Córdoba"', async () => {
  await openApp({ path: '/places' });

  await typePlace('cordoba');

  expect(await screen.findByLabelText('Córdoba, City · Andalusia, Spain')).toBeOnTheScreen();
});

test('with 4 players, no tee time with fewer than 4 open spots is listed', async () => {
  await openResults({ courses: [golfSur, nineHole, afternoonOnly] });

  await applyFilter('4 players', 'radio');

  const spotCounts = getTeeTimeLabels().map((label) => label.match(/(\d) spots? open/)[1]);
  expect(spotCounts).toEqual(Array(7).fill('4'));
});

test('with a window of 08:00–10:00, every listed time is within it', async () => {
  await openResults({ courses: [golfSur, nineHole, afternoonOnly, mixedRates] });
  await openFilters();
  await pressControl('Morning', 'checkbox');

  for (let step = 0; step < 6; step++) await pressControl('Earliest: 30 minutes later');
  for (let step = 0; step < 4; step++) await pressControl('Latest: 30 minutes earlier');
  await pressControl('Apply');

  expect(await screen.findByText(/08:00–10:00/)).toBeOnTheScreen();
  expect(getTimes()).toEqual(['08:10', '08:40', '09:20', '09:04', '09:10']);
});

test('sorting by tee time lists matches, then no matches, then contact-only courses', async () => {
  await openResults({ courses: [golfSur, contactOnly, afternoonOnly, singlesOnly, mixedRates] });

  await pressControl('Tee time', 'radio');

  await expectCourses(mixedRates, golfSur, afternoonOnly, singlesOnly, contactOnly);
});

test('when routing fails, distances are approximate and still in order', async () => {
  const app = await openResults({
    courses: [afternoonOnly, golfSur, nineHole],
    configureApi: (stubApi) => stubApi.fail('/routes'),
  });

  await waitFor(() => expect(app.stubApi.getRequests('/routes')[0].isPending).toBe(false));

  await expectCourses(golfSur, nineHole, afternoonOnly);
  const distances = screen.getAllByText(/^≈/).map((badge) => badge.props.children);
  expect(distances).toEqual(['≈ 3.2 km', '≈ 7.9 km', '≈ 14 km']);
});

test('a contact-only course lists its phone and website, and the phone opens the dialer', async () => {
  const app = await openResults({ courses: [contactOnly] });
  await pressControl(/^Río Claro/);

  await pressControl('Call the course, +34 900 00 00 03');

  expect(screen.getByRole('button', { name: 'Book online, rio-claro.example' })).toBeOnTheScreen();
  expect(app.records.openedLinks).toEqual([{ target: 'systemApp', url: 'tel:+34900000003' }]);
});

test('a favourite that is removed without undo leaves the empty state', async () => {
  await openResults();
  await pressControl(/^Club de Golf Sur/);
  await pressControl('Add Club de Golf Sur to favourites');
  await pressControl('Back');
  await openTab('Favourites');

  await swipeToDelete('Club de Golf Sur');
  await screen.findByText('Undo');
  await waitFor(() => expect(screen.queryByText('Undo')).toBeNull());

  await expectCourses();
  expect(screen.getByText('Star courses to see them here.')).toBeOnTheScreen();
});

test('a place saved as "Trip" survives a restart, and is gone once deleted', async () => {
  const app = await openApp({ path: '/places' });
  await typePlace('Scottsdale');
  await pressControl('Save Scottsdale');
  fireEvent.changeText(await screen.findByLabelText('Label (optional)'), 'Trip');
  await pressControl('Done');

  await app.restart('/places');
  expect(await screen.findByText('Trip')).toBeOnTheScreen();

  await swipeToDelete('Trip');
  expect(screen.queryByText('Trip')).toBeNull();
  await app.restart('/places');
  expect(await screen.findByText(/^Planning a trip\?/)).toBeOnTheScreen();
});

test('airplane mode after a search shows its results, a banner and disabled times', async () => {
  const app = await openApp();
  await waitForResults();

  await app.updatePhone({ isOnline: false });

  expect(await screen.findByText('Offline – times may be out of date')).toBeOnTheScreen();
  expect(getTimes()).toEqual(['08:10', '08:40', '09:20']);
  expectTimesDisabled();
});
