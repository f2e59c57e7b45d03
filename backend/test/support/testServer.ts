import { pino } from 'pino';
import request from 'supertest';
import { onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config.ts';
import { feedAdapter } from '../../src/providers/adapters/feed.ts';
import { startServer } from '../../src/server.ts';
import { createTestClock, today } from './clock.ts';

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
