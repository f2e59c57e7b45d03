import { expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase } from '../dev/temporaryDatabase.ts';
import { runMigrations } from '../src/db/migrate.ts';
import { readGazetteer } from '../src/importers/places/geonames.ts';
import { importPlaces } from '../src/importers/places/importPlaces.ts';
import { fixtureTowns, writeGazetteer } from './catalogue/gazetteer.ts';
import { createDirectory } from './support/createDirectory.ts';

const firstReleaseMigrationCount = 4;

async function listPlaces(pool) {
  return (await pool.query('SELECT * FROM places ORDER BY id')).rows;
}

test('the places of a 1.0 database are unchanged by the later migrations', async () => {
  const { url, pool, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  await runMigrations(url, firstReleaseMigrationCount);
  const directory = await createDirectory();
  const townsWithoutDestination = fixtureTowns.filter(([name]) => name !== 'Marbella');
  await writeGazetteer(directory, townsWithoutDestination);
  await importPlaces(pool, await readGazetteer(directory));
  const expectedPlaces = await listPlaces(pool);

  const appliedNames = await runMigrations(url);

  expect(appliedNames).not.toEqual([]);
  expect(await listPlaces(pool)).toEqual(expectedPlaces);
});
