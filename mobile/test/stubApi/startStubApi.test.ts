import { waitFor } from '@testing-library/react-native';
import { courses } from './fixtures';
import { startStubApi } from './startStubApi';

const marbellaSearch = '/courses?lat=36.5101&lng=-4.8825';

let stubApi;
beforeEach(async () => {
  stubApi = await startStubApi();
});
afterEach(() => stubApi.stop());

const sendRequest = (path) => fetch(stubApi.url + path);
const getJson = async (path) => (await sendRequest(path)).json();
const getIds = async (path) => (await getJson(path)).map((item) => item.id);

test('lists the public courses within the radius, nearest first', async () => {
  const { privateClub, distant, cordoba, scottsdale } = courses;
  const expectedIds = Object.values(courses)
    .filter((course) => ![privateClub, distant, cordoba, scottsdale].includes(course))
    .map((course) => course.id);

  expect(await getIds(marbellaSearch)).toEqual(expectedIds);
});

test('filters courses by type, where unknown means no type', async () => {
  expect(await getIds(`${marbellaSearch}&types=nine,unknown`)).toEqual([
    courses.nineHole.id,
    courses.noContacts.id,
  ]);
});

test('finds places without their accents', async () => {
  expect(await getIds('/places?q=cordoba')).toHaveLength(3);
});

test('the batch holds only the cached courses', async () => {
  stubApi.data.cachedCourseIds = ['golf-sur'];

  const batch = await getJson('/teetimes?date=2027-01-14&courseIds=golf-sur,cabo-pino');

  expect(batch.map((entry) => entry.courseId)).toEqual(['golf-sur']);
});

test('a fault for one course leaves the others working', async () => {
  stubApi.fail({ courseId: 'golf-sur' });

  expect((await sendRequest('/courses/golf-sur')).status).toBe(500);
  expect((await sendRequest('/courses/cabo-pino')).status).toBe(200);
});

test('a refused request has no reply until the fault is removed', async () => {
  const removeFault = stubApi.refuse({});
  await expect(sendRequest('/credits')).rejects.toThrow();

  removeFault();

  expect((await sendRequest('/credits')).status).toBe(200);
});

test('a held request stays pending until it is released', async () => {
  const release = stubApi.hold('/credits');
  const response = sendRequest('/credits');
  await waitFor(() => expect(stubApi.getRequests()).toMatchObject([{ isPending: true }]));

  release();

  expect((await response).status).toBe(200);
});

test('a delayed reply arrives no sooner than its delay', async () => {
  stubApi.delay('/credits', 100);
  const startMs = Date.now();

  await sendRequest('/credits');

  expect(Date.now() - startMs).toBeGreaterThanOrEqual(95);
});
