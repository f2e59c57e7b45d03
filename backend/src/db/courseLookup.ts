import type { Queryable } from './queryable.ts';

export interface CourseSummary {
  id: string;
  name: string;
  municipality: string;
  countryCode: string;
  /** Null for a contact-only course. */
  adapter: string | null;
}

/** Matches each word of `query` anywhere in a course's name or town. Shortest names come first. */
export async function findCourseSummaries(
  db: Queryable,
  query: string,
  limit: number,
): Promise<CourseSummary[]> {
  const { rows } = await db.query<CourseSummary>(
    `WITH candidates AS MATERIALIZED (
       SELECT id, name, municipality, country_code,
              normalize_search_text(name || ' ' || municipality) AS search_text
         FROM courses
     )
     SELECT id, name, municipality, country_code AS "countryCode", adapter
       FROM candidates LEFT JOIN integrations ON course_id = id
      WHERE (SELECT bool_and(strpos(search_text, word) > 0)
               FROM string_to_table(normalize_search_text($1), ' ') AS word)
      ORDER BY length(name), name, id
      LIMIT $2`,
    [query, limit],
  );
  return rows;
}

/** Maps each of `courseIds` that exists to its country code. */
export async function findCountryCodesByCourseId(
  db: Queryable,
  courseIds: string[],
): Promise<Map<string, string>> {
  const { rows } = await db.query<{ id: string; country_code: string }>(
    'SELECT id, country_code FROM courses WHERE id = ANY($1)',
    [courseIds],
  );
  return new Map(rows.map((row) => [row.id, row.country_code]));
}
