import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { getDate, today } from '../support/clock.ts';
import { insertLiveCourses } from '../support/courses.ts';
import { useTestDatabase } from '../support/database.ts';
import { startFeed } from '../support/feed.ts';
import { startTestServer } from '../support/testServer.ts';
import { waitUntil } from '../support/waitUntil.ts';

const database = useTestDatabase();
const coursesPath = '/courses?lat=36.72&lng=-4.42';
let feed;

beforeEach(async () => {
  feed = await startFeed();
  await insertLiveCourses(database.pool, ['c1', 'c2'], feed);
});

describe('GET /courses with prefetchDate', () => {
  test('answers without waiting for the refreshes that it starts', async () => {
    const server = await startTestServer(database);
    feed.hold();

    const { body } = await server.get(`${coursesPath}&prefetchDate=${today}`);
    await feed.waitForCalls(2);
    feed.release();

    expect(body).toHaveLength(2);
  });

  test('does not refetch a fresh course', async () => {
    const server = await startTestServer(database);
    await server.getTeeTimes('c1');

    await server.get(`${coursesPath}&prefetchDate=${today}`);
    await feed.waitForCalls(2);

    expect(feed.getCalledCourseIds()).toEqual(['c1', 'c2']);
  });

  test('still lists the courses when the date is out of range', async () => {
    const server = await startTestServer(database);

    const { body } = await server.get(`${coursesPath}&prefetchDate=${getDate(30)}`);

    expect(body).toHaveLength(2);
  });
});

describe('GET /teetimes', () => {
  test('includes a course whose provider has answered but whose reply is not stored yet', async () => {
    const conversionMs = 300;
    const fetchTeeTimes = vi.fn(({ onLastReply }) => {
      onLastReply();
      return sleep(conversionMs, []);
    });
    const server = await startTestServer(database, { adapter: { fetchTeeTimes } });
    await server.getBatch(['c1']);
    await waitUntil(() => expect(fetchTeeTimes).toHaveBeenCalled());

    const { body } = await server.getBatch(['c1']);

    expect(body).toMatchObject([{ courseId: 'c1', teeTimes: [] }]);
  });
});
