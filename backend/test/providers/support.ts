import express from 'express';
import { vi } from 'vitest';
import { fakesByAdapter } from '../../dev/providers/fakes/index.ts';
import { testCredentials } from '../../dev/providers/testCredentials.ts';
import { createAdapterRegistry } from '../../src/providers/registry.ts';
import { serveOnLoopback } from '../support/loopback.ts';

/** Serves `handle` on loopback until the test ends, and records each request. */
export async function startProvider(handle) {
  const requests = [];
  const app = express().use(express.json(), (request, response, next) => {
    const { method, path, headers, body } = request;
    requests.push({ method, path, query: { ...request.query }, headers, body });
    handle(request, response, next);
  });
  return { origin: await serveOnLoopback(app), requests };
}

export function startProviderWithReply(reply) {
  return startProvider((_request, response) => response.json(reply));
}

/** A request for a summer day at a Chicago course, with any fields overridden. */
export function buildRequest(overrides) {
  return {
    courseId: 'c-1',
    timezone: 'America/Chicago',
    currency: 'USD',
    date: '2027-07-10',
    signal: new AbortController().signal,
    logger: { warn: vi.fn() },
    throttle: (call) => call(),
    ...overrides,
  };
}

/** Runs an adapter against `provider`, with a valid config that `options.config` extends. */
export function fetchTeeTimes(adapterName, provider, options = {}) {
  const { adapters = createAdapterRegistry(testCredentials), config, ...overrides } = options;
  const fullConfig = {
    ...fakesByAdapter[adapterName].createConfig('myclub'),
    ...config,
    baseUrl: provider.origin,
  };
  return adapters
    .get(adapterName)
    .fetchTeeTimes(buildRequest({ ...overrides, config: fullConfig }));
}

export async function fetchFromReply(adapterName, reply, options) {
  return fetchTeeTimes(adapterName, await startProviderWithReply(reply), options);
}

/** One line per tee time: "08:10 18h 52 [1,2]" is its time, holes, price and party sizes. */
export function summarizeTeeTimes(teeTimes) {
  return teeTimes.map(
    ({ startsAt, holes, pricePerPlayer, allowedPlayerCounts }) =>
      `${startsAt.slice(11, 16)} ${holes}h ${pricePerPlayer} [${allowedPlayerCounts}]`,
  );
}
