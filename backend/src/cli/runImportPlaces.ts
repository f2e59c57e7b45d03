import type pg from 'pg';
import { readGazetteer } from '../importers/places/geonames.ts';
import { importPlaces } from '../importers/places/importPlaces.ts';
import { reportProgress } from './reportProgress.ts';

export async function runImportPlaces(pool: pg.Pool, directory: string): Promise<void> {
  reportProgress(`Reading ${directory}`);
  const gazetteer = await readGazetteer(directory);
  reportProgress(
    `Indexing ${gazetteer.towns.length} towns and ${gazetteer.postalRows.length} postal rows`,
  );
  const { added, updated, unchanged, removed } = await importPlaces(pool, gazetteer);
  console.log(`Added ${added}, updated ${updated}, unchanged ${unchanged}, removed ${removed}.`);
}
