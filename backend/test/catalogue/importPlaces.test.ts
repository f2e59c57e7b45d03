import { appendFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createMigratedDatabase } from '../../dev/temporaryDatabase.ts';
import { listCredits } from '../../src/db/sources.ts';
import { readGazetteer } from '../../src/importers/places/geonames.ts';
import { importPlaces } from '../../src/importers/places/importPlaces.ts';
import { removeDivisionWords } from '../../src/importers/places/names.ts';
import { searchPlaces } from '../../src/placeSearch/searchPlaces.ts';
import { createDirectory } from '../support/createDirectory.ts';
import { fixtureTowns, writeGazetteer } from './gazetteer.ts';

async function createPool() {
  const database = await createMigratedDatabase();
  onTestFinished(database.drop);
  return database.pool;
}

async function importTowns(pool, towns) {
  const directory = await createDirectory();
  await writeGazetteer(directory, towns);
  return importPlaces(pool, await readGazetteer(directory));
}

function createTown(name, population) {
  return [name, 36.7, -4.5, 'PPL', 'ES.99.', population, 'Europe/Madrid'];
}

test('a second import changes nothing', async () => {
  const pool = await createPool();
  const { added } = await importTowns(pool, fixtureTowns);

  expect(await importTowns(pool, fixtureTowns)).toEqual({
    added: 0,
    updated: 0,
    unchanged: added,
    removed: 0,
  });
});

test('a renamed town is found by its new name only', async () => {
  const pool = await createPool();
  await importTowns(pool, [createTown('Alpha', 900)]);

  const counts = await importTowns(pool, [createTown('Omega', 900)]);

  expect(counts).toMatchObject({ added: 0, updated: 1 });
  expect(await searchPlaces(pool, { query: 'alpha' })).toEqual([]);
  expect(await searchPlaces(pool, { query: 'omega' })).toHaveLength(1);
});

test('a village is found by its full name among many larger towns with that prefix', async () => {
  const pool = await createPool();
  const largerTowns = Array.from({ length: 300 }, (_, index) => createTown(`Villa ${index}`, 2000));
  await importTowns(pool, [...largerTowns, createTown('Vill', 500)]);

  expect((await searchPlaces(pool, { query: 'vill' }))[0].name).toBe('Vill');
});

test('GeoNames is credited only after an import', async () => {
  const pool = await createPool();
  expect(await listCredits(pool)).toEqual([]);

  await importTowns(pool, fixtureTowns);

  expect(await listCredits(pool)).toMatchObject([{ text: 'GeoNames', license: 'CC BY 4.0' }]);
});

test('a directory without towns names the missing file', async () => {
  await expect(readGazetteer(await createDirectory())).rejects.toThrow('has no cities500.zip');
});

test('a truncated row is reported with its file and line', async () => {
  const directory = await createDirectory();
  await writeGazetteer(directory, [createTown('Alpha', 900)]);
  await appendFile(path.join(directory, 'cities500.txt'), '2\tBeta\n');

  await expect(readGazetteer(directory)).rejects.toThrow(/cities500.txt, line 2: expected 18/);
});

test.each([
  ['Provincia de Málaga', 'Málaga'],
  ['Province of Toledo', 'Toledo'],
  ['Provincia di Rimini', 'Rimini'],
  ['Provincia de La Rioja', 'La Rioja'],
  ['Gemeente Rheden', 'Rheden'],
  ['Ockelbo Kommun', 'Ockelbo'],
  ['Cook County', 'Cook County'],
  ['Distrito Federal', 'Distrito Federal'],
  ['Northern Province', 'Northern Province'],
])('the division "%s" is named "%s"', (name, expectedName) => {
  expect(removeDivisionWords(name)).toBe(expectedName);
});
