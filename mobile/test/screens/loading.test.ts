import { screen, waitFor } from '@testing-library/react-native';
import { CourseHeading } from '@/components/search/CourseHeading';
import { courses } from '../stubApi/fixtures';
import { minuteMs, nowMs } from '../support/builders';
import {
  applyFilter,
  changePlace,
  expectCourses,
  getCourseNames,
  getTimes,
  openApp,
  openResults,
  pressControl,
} from '../support/steps';

// A card renders its heading each time that it renders, so this counts each card's renders.
jest.mock('@/components/search/CourseHeading', () => ({
  CourseHeading: jest.fn(jest.requireActual('@/components/search/CourseHeading').CourseHeading),
}));

const { golfSur, nineHole, mixedRates, cordoba } = courses;

test('a skeleton is shown until the courses arrive', async () => {
  await openApp({ configureApi: (stubApi) => stubApi.hold('/courses') });

  expect(await screen.findByRole('progressbar', { name: 'Finding courses' })).toBeOnTheScreen();
});

test('the first cards are shown after one round trip, with the progress', async () => {
  const app = await openApp({
    courses: [golfSur, nineHole],
    configureApi: (stubApi) => ['/routes', '/teetimes'].forEach(stubApi.hold),
  });

  await expectCourses(golfSur, nineHole);

  expect(screen.getByRole('progressbar', { name: 'Checking 2 of 2 courses…' })).toBeOnTheScreen();
  const answeredRequests = app.stubApi.getRequests().filter((request) => !request.isPending);
  expect(answeredRequests.map((request) => request.endpoint)).toEqual(['/courses']);
});

test("one course's reply re-renders no other card", async () => {
  let releaseReply;
  await openApp({
    courses: [golfSur, nineHole, courses.singlesOnly, mixedRates],
    configureApi: (stubApi) => (releaseReply = stubApi.hold({ courseId: nineHole.id })),
  });
  await screen.findByText('Checking 1 of 4 courses…');
  await waitFor(() => expect(screen.queryByText(/^≈/)).toBeNull());
  CourseHeading.mockClear();

  releaseReply();
  await screen.findByText('09:04');

  const renderedIds = CourseHeading.mock.calls.map(([props]) => props.course.id);
  expect(new Set(renderedIds)).toEqual(new Set([nineHole.id]));
});

describe('while the server does not answer, and the results are due for a refetch', () => {
  async function openStaleResults() {
    const app = await openResults({ courses: [golfSur, mixedRates] });
    app.stubApi.hold({});
    await app.updatePhone({ nowMs: nowMs + 3 * minuteMs });
  }

  test('a change of window is shown at once', async () => {
    await openStaleResults();

    await applyFilter('Afternoon', 'checkbox');

    expect(getTimes()).toEqual(['13:00', '14:40', '15:10', '12:40']);
  });

  test('a change of players is shown at once', async () => {
    await openStaleResults();

    await applyFilter('4 players', 'radio');

    expect(getTimes()).toEqual(['08:10', '10:00', '11:30', '07:50', '09:10', '12:40']);
  });

  test('a change of sort order is shown at once', async () => {
    await openStaleResults();

    await pressControl('Tee time', 'radio');

    expect(getCourseNames()).toEqual([mixedRates.name, golfSur.name]);
  });
});

test("the previous place's cards are not shown while a new place loads", async () => {
  const app = await openResults({ courses: [golfSur, cordoba] });
  app.stubApi.hold('/courses');

  await changePlace('cordoba', 'Córdoba, City · Andalusia, Spain');

  expect(await screen.findByRole('progressbar', { name: 'Finding courses' })).toBeOnTheScreen();
  expect(getCourseNames()).toEqual([]);
});

test('times from an hour ago are not shown as current while they are refetched', async () => {
  const app = await openResults();
  app.stubApi.hold('/courses/{id}/teetimes');

  await app.updatePhone({ nowMs: nowMs + 60 * minuteMs });
  await app.resume();

  expect(await screen.findByLabelText('Loading tee times')).toBeOnTheScreen();
  expect(getTimes()).toEqual([]);
});
