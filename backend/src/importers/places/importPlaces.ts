import type pg from 'pg';
import { replacePlaces, type PlaceCounts } from '../../db/placeWrites.ts';
import { lockCatalogue, placesSourceName, saveSource } from '../../db/sources.ts';
import { withTransaction } from '../../db/transaction.ts';
import { geoNamesCredit } from '../credits.ts';
import { buildDestinationPlaces } from './destinations.ts';
import { disambiguatePlaces } from './disambiguatePlaces.ts';
import type { Gazetteer } from './geonames.ts';
import { addPostalLocalities } from './postalLocalities.ts';
import { buildTownPlaces } from './towns.ts';

/** Replaces the stored places with those of `gazetteer`, in one transaction. */
export async function importPlaces(pool: pg.Pool, gazetteer: Gazetteer): Promise<PlaceCounts> {
  const townPlaces = buildTownPlaces(gazetteer.towns, gazetteer.divisionNames);
  const places = disambiguatePlaces([
    ...addPostalLocalities(townPlaces, gazetteer.postalRows),
    ...buildDestinationPlaces(townPlaces),
  ]);
  return withTransaction(pool, async (db) => {
    await lockCatalogue(db);
    await saveSource(db, { name: placesSourceName, credit: geoNamesCredit });
    return replacePlaces(db, places);
  });
}
