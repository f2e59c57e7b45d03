import { beforeEach, expect, test } from 'vitest';
import { today } from '../support/clock.ts';
import { insertLiveCourses } from '../support/courses.ts';
import { useTestDatabase } from '../support/database.ts';
import { startFeed } from '../support/feed.ts';
import { startDatabaseProxy } from '../support/tcpProxy.ts';
import { startTestServer } from '../support/testServer.ts';
import { waitUntil } from '../support/waitUntil.ts';

const database = useTestDatabase();
const paths = [
  '/ready',
  '/courses?lat=36.72&lng=-4.42',
  '/places?q=malaga',
  `/courses/c1/teetimes?date=${today}`,
  `/teetimes?date=${today}&courseIds=c1`,
];
let feed, proxy, server;

beforeEach(async () => {
  feed = await startFeed();
  await insertLiveCourses(database.pool, ['c1'], feed);
  proxy = await startDatabaseProxy(database);
  server = await startTestServer(proxy);
});

/** Sends 20 requests at once and resolves to their distinct statuses. */
async function sendBurst() {
  const requests = [...paths, ...paths, ...paths, ...paths].map((path) => server.get(path));
  return [...new Set((await Promise.all(requests)).map(({ status }) => status))];
}

test('answers only 200 or 503 when the connection is cut under load', async () => {
  const bursts = [sendBurst(), sendBurst(), sendBurst()];
  await Promise.race(bursts);

  proxy.cut();
  const statuses = (await Promise.all([...bursts, sendBurst()])).flat();

  expect(new Set(statuses)).toEqual(new Set([200, 503]));
});

test.each(['cut', 'stall'])('answers 503 during a %s and recovers after it', async (fault) => {
  await sendBurst();

  proxy[fault]();
  expect(await sendBurst()).toEqual([503]);
  proxy.restore();

  await waitUntil(async () => expect(await sendBurst()).toEqual([200]));
});

test('stays live without the database', async () => {
  proxy.cut();

  expect((await server.get('/health')).status).toBe(200);
});

test('refetches a course whose result could not be stored', async () => {
  feed.hold();
  const response = server.getTeeTimes('c1');
  await feed.waitForCalls(1);

  proxy.cut();
  feed.release();
  expect((await response).status).toBe(503);
  proxy.restore();

  await waitUntil(async () => expect((await server.getTeeTimes('c1')).status).toBe(200));
});
