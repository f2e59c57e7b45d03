import { beforeEach, describe, expect, test } from 'vitest';
import { listIntegrationStatuses } from '../../src/db/integrations.ts';
import { getDate, today } from '../support/clock.ts';
import { addFeedIntegration, insertCourse, insertLiveCourses } from '../support/courses.ts';
import { useTestDatabase } from '../support/database.ts';
import { replyWithPrice, replyWithStatus, startFeed } from '../support/feed.ts';
import { startTestServer } from '../support/testServer.ts';
import { waitUntil } from '../support/waitUntil.ts';

const database = useTestDatabase();
let feed;

beforeEach(async () => {
  feed = await startFeed();
  await insertLiveCourses(database.pool, ['c1', 'c2'], feed);
});

describe('GET /courses/{id}/teetimes', () => {
  test("returns the provider's tee times with their fetch time", async () => {
    const server = await startTestServer(database);

    const { body } = await server.getTeeTimes('c1');

    expect(body).toMatchObject([
      { startsAt: `${today}T10:00:00+02:00`, fetchedAt: `${today}T12:00:00.000Z` },
    ]);
  });

  test.each([
    { dayOffset: 0, cacheSeconds: 120 },
    { dayOffset: 1, cacheSeconds: 120 },
    { dayOffset: 2, cacheSeconds: 300 },
    { dayOffset: 0, cacheSeconds: 900, limits: { minCacheSeconds: 900 } },
  ])('caches day $dayOffset for $cacheSeconds s', async ({ dayOffset, cacheSeconds, limits }) => {
    const server = await startTestServer(database, { limits });
    const callCounts = [];

    for (const seconds of [0, cacheSeconds - 1, 1]) {
      server.clock.advanceSeconds(seconds);
      await server.getTeeTimes('c1', getDate(dayOffset));
      callCounts.push(feed.calls.length);
    }

    expect(callCounts).toEqual([1, 1, 2]);
  });

  test.each([
    { ageSeconds: 20, maxAgeSeconds: 15, expectedPrice: 60 },
    { ageSeconds: 20, maxAgeSeconds: 30, expectedPrice: 50 },
    { ageSeconds: 200, maxAgeSeconds: 9000, expectedPrice: 60 },
  ])('at age $ageSeconds s applies maxAgeSeconds=$maxAgeSeconds', async (row) => {
    const server = await startTestServer(database);
    await server.getTeeTimes('c1');
    feed.reply = replyWithPrice(60);
    server.clock.advanceSeconds(row.ageSeconds);

    const { body } = await server.getTeeTimes('c1', today, `&maxAgeSeconds=${row.maxAgeSeconds}`);

    expect(body).toMatchObject([{ pricePerPlayer: row.expectedPrice }]);
  });

  test('replaces cached times with an empty reply', async () => {
    const server = await startTestServer(database);
    await server.getTeeTimes('c1');
    feed.reply = (response) => response.end('[]');
    server.clock.advanceSeconds(20);

    await server.getTeeTimes('c1', today, '&maxAgeSeconds=15');

    expect((await server.getBatch(['c1'])).body).toMatchObject([{ teeTimes: [] }]);
  });

  test('reports a failed refetch and leaves fetchedAt unchanged', async () => {
    const server = await startTestServer(database);
    const { body: teeTimes } = await server.getTeeTimes('c1');
    feed.reply = replyWithStatus(500);
    server.clock.advanceSeconds(20);

    const { status } = await server.getTeeTimes('c1', today, '&maxAgeSeconds=15');

    expect(status).toBe(502);
    expect((await server.getBatch(['c1'])).body).toEqual([
      { courseId: 'c1', fetchedAt: teeTimes[0].fetchedAt, teeTimes },
    ]);
  });

  test('caches a failure for five seconds', async () => {
    const server = await startTestServer(database);
    feed.reply = replyWithStatus(500);
    await server.getTeeTimes('c1');
    feed.reply = replyWithPrice(50);

    const earlyResponse = await server.getTeeTimes('c1');
    server.clock.advanceSeconds(5);
    const laterResponse = await server.getTeeTimes('c1');

    expect([earlyResponse.status, laterResponse.status]).toEqual([502, 200]);
  });

  test("records each integration's last success or error", async () => {
    const server = await startTestServer(database);
    await server.getTeeTimes('c1');
    feed.reply = replyWithStatus(403);
    await server.getTeeTimes('c2');

    expect(await listIntegrationStatuses(database.pool, false)).toMatchObject([
      { lastSuccessAt: expect.any(Date), lastError: null },
      { lastSuccessAt: null, lastError: expect.stringContaining('403') },
    ]);
  });

  test.each([
    [-2, 400],
    [-1, 200],
    [15, 200],
    [16, 400],
  ])('answers day %i with status %i', async (dayOffset, expectedStatus) => {
    const server = await startTestServer(database);

    expect((await server.getTeeTimes('c1', getDate(dayOffset))).status).toBe(expectedStatus);
  });

  test("counts the date range from the course's own today", async () => {
    await insertCourse(database.pool, 'east', { timezone: 'Pacific/Kiritimati' });
    await addFeedIntegration(database.pool, 'east', feed);
    const server = await startTestServer(database);

    expect((await server.getTeeTimes('east', getDate(16))).status).toBe(200);
  });

  test.each([
    ['contact', 'courseNotLive'],
    ['missing', 'courseNotFound'],
  ])('answers the course "%s" with %s', async (courseId, code) => {
    await insertCourse(database.pool, 'contact');
    const server = await startTestServer(database);

    expect((await server.getTeeTimes(courseId)).body).toMatchObject({ status: 404, code });
  });
});

describe('GET /teetimes', () => {
  test('returns the fresh courses without waiting for the others', async () => {
    const server = await startTestServer(database);
    await server.getTeeTimes('c1');
    feed.hold();

    const { body } = await server.getBatch(['c1', 'c2', 'missing', 'c1']);
    feed.release();

    expect(body).toMatchObject([{ courseId: 'c1', teeTimes: [{ pricePerPlayer: 50 }] }]);
  });

  test('starts the refreshes together, once each', async () => {
    const server = await startTestServer(database);
    feed.hold();

    await Promise.all([server.getBatch(['c1', 'c2']), server.getBatch(['c2', 'c1'])]);
    await feed.waitForCalls(2);
    feed.release();

    await waitUntil(async () => expect((await server.getBatch(['c1', 'c2'])).body).toHaveLength(2));
    expect(feed.calls).toHaveLength(2);
  });

  test('leaves out expired tee times', async () => {
    const server = await startTestServer(database);
    await server.getTeeTimes('c1');
    server.clock.advanceSeconds(120);

    expect((await server.getBatch(['c1'])).body).toEqual([]);
  });

  test('refuses a date that is out of range in every time zone', async () => {
    const server = await startTestServer(database);

    const { body } = await server.getBatch(['c1'], getDate(17));

    expect(body).toMatchObject({ status: 400, parameter: 'date' });
  });
});

describe('pruning', () => {
  test('deletes only the expired entries', async () => {
    const server = await startTestServer(database, { settings: { pruneIntervalMs: 50 } });
    await server.getTeeTimes('c1');
    await server.getTeeTimes('c2', getDate(5));

    server.clock.advanceSeconds(200);

    await waitUntil(async () => {
      const { rows } = await database.pool.query('SELECT course_id FROM availability');
      expect(rows).toEqual([{ course_id: 'c2' }]);
    });
  });
});
