import { setTimeout as sleep } from 'node:timers/promises';
import { waitFor } from '@testing-library/react-native';
import { courses, places } from '@/test/stubApi/fixtures';
import { buildCourses, buildOrigin, minuteMs, nowMs, tomorrow } from '@/test/support/builders';
import { getStatusesById, startStore, waitForSearch } from '@/test/support/startStore';
import { selectResultItems } from './selectors/results';
import { resultsPulled } from './slices/results';
import { filtersChanged, originChosen } from './slices/search';

const { golfSur, nineHole, contactOnly, cordoba } = courses;
const sheetEndpoint = '/courses/{id}/teetimes';

function listEndpoints(stubApi): string[] {
  return stubApi.getRequests().map((request) => request.endpoint);
}

test('with a filled server cache, a search takes 3 requests', async () => {
  const { store, stubApi } = await startStore({
    courses: buildCourses(60),
    configureApi: ({ data }) => (data.cachedCourseIds = 'all'),
  });

  await waitForSearch(store);

  expect(listEndpoints(stubApi).sort()).toEqual(['/courses', '/routes', '/teetimes']);
  expect(Object.values(getStatusesById(store))).toEqual(Array(60).fill('available'));
});

test('only live courses that the cache lacks get their own request', async () => {
  const { store, stubApi } = await startStore({
    courses: [golfSur, nineHole, contactOnly],
    configureApi: ({ data }) => (data.cachedCourseIds = [golfSur.id]),
  });

  await waitForSearch(store);

  expect(stubApi.getRequests(sheetEndpoint)).toMatchObject([{ courseId: nineHole.id }]);
});

test('the 6 nearest courses are requested first, and never more than 6 at once', async () => {
  const liveCourses = buildCourses(15);
  let releaseReplies;
  const { store, stubApi } = await startStore({
    courses: liveCourses,
    configureApi: ({ hold }) => (releaseReplies = hold(sheetEndpoint)),
  });
  await waitFor(() => expect(stubApi.getRequests(sheetEndpoint)).toHaveLength(6));
  const firstIds = stubApi.getRequests(sheetEndpoint).map((request) => request.courseId);

  releaseReplies();
  await waitForSearch(store);

  expect(firstIds.sort()).toEqual(liveCourses.slice(0, 6).map((course) => course.id));
  expect(stubApi.getPeakPendingCount(sheetEndpoint)).toBe(6);
});

test('when the cache batch fails, each course still loads', async () => {
  const { store } = await startStore({
    courses: [golfSur, nineHole],
    configureApi: ({ fail }) => fail('/teetimes'),
  });

  await waitForSearch(store);

  expect(Object.values(getStatusesById(store))).toEqual(['available', 'available']);
});

test('a change of players within 2 minutes sends no request', async () => {
  const { store, stubApi } = await startStore({ courses: [golfSur] });
  await waitForSearch(store);
  const requestCount = stubApi.getRequests().length;

  store.dispatch(filtersChanged({ players: 4 }));
  await waitForSearch(store);

  expect(stubApi.getRequests()).toHaveLength(requestCount);
});

test('resuming after 2 minutes refetches the tee times', async () => {
  const { store, stubApi, phone } = await startStore({ courses: [golfSur] });
  await waitForSearch(store);
  stubApi.data.slotsByCourseId[golfSur.id] = [];

  phone.update({ nowMs: nowMs + 2 * minuteMs });
  phone.resume();

  await waitFor(() => expect(getStatusesById(store)).toEqual({ [golfSur.id]: 'noneMatching' }));
});

test('a pull to refresh ends even when the server fails', async () => {
  const { store, stubApi } = await startStore({ courses: [golfSur] });
  await waitForSearch(store);
  stubApi.fail({});

  store.dispatch(resultsPulled());

  await waitFor(() =>
    expect(store.getState().results).toMatchObject({ status: 'failed', isPullRefreshing: false }),
  );
});

describe('a change in mid-search', () => {
  test.each(['/courses', '/routes', '/teetimes', sheetEndpoint])(
    'of place, while %s is pending, aborts it and shows only the new place',
    async (endpoint) => {
      let releaseReplies;
      const { store, stubApi } = await startStore({
        courses: [golfSur, nineHole, cordoba],
        configureApi: ({ hold }) => (releaseReplies = hold(endpoint)),
      });
      await waitFor(() => expect(stubApi.getRequests(endpoint)).not.toEqual([]));
      const [oldRequest] = stubApi.getRequests(endpoint);

      store.dispatch(originChosen(buildOrigin(places.cordoba)));
      await waitFor(() => expect(oldRequest.isPending).toBe(false));
      releaseReplies();
      await waitForSearch(store);

      expect(getStatusesById(store)).toEqual({ [cordoba.id]: 'available' });
    },
  );

  test("of date shows the new date's times", async () => {
    const { store, stubApi } = await startStore({
      courses: [golfSur],
      configureApi: ({ hold }) => hold({ query: { date: '2027-01-14' } }),
    });
    await waitFor(() => expect(stubApi.getRequests(sheetEndpoint)).toHaveLength(1));

    store.dispatch(filtersChanged({ date: tomorrow }));
    await waitForSearch(store);

    expect(selectResultItems(store.getState())[0].teeTimes[0].startsAt).toMatch(tomorrow);
  });

  test('of players still loads every course', async () => {
    let releaseReplies;
    const { store, stubApi } = await startStore({
      courses: buildCourses(10),
      configureApi: ({ hold }) => (releaseReplies = hold(sheetEndpoint)),
    });
    await waitFor(() => expect(stubApi.getRequests(sheetEndpoint)).toHaveLength(6));

    store.dispatch(filtersChanged({ players: 4 }));
    releaseReplies();
    await waitForSearch(store);

    expect(Object.values(getStatusesById(store))).toEqual(Array(10).fill('available'));
  });
});

describe('timeouts', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  /** Polls in real time, since `waitFor` would advance the fake timers. */
  async function waitUntil(isDone: () => boolean) {
    while (!isDone()) await sleep(10);
  }

  test('a course that does not answer is unavailable after 8 s', async () => {
    const { store, stubApi } = await startStore({
      courses: [golfSur],
      configureApi: ({ hold }) => hold(sheetEndpoint),
    });
    await waitUntil(() => stubApi.getRequests(sheetEndpoint).length > 0);

    await jest.advanceTimersByTimeAsync(7999);
    expect(getStatusesById(store)).toEqual({ [golfSur.id]: 'loading' });
    await jest.advanceTimersByTimeAsync(1);
    await waitUntil(() => getStatusesById(store)[golfSur.id] !== 'loading');

    expect(getStatusesById(store)).toEqual({ [golfSur.id]: 'unavailableError' });
  });

  test.each([
    [3999, false],
    [4000, true],
  ])('with routes that take %d ms, approximate is %s', async (delayMs, approximate) => {
    let releaseRoutes;
    const { store, stubApi, storedValues } = await startStore({
      courses: [golfSur],
      configureApi: ({ hold }) => (releaseRoutes = hold('/routes')),
    });
    await waitUntil(() => stubApi.getRequests('/routes').length > 0);

    await jest.advanceTimersByTimeAsync(delayMs);
    releaseRoutes();
    await waitUntil(() => 'teeward.savedResults' in storedValues);

    expect(selectResultItems(store.getState())[0].distance).toMatchObject({ approximate });
  });
});
