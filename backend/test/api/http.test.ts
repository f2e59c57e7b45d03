import { describe, expect, test } from 'vitest';
import { today } from '../support/clock.ts';
import { useTestDatabase } from '../support/database.ts';
import { serveOnLoopback } from '../support/loopback.ts';
import { startTestServer } from '../support/testServer.ts';
import { waitUntil } from '../support/waitUntil.ts';

const database = useTestDatabase();

describe('problem documents', () => {
  test.each([
    ['lat', '/courses?lng=1'],
    ['lat', '/courses?lat=&lng=1'],
    ['lat', '/courses?lat=91&lng=1'],
    ['lat', '/courses?lat=1&lat=2&lng=1'],
    ['lng', '/courses?lat=1&lng=0x10'],
    ['radiusKm', '/courses?lat=1&lng=1&radiusKm=101'],
    ['types', '/courses?lat=1&lng=1&types=nine,links'],
    ['includePrivate', '/courses?lat=1&lng=1&includePrivate=yes'],
    ['id', '/courses/a%00b'],
    ['date', '/courses/c1/teetimes?date=2027-02-30'],
    ['maxAgeSeconds', `/courses/c1/teetimes?date=${today}&maxAgeSeconds=14`],
    ['courseIds', `/teetimes?date=${today}&courseIds=${Array(101).fill('c1')}`],
    ['q', '/places?q=a'],
    ['lng', '/places?q=malaga&lat=36'],
    ['from', '/route?from=1&to=1,1'],
    ['to', `/routes?from=1,1&to=${Array(101).fill('1,1').join(';')}`],
  ])('names the bad parameter %s (case %#)', async (parameter, path) => {
    const server = await startTestServer(database);

    const response = await server.get(path);

    expect(response.status).toBe(400);
    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({ code: 'invalidParameter', parameter });
  });

  test.each([
    ['/courses/%E0%A4%A', 400, 'malformedRequest'],
    ['/missing', 404, 'endpointNotFound'],
    ['/route?from=1,1&to=2,2', 503, 'routingDisabled'],
    ['/routes?from=1,1&to=2,2', 503, 'routingDisabled'],
  ])('answers %s with %i %s', async (path, status, code) => {
    const server = await startTestServer(database);

    expect(await server.get(path)).toMatchObject({ status, body: { status, code } });
  });
});

describe('rate limit', () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '1' };

  test('refuses excess requests with Retry-After', async () => {
    const server = await startTestServer(database, { environment });
    await server.get('/credits');

    const response = await server.get('/credits');

    expect(response.body).toMatchObject({ status: 429, code: 'rateLimited' });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test.each(['/health', '/ready'])('exempts %s', async (path) => {
    const server = await startTestServer(database, { environment });
    await server.get(path);

    expect((await server.get(path)).body).toEqual({ status: 'ok' });
  });

  test.each([
    ['0', 429],
    ['1', 200],
  ])('with TRUST_PROXY=%s answers a second forwarded client with %i', async (hopCount, status) => {
    const server = await startTestServer(database, {
      environment: { ...environment, TRUST_PROXY: hopCount },
    });
    await server.get('/credits', { 'X-Forwarded-For': '192.0.2.1' });

    const response = await server.get('/credits', { 'X-Forwarded-For': '192.0.2.2' });

    expect(response.status).toBe(status);
  });

  test('by default allows two golfers behind one address to search and plan a week', async () => {
    const server = await startTestServer(database);
    // The worst case for a date: one batch, then a request and a batch re-read for 100 courses.
    const requestsPerDate = 1 + 2 * 100;
    const requestsPerGolfer = 2 + (1 + 7) * requestsPerDate;

    const response = await server.get('/credits');

    expect(Number(response.headers['ratelimit-limit'])).toBeGreaterThan(2 * requestsPerGolfer);
  });
});

describe('headers', () => {
  test.each([
    ['', undefined],
    ['https://other.example', undefined],
    ['https://other.example, https://app.example', 'https://app.example'],
    ['*', '*'],
  ])('with CORS_ORIGINS="%s" allows the origin %s', async (origins, expectedOrigin) => {
    const server = await startTestServer(database, { environment: { CORS_ORIGINS: origins } });

    const response = await server.get('/credits', { Origin: 'https://app.example' });

    expect(response.headers['access-control-allow-origin']).toBe(expectedOrigin);
  });

  test.each([
    ['content-encoding', 'gzip'],
    ['cache-control', 'no-store'],
    ['x-content-type-options', 'nosniff'],
  ])('a reply has %s: %s', async (name, expectedValue) => {
    const server = await startTestServer(database);

    const response = await server.get('/openapi.json', { 'Accept-Encoding': 'gzip' });

    expect(response.headers[name]).toBe(expectedValue);
  });
});

describe('logs', () => {
  test.each([
    ['/courses?lat=36.987&lng=-4.789', '"route":"/courses"'],
    ['/courses?lat=36.987&lng=-400.789', '"code":"invalidParameter"'],
    ['/36.987,-4.789', '"code":"endpointNotFound"'],
    ['/route?from=36.987,-4.789&to=36.987,-4.789', '"code":"routingFailed"'],
  ])('record %s without its coordinates', async (path, expectedText) => {
    const echoingEngineUrl = await serveOnLoopback((request, response) =>
      request.pipe(response.writeHead(400)),
    );
    const server = await startTestServer(database, {
      environment: { VALHALLA_URL: echoingEngineUrl },
    });

    await server.get(path, { Referer: `https://app.example${path}` });

    await waitUntil(() => expect(server.logLines.join()).toContain(expectedText));
    expect(server.logLines.join()).not.toMatch(/\.987|\.789/);
  });
});
