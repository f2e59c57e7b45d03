import { hash } from 'node:crypto';
import type { Place } from '../contract/place.ts';
import { queryInBatches } from './batches.ts';
import type { Queryable } from './queryable.ts';

export interface ImportedPlace extends Omit<Place, 'country' | 'kind'> {
  kind: Exclude<Place['kind'], 'course'>;
  population: number;
  /** See `course_province` in the places migration. */
  courseProvince: string | null;
  regionCode: string;
  /** Names and codes of the enclosing regions and the country. */
  areaNames: string;
  /** Spellings that rank like the name itself. */
  spellings: string[];
  /** Other names and postal codes, which match only from their start. */
  alternateNames: string[];
}

export interface PlaceCounts {
  added: number;
  updated: number;
  unchanged: number;
  removed: number;
}

const laterWordPenalty = 4;
/** A large city's other names are translations in use; a small town's are mostly historical. */
const alternateNamePenaltySql = 'CASE WHEN population >= 100000 THEN 5 ELSE 7 END';

// The keys are inserted in index order, which is faster and keeps a prefix's rows together.
const insertStagedPlacesSql = `
  INSERT INTO places (id, name, kind, region, country_code, lat, lng, timezone, population,
    course_province, region_code, qualifiers, checksum)
  WITH areas AS MATERIALIZED (
    SELECT "areaNames", normalize_search_text("areaNames") AS words FROM staged_places GROUP BY 1
  )
  SELECT id, name, kind, region, "countryCode", lat, lng, timezone, population, "courseProvince",
    "regionCode", ' ' || normalized_name || ' ' || areas.words || ' ', checksum
  FROM staged_places JOIN areas USING ("areaNames");

  INSERT INTO place_search_keys (key, weight, is_alternate, place_id)
  SELECT key, least(31, round(4 * log(population + 100.0::float8))) - min(penalty),
    min(penalty) > ${laterWordPenalty}, id
  FROM (
    SELECT id, population, key, CASE word_number WHEN 1 THEN 0 ELSE ${laterWordPenalty} END
    FROM staged_places,
      unnest(list_search_keys(normalized_name)) WITH ORDINALITY AS keys (key, word_number)
    UNION ALL
    SELECT id, population, replace(normalize_search_text(unnest(spellings)), ' ', ''), 0
    FROM staged_places
    UNION ALL
    SELECT id, population, replace(normalize_search_text(unnest("alternateNames")), ' ', ''),
      ${alternateNamePenaltySql}
    FROM staged_places
  ) AS keys (id, population, key, penalty)
  GROUP BY key, id, population
  ORDER BY key COLLATE "C"`;

async function insertPlaces(db: Queryable, places: ImportedPlace[]): Promise<void> {
  const columns = `id text COLLATE "C", name text, kind text, region text, "countryCode" text,
    lat float8, lng float8, timezone text, population integer, "courseProvince" text,
    "regionCode" text, "areaNames" text, spellings text[], "alternateNames" text[], checksum text`;
  await db.query(
    `SET LOCAL work_mem = '128MB'; SET LOCAL jit = off;
     CREATE TEMPORARY TABLE staged_places (${columns}, normalized_name text) ON COMMIT DROP`,
  );
  await queryInBatches(
    db,
    `INSERT INTO staged_places
     SELECT *, normalize_search_text(name) FROM json_to_recordset($1) AS place (${columns})`,
    places,
  );
  await db.query(insertStagedPlacesSql);
  await db.query('ANALYZE places, place_search_keys');
}

/** Makes `places` the whole gazetteer, writing only the differences. Needs a transaction. */
export async function replacePlaces(db: Queryable, places: ImportedPlace[]): Promise<PlaceCounts> {
  const { rows } = await db.query<{ id: string; checksum: string }>(
    'SELECT id, checksum FROM places',
  );
  const staleChecksums = new Map(rows.map((row) => [row.id, row.checksum]));
  const changedPlaces: (ImportedPlace & { checksum: string })[] = [];
  for (const place of places) {
    const checksum = hash('sha1', JSON.stringify(place), 'base64');
    if (staleChecksums.get(place.id) === checksum) staleChecksums.delete(place.id);
    else changedPlaces.push({ ...place, checksum });
  }

  const staleIds = [...staleChecksums.keys()];
  await db.query('DELETE FROM place_search_keys WHERE place_id = ANY($1)', [staleIds]);
  await db.query('DELETE FROM places WHERE id = ANY($1)', [staleIds]);
  await insertPlaces(db, changedPlaces);

  const updated = changedPlaces.filter((place) => staleChecksums.has(place.id)).length;
  return {
    added: changedPlaces.length - updated,
    updated,
    unchanged: places.length - changedPlaces.length,
    removed: staleIds.length - updated,
  };
}
