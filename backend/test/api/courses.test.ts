import fc from 'fast-check';
import { distance as getDistanceKm } from 'geokdbush';
import { describe, expect, test } from 'vitest';
import { courseSchema } from '../../src/contract/course.ts';
import { findCoursesWithinRadius } from '../../src/db/courses.ts';
import { addFeedIntegration, insertCourse } from '../support/courses.ts';
import { useTestDatabase } from '../support/database.ts';
import { startFeed } from '../support/feed.ts';
import { startTestServer } from '../support/testServer.ts';

const database = useTestDatabase();
const kmPerDegree = 111.195;

function insertCourseAtKm(id, distanceKm) {
  return insertCourse(database.pool, id, { lat: 36.72 + distanceKm / kmPerDegree });
}

async function listCourseIds(extraQuery = '') {
  const server = await startTestServer(database);
  const { body } = await server.get(`/courses?lat=36.72&lng=-4.42${extraQuery}`);
  return body.map((course) => course.id);
}

describe('GET /courses', () => {
  test('lists the courses within the radius, nearest first', async () => {
    await insertCourseAtKm('inside', 9.99);
    await insertCourseAtKm('outside', 10.01);
    await insertCourseAtKm('nearest', 1);

    expect(await listCourseIds('&radiusKm=10')).toEqual(['nearest', 'inside']);
  });

  test.each([
    ['', ['eighteen', 'nine', 'unlisted']],
    ['nine', ['nine']],
    ['eighteen,unknown', ['eighteen', 'unlisted']],
  ])('filters by types=%s', async (types, expectedIds) => {
    await insertCourse(database.pool, 'eighteen');
    await insertCourse(database.pool, 'nine', { type: 'nine' });
    await insertCourse(database.pool, 'unlisted', { type: null });

    expect(await listCourseIds(`&types=${types}`)).toEqual(expectedIds);
  });

  test.each([
    ['', ['live']],
    ['&includePrivate=false', ['live']],
    ['&includePrivate=true', ['closed', 'live']],
  ])('lists a private club only if live or requested (%s)', async (query, expectedIds) => {
    await insertCourse(database.pool, 'closed', { access: 'private' });
    await insertCourse(database.pool, 'live', { access: 'private' });
    await addFeedIntegration(database.pool, 'live', await startFeed());

    expect(await listCourseIds(query)).toEqual(expectedIds);
  });

  test('keeps the nearest 50 and then live courses when over the cap', async () => {
    const feed = await startFeed();
    const ids = Array.from({ length: 130 }, (_, index) => `c${index}`);
    for (const [index, id] of ids.entries()) await insertCourseAtKm(id, index / 10);
    for (const id of ids.slice(70)) await addFeedIntegration(database.pool, id, feed);

    expect(await listCourseIds()).toEqual([...ids.slice(0, 50), ...ids.slice(70, 120)]);
  });

  test.each([
    ['the antimeridian', { lat: -17, lng: 180 }],
    ['a pole', { lat: 89.4, lng: 0 }],
    ['the equator', { lat: 0, lng: 0 }],
  ])('agrees with great-circle distance near %s', async (_name, center) => {
    const offset = fc.integer({ min: -600_000, max: 600_000 }).map((value) => value / 1e6);
    const position = fc.tuple(offset, offset).map(([latOffset, lngOffset]) => ({
      lat: center.lat + latOffset,
      lng: ((center.lng + lngOffset + 180) % 360) - 180,
    }));
    const courses = fc.sample(position, 40).map((point, index) => ({ id: `c${index}`, ...point }));
    for (const { id, ...columns } of courses) await insertCourse(database.pool, id, columns);

    await fc.assert(
      fc.asyncProperty(position, fc.integer({ min: 1, max: 100 }), async (origin, radiusKm) => {
        const query = { ...origin, radiusKm, includePrivate: false };
        const actual = await findCoursesWithinRadius(database.pool, query);
        const expected = courses.filter(
          ({ lat, lng }) => getDistanceKm(origin.lng, origin.lat, lng, lat) <= radiusKm,
        );
        expect(actual.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
      }),
      { numRuns: 30 },
    );
  });

  test('accepts a coordinate that is too small to square', async () => {
    await insertCourse(database.pool, 'c1', { lat: 0, lng: 0 });
    const server = await startTestServer(database);

    const { body } = await server.get('/courses?lat=1e-300&lng=5e-324');

    expect(body).toMatchObject([{ id: 'c1' }]);
  });
});

describe('GET /courses/{id}', () => {
  test('returns a course without an integration as contact-only', async () => {
    await insertCourse(database.pool, 'c1');
    const server = await startTestServer(database);

    const { body } = await server.get('/courses/c1');

    expect(courseSchema.parse(body)).toMatchObject({
      availabilityMode: 'contactOnly',
      bookingWindowDays: null,
    });
  });

  test('turns live when an integration is added while the server runs', async () => {
    await insertCourse(database.pool, 'c1');
    const server = await startTestServer(database);
    await server.getTeeTimes('c1');

    await addFeedIntegration(database.pool, 'c1', await startFeed(), { bookingWindowDays: 7 });

    const { body } = await server.get('/courses/c1');
    expect(body).toMatchObject({ availabilityMode: 'live', bookingWindowDays: 7 });
    expect((await server.getTeeTimes('c1')).body).toHaveLength(1);
  });

  test('answers 404 for an unknown id', async () => {
    const server = await startTestServer(database);

    const { body } = await server.get('/courses/missing');

    expect(body).toMatchObject({ status: 404, code: 'courseNotFound' });
  });
});
