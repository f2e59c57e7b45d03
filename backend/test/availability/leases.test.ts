import { beforeEach, describe, expect, test } from 'vitest';
import { deleteIntegration } from '../../src/db/integrations.ts';
import { addFeedIntegration, insertLiveCourses } from '../support/courses.ts';
import { useTestDatabase } from '../support/database.ts';
import { replyWithPrice, replyWithStatus, startFeed } from '../support/feed.ts';
import { startTestServer } from '../support/testServer.ts';
import { waitUntil } from '../support/waitUntil.ts';

const database = useTestDatabase();
let feed;

beforeEach(async () => {
  feed = await startFeed();
  await insertLiveCourses(database.pool, ['c1', 'c2'], feed);
  feed.hold();
});

async function getLeaseExpiryMs() {
  const { rows } = await database.pool.query('SELECT lease_expires_at FROM availability');
  return rows[0].lease_expires_at.getTime();
}

async function startFeedWithPrice(price) {
  return Object.assign(await startFeed(), { reply: replyWithPrice(price) });
}

describe('during a fetch', () => {
  test('renews the lease', async () => {
    const server = await startTestServer(database);
    await server.getBatch(['c1']);
    await feed.waitForCalls(1);
    const firstExpiryMs = await getLeaseExpiryMs();

    await waitUntil(async () => expect(await getLeaseExpiryMs()).toBeGreaterThan(firstExpiryMs));
    feed.release();
  });

  test('holds no database connection', async () => {
    const server = await startTestServer(database, { environment: { DATABASE_POOL_SIZE: '1' } });
    await server.getBatch(['c1']);
    await feed.waitForCalls(1);

    const { status } = await server.get('/ready');
    feed.release();

    expect(status).toBe(200);
  });

  test("shares one replica's failure with another", async () => {
    const replicas = [await startTestServer(database), await startTestServer(database)];
    const responses = Promise.all(replicas.map((replica) => replica.getTeeTimes('c1')));
    await feed.waitForCalls(1);

    feed.release(replyWithStatus(500));

    expect(await responses).toMatchObject([{ status: 502 }, { status: 502 }]);
    expect(feed.calls).toHaveLength(1);
  });
});

describe('a changed integration', () => {
  test('discards the result of a fetch in progress under the old config', async () => {
    const server = await startTestServer(database);
    const response = server.getTeeTimes('c1');
    await feed.waitForCalls(1);

    await addFeedIntegration(database.pool, 'c1', await startFeedWithPrice(80));
    feed.release();

    expect((await response).body).toMatchObject([{ pricePerPlayer: 80 }]);
  });

  test('does not run a queued fetch under the old config', async () => {
    const server = await startTestServer(database, { limits: { concurrency: 1 } });
    await server.getBatch(['c1', 'c2']);
    await feed.waitForCalls(1);

    await addFeedIntegration(database.pool, 'c2', await startFeedWithPrice(80));
    feed.release();

    expect((await server.getTeeTimes('c2')).body).toMatchObject([{ pricePerPlayer: 80 }]);
    expect(feed.getCalledCourseIds()).toEqual(['c1']);
  });

  test('ends a waiting request with 404 when it is removed', async () => {
    const server = await startTestServer(database);
    const response = server.getTeeTimes('c1');
    await feed.waitForCalls(1);

    await deleteIntegration(database.pool, 'c1');
    feed.release();

    expect((await response).body).toMatchObject({ code: 'courseNotLive' });
  });
});
