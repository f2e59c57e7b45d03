import type { Place } from '../contract/place.ts';
import type { Queryable } from './queryable.ts';

/** A town from which a course can take its municipality and province. */
export interface Town extends Pick<Place, 'name' | 'countryCode' | 'lat' | 'lng' | 'timezone'> {
  province: string;
  regionCode: string;
  population: number;
}

/** Every town of the gazetteer, the most populous first. */
export async function listTowns(db: Queryable): Promise<Town[]> {
  const { rows } = await db.query<Town>(
    `SELECT name, country_code AS "countryCode", lat, lng, timezone, population,
       course_province AS province, region_code AS "regionCode"
     FROM places WHERE course_province IS NOT NULL ORDER BY population DESC, id`,
  );
  return rows;
}
