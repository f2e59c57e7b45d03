import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { demoBaseUrl } from '../../dev/providers/demoProfile.ts';
import { fakesByAdapter } from '../../dev/providers/fakes/index.ts';
import { startFakeProviders } from '../../dev/providers/index.ts';
import { seedDemoCourses } from '../../dev/seed/courses.ts';
import { createMigratedDatabase } from '../../dev/temporaryDatabase.ts';
import { findIntegrations } from '../../src/db/integrations.ts';
import { getDistanceKm } from '../../src/geometry.ts';
import { importPlaces } from '../../src/importers/places/importPlaces.ts';
import { buildRequest, fetchTeeTimes, startProviderWithReply } from './support.ts';

function buildTown(name, lat, population) {
  const codes = { featureCode: 'PPL', countryCode: 'ES', admin1Code: 'ES.1', admin2Code: 'ES.1.A' };
  const timezone = 'Europe/Madrid';
  return { ...codes, id: name, name, alternateNames: [], lat, lng: -4, population, timezone };
}

const [city, golfTown, smallTown] = [
  buildTown('City', 37, 900_000),
  buildTown('Marbella', 38, 20_000),
  buildTown('Small town', 39, 20_000),
];
const otherCities = [40, 41, 42, 43, 44, 45].map((lat) => buildTown(`City ${lat}`, lat, 900_000));

let database, providers, courses, integrations;

beforeAll(async () => {
  database = await createMigratedDatabase();
  providers = await startFakeProviders();
  const towns = [city, golfTown, smallTown, ...otherCities];
  await importPlaces(database.pool, { towns, divisionNames: new Map(), postalRows: [] });
  await seedDemoCourses(database.pool);
  courses = (await database.pool.query('SELECT * FROM courses ORDER BY id')).rows;
  integrations = await findIntegrations(
    database.pool,
    courses.map(({ id }) => id),
  );
});

afterAll(async () => {
  await providers.close();
  await database.drop();
});

/** The date is in the past, so that every booking window has opened whenever the test runs. */
function fetchAllDemoTeeTimes(adapters = providers.adapters) {
  return Promise.all(
    integrations.map((integration) =>
      adapters
        .get(integration.adapter)
        .fetchTeeTimes(buildRequest({ ...integration, date: '2024-05-14' })),
    ),
  );
}

test('a large city and a golf town get ten courses within 25 km, and a small town one', () => {
  const courseCounts = [city, golfTown, smallTown].map(
    (town) => courses.filter((course) => getDistanceKm(town, course) <= 25).length,
  );

  expect(courseCounts).toEqual([10, 10, 1]);
});

test('every course is marked as a demo and has only fictional contacts', () => {
  for (const { name, booking_methods: methods } of courses) {
    expect(name).toContain('Demo');
    for (const { kind, value } of methods.filter(({ kind }) => kind !== 'walkIn')) {
      expect(value).toMatch(kind === 'phone' ? /^\+34 000 / : /\.example\/?$/);
    }
  }
});

test('every course belongs to the source demo', async () => {
  const { rowCount } = await database.pool.query(
    `SELECT FROM course_records WHERE source = 'demo'`,
  );

  expect(rowCount).toBe(courses.length);
});

test('the seed uses every adapter', () => {
  expect(new Set(integrations.map(({ adapter }) => adapter))).toEqual(
    new Set(Object.keys(fakesByAdapter)),
  );
});

test("no seeded integration names a provider's address", () => {
  expect(new Set(integrations.map(({ config }) => new URL(config.baseUrl).hostname))).toEqual(
    new Set(['demo-providers.invalid']),
  );
});

test('demo tee times are in the local currency and link to .example hosts', async () => {
  const teeTimes = (await fetchAllDemoTeeTimes()).flat();

  const kinds = teeTimes.map(
    ({ currency, bookingUrl }) => `${currency} ${new URL(bookingUrl).hostname.split('.').at(-1)}`,
  );
  expect(new Set(kinds)).toEqual(new Set(['EUR example']));
});

test('a second dev server serves the same tee times', async () => {
  const secondProviders = await startFakeProviders();
  onTestFinished(secondProviders.close);

  expect(await fetchAllDemoTeeTimes(secondProviders.adapters)).toEqual(
    await fetchAllDemoTeeTimes(),
  );
});

test('3,600 tee times compress to under 70 kB', async () => {
  const teeTimes = (await fetchAllDemoTeeTimes()).flat();

  const bytesPerTeeTime = gzipSync(JSON.stringify(teeTimes)).length / teeTimes.length;

  expect(bytesPerTeeTime * 3600).toBeLessThan(70_000);
});

test("a real course's integration goes to its own provider, within the rate limit", async () => {
  const provider = await startProviderWithReply([]);
  const throttle = vi.fn((call) => call());

  const teeTimes = await fetchTeeTimes('teeitup', provider, { ...providers, throttle });

  expect(teeTimes).toEqual([]);
  expect(throttle).toHaveBeenCalledOnce();
});

test('a real course gets no generated times from a copied demo config', async () => {
  await expect(fetchTeeTimes('teeitup', { origin: demoBaseUrl }, providers)).rejects.toThrow(
    'Only a demo course',
  );
});
