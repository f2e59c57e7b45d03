import type { Place } from '../contract/place.ts';
import { getCountryName } from './countries.ts';
import type { Queryable } from './queryable.ts';
import { listTypoVariants } from './typoVariants.ts';

type Position = Pick<Place, 'lat' | 'lng'>;
type PlaceRow = Omit<Place, 'country'>;

export interface PlaceSearch {
  query: string;
  /** Favours results near this position. */
  near?: Position;
}

/** One reading of a query: a name, then words that must occur in the name, region or country. */
interface Reading {
  key: string;
  qualifier: string;
}

const maxResultCount = 10;
/** Courses get this many results when places could fill the list. */
const reservedCourseCount = 3;
const maxWordCount = 12;
const minQueryLength = 2;
const minCourseQueryLength = 3;
const typoQueryLength = { min: 4, max: 20 };

// Equirectangular distance in km from ($1, $2), or null without a position. Ranking needs no more.
const distanceKmSql = `111 * sqrt((lat - $1::float8) ^ 2
  + (least(abs(lng - $2::float8), 360 - abs(lng - $2::float8)) * cosd($1::float8)) ^ 2)`;
const prefixEndSql = '(reading_key || chr(1114111))';

// One index range per weight, heaviest first, so a short prefix costs no more than a long one.
// Exact matches are read separately, so that a small town is found by its full name.
const prefixMatchesSql = `
  SELECT * FROM readings, LATERAL (
    (SELECT keys.* FROM generate_series(31, 0, -1) AS tier, LATERAL (
       SELECT * FROM place_search_keys
       WHERE weight = tier AND key ~>=~ reading_key AND key ~<~ ${prefixEndSql} LIMIT 80
     ) AS keys LIMIT 80)
    UNION ALL
    (SELECT * FROM place_search_keys WHERE key = reading_key ORDER BY weight DESC LIMIT 500)
  ) AS keys`;
const typoMatchesSql = `
  SELECT * FROM readings, LATERAL (
    SELECT * FROM place_search_keys
    WHERE key >= reading_key AND key < ${prefixEndSql} ORDER BY key LIMIT 10
  ) AS keys ORDER BY weight DESC LIMIT 300`;

/** A score is in the unit of `weight`: 4 points equal a factor of ten in population. */
function buildRankingSql(matchesSql: string): string {
  return `
    WITH readings (reading_key, qualifier) AS (SELECT * FROM unnest($3::text[], $4::text[]))
    SELECT id, name, kind, region, country_code AS "countryCode", lat, lng, timezone
    FROM (${matchesSql}) AS match, LATERAL (SELECT * FROM places WHERE id = place_id LIMIT 1) AS place
    WHERE qualifier = '' OR NOT EXISTS (
      SELECT FROM string_to_table(qualifier, ' ') AS word WHERE strpos(qualifiers, ' ' || word) = 0
    )
    GROUP BY id, name, kind, region, country_code, lat, lng, timezone, population
    ORDER BY max(
        weight
        + CASE WHEN is_alternate THEN CASE WHEN key = reading_key THEN 5 ELSE -5 END
            WHEN key = reading_key THEN 6 ELSE 0 END
        - CASE WHEN qualifier = '' THEN 0
            WHEN strpos(qualifiers, ' ' || qualifier || ' ') > 0 THEN 7 ELSE 14 END
      ) - coalesce(3 * log(10 + ${distanceKmSql}), 0) DESC,
      population DESC, id
    LIMIT ${maxResultCount}`;
}

async function findPlaces(
  db: Queryable,
  matchesSql: string,
  readings: Reading[],
  near?: Position,
): Promise<PlaceRow[]> {
  const { rows } = await db.query<PlaceRow>(buildRankingSql(matchesSql), [
    near?.lat,
    near?.lng,
    readings.map((reading) => reading.key),
    readings.map((reading) => reading.qualifier),
  ]);
  return rows;
}

async function findCourses(db: Queryable, words: string[], near?: Position): Promise<PlaceRow[]> {
  const { rows } = await db.query<PlaceRow>(
    `SELECT id, name, 'course' AS kind, country_code AS "countryCode", lat, lng, timezone,
       concat_ws(', ', nullif(municipality, ''), nullif(nullif(province, municipality), '')) AS region
     FROM courses WHERE search_keys @@ $3::tsquery
     ORDER BY ${distanceKmSql}, length(name), id LIMIT ${maxResultCount}`,
    // Normalised words contain no quote, backslash or tsquery operator.
    [near?.lat, near?.lng, words.map((word) => `'${word}':*`).join(' & ')],
  );
  return rows;
}

async function splitQuery(db: Queryable, query: string): Promise<string[]> {
  const { rows } = await db.query<{ words: string[] }>(
    `SELECT string_to_array(normalize_search_text($1), ' ') AS words`,
    // PostgreSQL text cannot hold NUL.
    [query.replaceAll('\0', ' ')],
  );
  return rows[0]?.words.slice(0, maxWordCount) ?? [];
}

/** "san jose ca" reads as "sanjoseca", as "sanjose" in "ca", and as "san" in "jose ca". */
function listReadings(words: string[]): Reading[] {
  return words
    .map((_, index) => ({
      key: words.slice(0, index + 1).join(''),
      qualifier: words.slice(index + 1).join(' '),
    }))
    .filter(({ key }) => key.length >= minQueryLength);
}

function listTypoReadings(readings: Reading[]): Reading[] {
  return readings
    .filter(({ key }) => key.length >= typoQueryLength.min && key.length <= typoQueryLength.max)
    .filter(({ key }) => !/\d/.test(key))
    .slice(-2)
    .flatMap(({ key, qualifier }) =>
      listTypoVariants(key).map((variant) => ({ key: variant, qualifier })),
    );
}

async function findMatches(db: Queryable, { query, near }: PlaceSearch): Promise<PlaceRow[]> {
  const words = await splitQuery(db, query);
  const readings = listReadings(words);
  if (readings.length === 0) return [];

  const places = await findPlaces(db, prefixMatchesSql, readings, near);
  const canMatchCourse = words.some((word) => word.length >= minCourseQueryLength);
  const courses = canMatchCourse ? await findCourses(db, words, near) : [];
  if (places.length + courses.length === 0) {
    return findPlaces(db, typoMatchesSql, listTypoReadings(readings), near);
  }
  const placeCount = maxResultCount - Math.min(courses.length, reservedCourseCount);
  return [...places.slice(0, placeCount), ...courses].slice(0, maxResultCount);
}

/** Up to 10 suggestions: places by relevance, then courses by distance. */
export async function searchPlaces(db: Queryable, search: PlaceSearch): Promise<Place[]> {
  const rows = await findMatches(db, search);
  return rows.map((row) => ({ ...row, country: getCountryName(row.countryCode) }));
}
