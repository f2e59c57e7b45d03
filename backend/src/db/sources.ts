import type { Credit } from '../contract/credit.ts';
import type { Queryable } from './queryable.ts';

export interface Source {
  name: string;
  /** Null for the operator's own data. */
  credit: Credit | null;
}

/** Contains a colon, which the name of a course source cannot. */
export const placesSourceName = 'places:geonames';

/** The attribution of every imported source, each once. */
export async function listCredits(db: Queryable): Promise<Credit[]> {
  const { rows } = await db.query<Credit>(
    `SELECT DISTINCT ON (attribution) attribution AS text, license, url
     FROM sources WHERE attribution IS NOT NULL ORDER BY attribution, license, url`,
  );
  return rows;
}

export async function listSources(db: Queryable): Promise<Source[]> {
  const { rows } = await db.query<Source>(
    `SELECT name, CASE WHEN attribution IS NOT NULL
       THEN json_build_object('text', attribution, 'license', license, 'url', url) END AS credit
     FROM sources ORDER BY name`,
  );
  return rows;
}

export async function saveSource(db: Queryable, { name, credit }: Source): Promise<void> {
  await db.query(
    `INSERT INTO sources (name, attribution, license, url) VALUES ($1, $2, $3, $4)
     ON CONFLICT (name) DO UPDATE SET attribution = $2, license = $3, url = $4`,
    [name, credit?.text, credit?.license, credit?.url],
  );
}

export async function deleteSource(db: Queryable, name: string): Promise<void> {
  await db.query('DELETE FROM sources WHERE name = $1', [name]);
}

/** Serialises imports until the transaction ends. Readers are not blocked. */
export async function lockCatalogue(db: Queryable): Promise<void> {
  // An import may legitimately outlast the timeouts that protect requests.
  await db.query(
    `SET LOCAL statement_timeout = 0; SET LOCAL idle_in_transaction_session_timeout = 0;
     LOCK TABLE sources IN SHARE ROW EXCLUSIVE MODE`,
  );
}
