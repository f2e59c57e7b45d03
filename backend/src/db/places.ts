import type { Place } from '../contract/place.ts';
import type { Position } from '../geometry.ts';
import type { Queryable } from './queryable.ts';

export type PlaceRow = Omit<Place, 'country'>;

/** One way to split a query: a name, then words that must occur in the name, region or country. */
export interface QuerySplit {
  key: string;
  qualifier: string;
}

export const maxSuggestionCount = 10;

// Equirectangular distance in km from ($1, $2), or null without a position. Ranking needs no more.
const distanceKmSql = `111 * sqrt((lat - $1::float8) ^ 2
  + (least(abs(lng - $2::float8), 360 - abs(lng - $2::float8)) * cosd($1::float8)) ^ 2)`;
const prefixEndSql = '(split_key || chr(1114111))';

// One index range per weight, highest first, so a short prefix costs no more than a long one.
// Exact matches are read separately, so that a small town is found by its full name.
const prefixMatchesSql = `
  SELECT * FROM splits, LATERAL (
    (SELECT keys.* FROM generate_series(31, 0, -1) AS tier, LATERAL (
       SELECT * FROM place_search_keys
       WHERE weight = tier AND key ~>=~ split_key AND key ~<~ ${prefixEndSql} LIMIT 80
     ) AS keys LIMIT 80)
    UNION ALL
    (SELECT * FROM place_search_keys WHERE key = split_key ORDER BY weight DESC LIMIT 500)
  ) AS keys`;
const typoMatchesSql = `
  SELECT * FROM splits, LATERAL (
    SELECT * FROM place_search_keys
    WHERE key >= split_key AND key < ${prefixEndSql} ORDER BY key LIMIT 10
  ) AS keys ORDER BY weight DESC LIMIT 300`;

/** A score is in the unit of `weight`: 4 points equal a factor of ten in population. */
function buildRankingSql(matchesSql: string): string {
  return `
    WITH splits (split_key, qualifier) AS (SELECT * FROM unnest($3::text[], $4::text[]))
    SELECT id, name, kind, region, country_code AS "countryCode", lat, lng, timezone
    FROM (${matchesSql}) AS match, LATERAL (SELECT * FROM places WHERE id = place_id LIMIT 1) AS place
    WHERE qualifier = '' OR NOT EXISTS (
      SELECT FROM string_to_table(qualifier, ' ') AS word WHERE strpos(qualifiers, ' ' || word) = 0
    )
    GROUP BY id, name, kind, region, country_code, lat, lng, timezone, population
    ORDER BY max(
        weight
        + CASE WHEN is_alternate THEN CASE WHEN key = split_key THEN 5 ELSE -5 END
            WHEN key = split_key THEN 6 ELSE 0 END
        - CASE WHEN qualifier = '' THEN 0
            WHEN strpos(qualifiers, ' ' || qualifier || ' ') > 0 THEN 7 ELSE 14 END
      ) - coalesce(3 * log(10 + ${distanceKmSql}), 0) DESC,
      population DESC, id
    LIMIT ${maxSuggestionCount}`;
}

async function findPlaces(
  db: Queryable,
  matchesSql: string,
  splits: QuerySplit[],
  near?: Position,
): Promise<PlaceRow[]> {
  const { rows } = await db.query<PlaceRow>(buildRankingSql(matchesSql), [
    near?.lat,
    near?.lng,
    splits.map((split) => split.key),
    splits.map((split) => split.qualifier),
  ]);
  return rows;
}

export function findPlacesByPrefix(
  db: Queryable,
  splits: QuerySplit[],
  near?: Position,
): Promise<PlaceRow[]> {
  return findPlaces(db, prefixMatchesSql, splits, near);
}

/** Reads only a few matches of each split, since the typo variants of a query number hundreds. */
export function findPlacesByTypoVariant(
  db: Queryable,
  splits: QuerySplit[],
  near?: Position,
): Promise<PlaceRow[]> {
  return findPlaces(db, typoMatchesSql, splits, near);
}

/** `words` must come from `listNormalizedWords`. */
export async function findCoursesByName(
  db: Queryable,
  words: string[],
  near?: Position,
): Promise<PlaceRow[]> {
  const { rows } = await db.query<PlaceRow>(
    `SELECT id, name, 'course' AS kind, country_code AS "countryCode", lat, lng, timezone,
       concat_ws(', ', nullif(municipality, ''), nullif(nullif(province, municipality), '')) AS region
     FROM courses WHERE search_keys @@ $3::tsquery
     ORDER BY ${distanceKmSql}, length(name), id LIMIT ${maxSuggestionCount}`,
    // Normalised words contain no quote, backslash or tsquery operator.
    [near?.lat, near?.lng, words.map((word) => `'${word}':*`).join(' & ')],
  );
  return rows;
}

export async function listNormalizedWords(db: Queryable, query: string): Promise<string[]> {
  const { rows } = await db.query<{ words: string[] }>(
    `SELECT string_to_array(normalize_search_text($1), ' ') AS words`,
    // PostgreSQL text cannot hold NUL.
    [query.replaceAll('\0', ' ')],
  );
  return rows[0]?.words ?? [];
}
