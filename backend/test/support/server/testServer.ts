import { DateTime } from 'luxon';
import { pino } from 'pino';
import request from 'supertest';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { parseConfig } from '../../../src/config.ts';
import { feedAdapter } from '../../../src/providers/adapters/feed.ts';
import { startServer } from '../../../src/server.ts';
import { createTestDatabase } from '../database.ts';

export const today = '2027-06-10';

export function getDate(daysFromToday) {
  return DateTime.fromISO(today).plus({ days: daysFromToday }).toISODate();
}

/** Starts at noon UTC on `TODAY` and moves only when told to. */
export function createTestClock() {
  let timeMs = Date.parse(`${today}T12:00:00Z`);
  return {
    getNow: () => new Date(timeMs),
    advanceSeconds: (seconds) => (timeMs += seconds * 1000),
  };
}

/** One database for the test file, without courses at the start of each test. */
export function useTestDatabase() {
  const database = {};
  beforeAll(async () => {
    Object.assign(database, await createTestDatabase());
  });
  beforeEach(async () => {
    await database.pool.query('DELETE FROM courses');
  });
  afterAll(() => database.drop());
  return database;
}

export function createApiClient(port) {
  // A supertest request is sent on `then`, so `get` must be async for an unawaited call to start.
  const get = async (path, headers = {}) =>
    request(`http://127.0.0.1:${port}`).get(path).set(headers);
  return {
    get,
    getTeeTimes: (courseId, date = today, extraQuery = '') =>
      get(`/courses/${courseId}/teetimes?date=${date}${extraQuery}`),
    getBatch: (courseIds, date = today) => get(`/teetimes?date=${date}&courseIds=${courseIds}`),
  };
}

/** Runs the whole server in this process, with the `feed` adapter, until the test ends. */
export async function startTestServer(
  database,
  { environment, limits, settings, adapter, clock = createTestClock() } = {},
) {
  const logLines = [];
  const testAdapter = { ...feedAdapter, limits: { ...feedAdapter.limits, ...limits }, ...adapter };
  const server = await startServer({
    config: parseConfig({
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    }),
    adapters: new Map([['feed', testAdapter]]),
    logger: pino({}, { write: (line) => logLines.push(line) }),
    clock: clock.getNow,
    availabilitySettings: settings,
  });
  onTestFinished(server.close);
  return { ...createApiClient(server.port), port: server.port, clock, logLines };
}
