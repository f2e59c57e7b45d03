import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { courses, places } from '../stubApi/fixtures';
import { buildCourses, buildOrigin, minuteMs, nowMs } from '../support/builders';
import {
  changePlace,
  expectCourses,
  expectTimes,
  getCourseNames,
  getTeeTimeLabels,
  openApp,
  openResults,
  pressControl,
  pullToRefresh,
} from '../support/steps';

const { golfSur, nineHole, contactOnly, mixedRates, providerDown, noContacts } = courses;

test('the header shows the place and a summary of the default filters', async () => {
  await openResults();

  expect(screen.getByRole('button', { name: 'Change place, Marbella' })).toBeOnTheScreen();
  expect(screen.getByText('Today · Any time · 2 players · 25 km')).toBeOnTheScreen();
});

test('a card shows the course and its next three times, with price and open spots', async () => {
  await openResults();

  const heading = 'Club de Golf Sur, Marbella, 18-hole, 3.2 kilometres';
  expect(await screen.findByLabelText(heading)).toBeOnTheScreen();
  expect(getTeeTimeLabels()).toEqual([
    '08:10, 18 holes, 68 euros per player, 4 spots open',
    '08:40, 18 holes, 68 euros per player, 2 spots open',
    '09:20, 18 holes, 82 euros per player, 3 spots open',
  ]);
});

test("a card's times are distinct starts, and a shorter round says so", async () => {
  await openResults({ courses: [mixedRates] });

  await expectTimes('07:50', '09:10', '10:20');
  expect(screen.getAllByText('9 holes')).toHaveLength(1);
});

test('a contact-only card says to call or book online', async () => {
  await openResults({ courses: [contactOnly] });

  expect(screen.getByText('Call or book online')).toBeOnTheScreen();
});

test('a card without contacts or type says so, and offers directions', async () => {
  const app = await openResults({ courses: [noContacts] });

  await pressControl('Directions');

  expect(screen.getByText('Ask at the course')).toBeOnTheScreen();
  expect(screen.getByText('Type not listed')).toBeOnTheScreen();
  expect(app.records.openedLinks).toMatchObject([{ destination: { name: noContacts.name } }]);
});

test('only the course without a road route has an approximate distance', async () => {
  await openResults({ courses: [golfSur, contactOnly] });

  await screen.findByText('3.2 km');

  expect(screen.getAllByText(/^≈/)).toHaveLength(1);
});

describe('when a provider fails', () => {
  test("that course's card shows its booking methods, and other cards show times", async () => {
    await openResults({ courses: [golfSur, providerDown] });

    expect(screen.getByText('Availability unavailable – contact course')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Website' })).toBeOnTheScreen();
    await expectTimes('08:10', '08:40', '09:20');
  });

  test('Retry loads its times once it has recovered', async () => {
    const app = await openResults({ courses: [providerDown] });
    app.stubApi.data.failingCourseIds = [];

    await pressControl('Retry');

    await expectTimes('08:30', '10:30', '12:20');
  });
});

test('pull to refresh bypasses both caches', async () => {
  const app = await openResults();
  app.stubApi.data.slotsByCourseId[golfSur.id] = [['11:00', 50, 4]];

  await pullToRefresh();

  await expectTimes('11:00');
  expect(app.stubApi.getRequests({ query: { maxAgeSeconds: '15' } })).toHaveLength(1);
});

test('a search without courses offers a wider radius', async () => {
  await openApp({ stored: { origin: buildOrigin(places.ronda) } });
  await screen.findByText('No courses within 25 km');

  await pressControl('Widen to 50 km');

  await expectCourses(golfSur);
});

test('a search without courses offers another place', async () => {
  await openApp({ courses: [] });

  await pressControl('Change place');

  expect(await screen.findByRole('heading', { name: 'Where to?' })).toBeOnTheScreen();
});

describe('a search that reaches the limit of 100 courses', () => {
  const options = {
    courses: buildCourses(120).map((course) => ({ ...course, availabilityMode: 'contactOnly' })),
  };

  test('renders only its first cards', async () => {
    await openResults(options);

    expect(screen.getByText(/^100 courses/)).toBeOnTheScreen();
    expect(getCourseNames().length).toBeLessThan(20);
  });

  test('ends with the limit and offers a smaller radius', async () => {
    const app = await openResults(options);
    expect(screen.getByText(/^A search shows up to 100 courses/)).toBeOnTheScreen();

    await pressControl('Narrow to 13 km');

    const narrowSearch = { query: { radiusKm: '13' } };
    await waitFor(() => expect(app.stubApi.getRequests(narrowSearch)).toHaveLength(1));
  });
});

test('the order holds during a touch, and updates after it', async () => {
  let releaseReplies;
  await openApp({
    courses: [golfSur, mixedRates],
    configureApi: (stubApi) => (releaseReplies = stubApi.hold({ courseId: mixedRates.id })),
  });
  await pressControl('Tee time', 'radio');
  await screen.findByText('08:10');

  fireEvent(screen.getByTestId('results-list'), 'touchStart');
  releaseReplies();
  await screen.findByText('07:50');
  expect(getCourseNames()).toEqual([golfSur.name, mixedRates.name]);

  fireEvent(screen.getByTestId('results-list'), 'touchEnd', { nativeEvent: { touches: [] } });
  await expectCourses(mixedRates, golfSur);
});

test('sorting by price lists 18-hole prices first, and labels each length', async () => {
  await openResults({ courses: [golfSur, nineHole, courses.afternoonOnly] });

  await pressControl('Price', 'radio');

  await expectCourses(golfSur, courses.afternoonOnly, nineHole);
  expect(screen.getByText('From €36 for 18 holes')).toBeOnTheScreen();
  expect(screen.getByText('From €28 for 9 holes')).toBeOnTheScreen();
});

describe('dates and time zones', () => {
  test("a course in the phone's time zone has no time zone label", async () => {
    await openResults();

    expect(screen.queryByText(/UTC/)).toBeNull();
  });

  test("a Madrid phone at 01:00 gets Scottsdale's today, labelled with its zone", async () => {
    const phone = { nowMs: Date.parse('2027-01-15T01:00:00+01:00') };
    const app = await openResults({ courses: [golfSur, courses.scottsdale], phone });
    app.stubApi.data.slotsByCourseId[courses.scottsdale.id] = [['17:30', 40, 4]];

    await changePlace('Scottsdale', /^Scottsdale, City/);

    await expectTimes('17:30');
    expect(screen.getByText('Phoenix time (UTC-7)')).toBeOnTheScreen();
    const [request] = app.stubApi.getRequests({ courseId: courses.scottsdale.id });
    expect(request.query.date).toBe('2027-01-14');
  });

  test('a search at 23:30 is for today, and for the new day on resuming after midnight', async () => {
    const lateMs = Date.parse('2027-01-14T23:30:00+01:00');
    const app = await openResults({ phone: { nowMs: lateMs } });

    await app.updatePhone({ nowMs: lateMs + 60 * minuteMs });
    await app.resume();

    await expectTimes('08:10', '08:40', '09:20');
    const requests = app.stubApi.getRequests({ courseId: golfSur.id });
    expect([requests[0], requests.at(-1)].map(({ query }) => query.date)).toEqual([
      '2027-01-14',
      '2027-01-15',
    ]);
  });

  test('a time disappears at its cut-off while the screen is open', async () => {
    const cutoffMs = nowMs + 55 * minuteMs;
    const app = await openResults({ phone: { nowMs: cutoffMs - 200 } });
    await expectTimes('08:10', '08:40', '09:20');

    await app.updatePhone({ nowMs: cutoffMs });

    await expectTimes('08:40', '09:20', '10:00');
  });
});
