import { Readable } from 'node:stream';
import { beforeEach, expect, test } from 'vitest';
import { listIntegrationStatuses } from '../../src/db/integrations.ts';
import { addFeedIntegration, insertLiveCourses } from '../support/courses.ts';
import { useTestDatabase } from '../support/database.ts';
import { replyWithStatus, startFeed } from '../support/feed.ts';
import { startTestServer } from '../support/testServer.ts';

const database = useTestDatabase();
let faultyFeed;

beforeEach(async () => {
  faultyFeed = await startFeed();
  await insertLiveCourses(database.pool, ['faulty', 'sibling'], faultyFeed);
  await insertLiveCourses(database.pool, ['healthy'], await startFeed());
});

function* generateEndlessBody() {
  while (true) yield ' '.repeat(65_536);
}

test.each([
  ['resets the connection', (response) => response.socket.resetAndDestroy()],
  ['answers 429', replyWithStatus(429, { 'Retry-After': '60' })],
  ['answers 503', replyWithStatus(503)],
  ['answers HTML with status 200', (response) => response.end('<html></html>')],
  ['sends an endless body', (response) => Readable.from(generateEndlessBody()).pipe(response)],
])('fails only its own course with 502 when a provider %s', async (_fault, reply) => {
  faultyFeed.reply = reply;
  const server = await startTestServer(database);

  expect((await server.getTeeTimes('faulty')).body).toMatchObject({
    status: 502,
    code: 'providerFailed',
  });
  expect((await server.getTeeTimes('healthy')).status).toBe(200);
});

test.each([
  ['before the headers', () => {}],
  ['within the body', (response) => response.write('[')],
])('answers 504 when a provider hangs %s', async (_stage, reply) => {
  faultyFeed.reply = reply;
  const server = await startTestServer(database, { settings: { fetchTimeoutMs: 300 } });

  const { body } = await server.getTeeTimes('faulty');

  expect(body).toMatchObject({ status: 504, code: 'providerTimeout' });
});

test('answers 504 at the request timeout and still caches the late reply', async () => {
  faultyFeed.hold();
  const shortTimeoutServer = await startTestServer(database, {
    settings: { requestTimeoutMs: 300 },
  });
  const otherServer = await startTestServer(database);

  const { status } = await shortTimeoutServer.getTeeTimes('faulty');
  await faultyFeed.waitForCalls(1);
  faultyFeed.release();

  expect([status, (await otherServer.getTeeTimes('faulty')).status]).toEqual([504, 200]);
  expect(faultyFeed.calls).toHaveLength(1);
});

test("serves other providers while one provider's queue is blocked", async () => {
  faultyFeed.hold();
  const server = await startTestServer(database, { limits: { concurrency: 1 } });
  await server.getBatch(['faulty', 'sibling']);
  await faultyFeed.waitForCalls(1);

  const { status } = await server.getTeeTimes('healthy');

  expect([status, faultyFeed.calls.length]).toEqual([200, 1]);
  faultyFeed.release();
});

test("obeys Retry-After for the provider's other courses", async () => {
  faultyFeed.reply = replyWithStatus(429, { 'Retry-After': '60' });
  const server = await startTestServer(database);
  await server.getTeeTimes('faulty');

  const { status } = await server.getTeeTimes('sibling');

  expect(status).toBe(502);
  expect(faultyFeed.getCalledCourseIds()).toEqual(['faulty']);
});

test("keeps the provider's address out of the reply", async () => {
  faultyFeed.reply = replyWithStatus(403);
  const server = await startTestServer(database);

  const { text } = await server.getTeeTimes('faulty');

  expect(text).toContain('providerFailed');
  expect(text).not.toContain(faultyFeed.url);
});

test('reports an integration whose adapter does not exist', async () => {
  await addFeedIntegration(database.pool, 'faulty', faultyFeed, { adapter: 'retired' });
  const server = await startTestServer(database);

  const { status } = await server.getTeeTimes('faulty');

  expect(status).toBe(502);
  expect(await listIntegrationStatuses(database.pool, true)).toMatchObject([
    { lastError: 'Unknown adapter "retired".' },
  ]);
});

test('answers 502 when an adapter throws an unexpected error', async () => {
  const adapter = { fetchTeeTimes: () => Promise.reject(new TypeError('Adapter defect.')) };
  const server = await startTestServer(database, { adapter });

  const { status } = await server.getTeeTimes('faulty');

  expect(status).toBe(502);
  expect(server.logLines.join()).toContain('Adapter defect.');
});
