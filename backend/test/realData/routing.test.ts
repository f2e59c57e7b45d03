import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildEngine } from '../../dev/valhalla/graph.ts';
import { startValhallaServer } from '../../dev/valhalla/server.ts';
import { useTestDatabase } from '../support/database.ts';
import { startTestServer } from '../support/testServer.ts';

const { REAL_DATA_DIRECTORY } = process.env;
const andorraLaVella = '42.5078,1.5211';
const vallDOrdino = '42.573,1.52056';
const fontRomeu = '42.505,2.037';
const malaga = '36.72,-4.42';

describe.skipIf(!REAL_DATA_DIRECTORY)("the real Valhalla engine on Andorra's roads", () => {
  const database = useTestDatabase();
  let graphDirectory, valhalla;

  beforeAll(async () => {
    graphDirectory = await mkdtemp(path.join(tmpdir(), 'teeward-graph-'));
    const pbfPath = path.join(REAL_DATA_DIRECTORY, 'roads/andorra.osm.pbf');
    valhalla = await startValhallaServer(await buildEngine(pbfPath, graphDirectory), 0);
  });

  afterAll(async () => {
    await valhalla?.close();
    await rm(graphDirectory, { recursive: true });
  });

  async function getRoutes(from, destinations) {
    const environment = { VALHALLA_URL: `http://127.0.0.1:${valhalla.port}` };
    const server = await startTestServer(database, { environment });
    return (await server.get(`/routes?from=${from}&to=${destinations.join(';')}`)).body;
  }

  test("gives 11.1 km to Vall d'Ordino and null off the graph, in one request", async () => {
    const routes = await getRoutes(andorraLaVella, [fontRomeu, vallDOrdino, malaga]);

    expect(routes).toEqual([
      null,
      { meters: expect.closeTo(11_100, -2), durationSeconds: expect.any(Number) },
      null,
    ]);
  });

  test('gives null from an origin off the graph', async () => {
    expect(await getRoutes(fontRomeu, [vallDOrdino])).toEqual([null]);
  });

  test('keeps a route exact beside a destination at the North Pole', async () => {
    const routes = await getRoutes(andorraLaVella, ['90,0', vallDOrdino]);

    expect(routes).toMatchObject([null, { meters: expect.closeTo(11_100, -2) }]);
  });

  test('keeps a route exact among 100 destinations on and off the graph', async () => {
    const grid = Array.from(
      { length: 99 },
      (_, index) => `${42.42 + (index % 10) * 0.025},${1.4 + Math.floor(index / 10) * 0.04}`,
    );

    const routes = await getRoutes(andorraLaVella, [...grid, vallDOrdino]);

    expect(routes[99].meters).toBeCloseTo(11_100, -2);
  });
});
