import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { courses } from '../stubApi/fixtures';
import { buildCourses, minuteMs, nowMs, today, tomorrow } from '../support/builders';
import {
  expectCourses,
  openApp,
  openFilters,
  pressControl,
  setControlValue,
} from '../support/steps';

const { golfSur, contactOnly, providerDown, shortBookingWindow } = courses;

function openPlan(options = {}) {
  return openApp({ path: '/plan', ...options });
}

/** Each cell's label, without its course and weekday. */
function getCells(): string[] {
  const cells = screen.queryAllByLabelText(/day,? \d+ January, /);
  return cells.map((cell) => cell.props.accessibilityLabel.replace(/^.*?day,? (?=\d)/, ''));
}

function listRequestedCourseIds(app, date: string): string[] {
  const requests = app.stubApi.getRequests({ endpoint: '/courses/{id}/teetimes', query: { date } });
  return [...new Set(requests.map((request) => request.courseId))].sort();
}

test('each day shows its matching times and lowest price, and the cheapest is marked', async () => {
  await openPlan();

  await waitFor(() =>
    expect(getCells()).toEqual([
      '14 January, 10 times, from 36 euros',
      '15 January, 10 times, from 41 euros',
      '16 January, 10 times, from 50 euros',
      '17 January, 10 times, from 45 euros',
      '18 January, 10 times, from 25 euros, cheapest day',
    ]),
  );
});

test('only live courses are listed', async () => {
  await openPlan({ courses: [golfSur, contactOnly] });

  await expectCourses(golfSur);
});

test('a place without live courses says so', async () => {
  await openPlan({ courses: [contactOnly] });

  expect(await screen.findByText('No live tee times here')).toBeOnTheScreen();
});

test('a day without times differs from a day that failed to load', async () => {
  await openPlan({ courses: [providerDown, shortBookingWindow] });

  await waitFor(() => {
    expect(getCells()).toContain('18 January, No data');
    expect(getCells()).toContain('18 January, None');
  });
});

test('a trip can be up to 7 days long', async () => {
  await openPlan();
  await openFilters();
  expect(screen.getByLabelText('Trip length').props.maximumValue).toBe(7);

  await setControlValue('Trip length', 7);
  await pressControl('Apply');

  await waitFor(() => expect(getCells()).toHaveLength(7));
});

test('a tap opens that course on that day', async () => {
  await openPlan();

  await pressControl(/16 January, 10 times/);

  expect(await screen.findByRole('radio', { name: /16 January/ })).toBeChecked();
  expect(screen.getByLabelText(/^08:10, 18 holes, 82 euros/)).toBeOnTheScreen();
});

test('only the rows on screen are loaded', async () => {
  const app = await openPlan({ courses: buildCourses(8) });
  await waitFor(() => expect(getCells()).toHaveLength(25));
  expect(listRequestedCourseIds(app, tomorrow)).toHaveLength(5);

  const viewableItems = [{ index: 7 }];
  fireEvent(screen.getByTestId('plan-list'), 'viewableItemsChanged', { viewableItems });

  await waitFor(() => expect(listRequestedCourseIds(app, tomorrow)).toContain('course-8'));
  expect(listRequestedCourseIds(app, tomorrow)).toHaveLength(6);
});

test('the search and the plan together run 6 requests at once', async () => {
  const endpoint = '/courses/{id}/teetimes';
  const app = await openPlan({
    courses: buildCourses(8),
    configureApi: (stubApi) => stubApi.delay(endpoint, 300),
  });

  await waitFor(() => expect(getCells()).toHaveLength(25));

  await waitFor(() => expect(listRequestedCourseIds(app, today)).toHaveLength(8));
  expect(app.stubApi.getPeakPendingCount(endpoint)).toBe(6);
});

test('Retry after an outage reloads every day', async () => {
  const app = await openPlan();
  await screen.findByLabelText(/cheapest day$/);
  const removeFault = app.stubApi.refuse({});
  await app.updatePhone({ nowMs: nowMs + 3 * minuteMs });
  await app.resume();
  await screen.findByText(/^Can't reach Teeward/);
  removeFault();
  app.stubApi.data.slotsByCourseId[golfSur.id] = [['11:00', 50, 4]];

  await pressControl('Retry');

  expect(await screen.findByLabelText(/15 January, 1 time/)).toBeOnTheScreen();
});

test('at large text each cell names its day', async () => {
  await openPlan({ phone: { fontScale: 2 } });

  expect(await screen.findByLabelText(/15 January, 10 times/)).toHaveTextContent(/^Fri 15/);
});
