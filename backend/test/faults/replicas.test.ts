import { DateTime } from 'luxon';
import { beforeEach, expect, test } from 'vitest';
import { insertLiveCourses } from '../support/courses.ts';
import { useTestDatabase } from '../support/database.ts';
import { startFeed } from '../support/feed.ts';
import { startServerProcess } from '../support/serverProcess.ts';
import { waitUntil } from '../support/waitUntil.ts';

const database = useTestDatabase();
const date = DateTime.now().plus({ days: 2 }).toISODate();
let feed;

beforeEach(async () => {
  feed = await startFeed();
  await insertLiveCourses(database.pool, ['c1'], feed);
  feed.hold();
});

function startReplicas() {
  return Promise.all([startServerProcess(database), startServerProcess(database)]);
}

test('makes one fetch for 200 simultaneous requests to two processes', async () => {
  const replicas = await startReplicas();

  const requests = Array.from({ length: 200 }, (_, index) =>
    replicas[index % 2].getTeeTimes('c1', date),
  );
  await feed.waitForCalls(1);
  await Promise.all(replicas.map((replica) => replica.get('/ready')));
  feed.release();

  const teeTimeCounts = (await Promise.all(requests)).map(({ body }) => body.length);
  expect(teeTimeCounts).toEqual(Array(200).fill(1));
  expect(feed.calls).toHaveLength(1);
}, 60_000);

test('serves a course within one request after the fetching replica is killed', async () => {
  const [killedReplica, otherReplica] = await startReplicas();
  await killedReplica.getBatch(['c1'], date);
  await feed.waitForCalls(1);

  killedReplica.child.kill('SIGKILL');
  await killedReplica.exitCode;
  feed.release();

  expect((await otherReplica.getTeeTimes('c1', date)).status).toBe(200);
}, 60_000);

test('on SIGTERM refuses new connections, finishes requests and exits with 0', async () => {
  const replica = await startServerProcess(database);
  const response = replica.getTeeTimes('c1', date);
  await feed.waitForCalls(1);

  replica.child.kill('SIGTERM');
  await waitUntil(() => expect(replica.get('/health')).rejects.toThrow('ECONNREFUSED'));
  feed.release();

  expect((await response).status).toBe(200);
  expect(await replica.exitCode).toBe(0);
}, 60_000);
