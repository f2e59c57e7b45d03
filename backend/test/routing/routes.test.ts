import { pino } from 'pino';
import { describe, expect, test } from 'vitest';
import { createValhallaClient } from '../../src/routing/valhallaClient.ts';
import { useTestDatabase } from '../support/database.ts';
import { serveOnLoopback } from '../support/loopback.ts';
import { startTestServer } from '../support/testServer.ts';
import { startFakeValhalla } from '../support/valhalla.ts';

const database = useTestDatabase();

async function getWithEngine(engineUrl, path) {
  const server = await startTestServer(database, { environment: { VALHALLA_URL: engineUrl } });
  return (await server.get(path)).body;
}

async function getWithFakeEngine(path) {
  return getWithEngine((await startFakeValhalla()).url, path);
}

describe('GET /route', () => {
  test('converts kilometers to meters', async () => {
    const body = await getWithFakeEngine('/route?from=42.5,1.5&to=42.6,1.234');

    expect(body).toEqual({ meters: 1234, durationSeconds: 60 });
  });

  test('answers 404 when there is no route', async () => {
    const body = await getWithFakeEngine('/route?from=42.5,1.5&to=43.5,1.5');

    expect(body).toMatchObject({ status: 404, code: 'routeNotFound' });
  });
});

describe('GET /routes', () => {
  test.each([
    ['off the graph', '43.5,1.5'],
    ['on an island', '41.5,1.5'],
    ['without a path', '42.5,3.5'],
    ['over 400 km away', '42.5,-8'],
  ])('returns null for a destination %s and keeps the others', async (_name, destination) => {
    const body = await getWithFakeEngine(`/routes?from=42.5,1.5&to=42.6,2;${destination};42.6,1`);

    expect(body).toMatchObject([{ meters: 2000 }, null, { meters: 1000 }]);
  });

  test('returns only nulls for an origin off the graph', async () => {
    const body = await getWithFakeEngine('/routes?from=43.5,1.5&to=42.6,2;42.6,1');

    expect(body).toEqual([null, null]);
  });

  test('limits the snapping of every point', async () => {
    const engine = await startFakeValhalla();

    await getWithEngine(engine.url, '/routes?from=42.5,1.5&to=42.6,2');

    const point = { search_cutoff: 1500, search_filter: { min_road_class: 'residential' } };
    expect(engine.requestBodies).toMatchObject([
      { costing: 'auto', locations: [point, point] },
      { costing: 'auto', sources: [point], targets: [point] },
    ]);
  });
});

describe('a faulty engine', () => {
  test.each([
    ['resets the connection', (response) => response.socket.resetAndDestroy()],
    ['answers 500', (response) => response.writeHead(500).end()],
    ['answers HTML', (response) => response.end('<html></html>')],
    ['answers too few locations', (response) => response.end('[]')],
  ])('gives 502 when it %s', async (_fault, reply) => {
    const engineUrl = await serveOnLoopback((_request, response) => reply(response));

    const body = await getWithEngine(engineUrl, '/routes?from=42.5,1.5&to=42.6,2');

    expect(body).toMatchObject({ status: 502, code: 'routingFailed' });
  });

  test('gives a timeout when it hangs', async () => {
    const engineUrl = await serveOnLoopback(() => {});
    const client = createValhallaClient(engineUrl, pino({ enabled: false }), 100);

    const routes = client.findRoutes({ lat: 42.5, lng: 1.5 }, [{ lat: 42.6, lng: 2 }]);

    await expect(routes).rejects.toMatchObject({ code: 'routingTimeout' });
  });
});
