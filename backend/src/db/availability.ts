import type { ProviderErrorKind } from '../providers/providerError.ts';
import type { Integration } from './integrations.ts';
import type { Queryable } from './queryable.ts';

// Leases use the database's clock, so replicas agree on who holds one. The queries that a search
// repeats for each course have a name, so a connection prepares them once.

export interface Freshness {
  now: Date;
  /** Excludes tee times that were fetched before this, even if they have not expired. */
  minFetchedAt?: Date;
}

export interface FreshTeeTimes {
  teeTimesJson: string;
  fetchedAt: Date;
}

export interface AvailabilityEntry {
  courseId: string;
  fresh: FreshTeeTimes | null;
  /** Set while a failed fetch is cached. */
  failureKind: ProviderErrorKind | null;
  isLeased: boolean;
}

export interface Lease {
  id: string;
  courseId: string;
  date: string;
}

interface EntryRow extends Omit<AvailabilityEntry, 'fresh'> {
  teeTimesJson: string | null;
  fetchedAt: Date;
}

export async function findAvailabilityEntries(
  db: Queryable,
  courseIds: string[],
  date: string,
  { now, minFetchedAt }: Freshness,
): Promise<AvailabilityEntry[]> {
  const { rows } = await db.query<EntryRow>({
    name: 'findAvailabilityEntries',
    text: `SELECT course_id AS "courseId",
            CASE WHEN expires_at > $3 AND fetched_at >= $4 THEN tee_times_json END AS "teeTimesJson",
            fetched_at AS "fetchedAt",
            CASE WHEN failure_expires_at > $3 THEN failure_kind END AS "failureKind",
            lease_expires_at > now() AS "isLeased"
     FROM availability
     WHERE course_id = ANY($1) AND date = $2
     ORDER BY array_position($1, course_id)`,
    values: [courseIds, date, now, minFetchedAt ?? '-infinity'],
  });
  return rows.map(({ teeTimesJson, fetchedAt, ...entry }) => ({
    ...entry,
    fresh: teeTimesJson === null ? null : { teeTimesJson, fetchedAt },
  }));
}

/** Keeps the order of `courseIds`. A fresh, leased or recently failed entry needs no refresh. */
export async function findCourseIdsToRefresh(
  db: Queryable,
  courseIds: string[],
  date: string,
  now: Date,
): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>({
    name: 'findCourseIdsToRefresh',
    text: `SELECT id FROM unnest($1::text[]) WITH ORDINALITY AS requested (id, position)
     WHERE NOT EXISTS (
       SELECT FROM availability
       WHERE course_id = requested.id AND date = $2
         AND (expires_at > $3 OR failure_expires_at > $3 OR lease_expires_at > now())
     )
     ORDER BY position`,
    values: [courseIds, date, now],
  });
  return rows.map((row) => row.id);
}

export async function isLeased(db: Queryable, courseId: string, date: string): Promise<boolean> {
  const { rowCount } = await db.query(
    'SELECT 1 FROM availability WHERE course_id = $1 AND date = $2 AND lease_expires_at > now()',
    [courseId, date],
  );
  return rowCount === 1;
}

/**
 * Returns null when the entry is fresh, has a cached failure or is leased, and when the stored
 * integration is no longer the given one. Replacing the integration later deletes the entry and
 * its lease, so a result is never stored under another config than the one that fetched it.
 */
export async function acquireLease(
  db: Queryable,
  { courseId, adapter, config, currency }: Integration,
  date: string,
  { now, minFetchedAt }: Freshness,
  durationMs: number,
): Promise<Lease | null> {
  const { rows } = await db.query<{ id: string }>({
    name: 'acquireLease',
    text: `INSERT INTO availability AS entry (course_id, date, lease_id, lease_expires_at)
     SELECT course_id, $5, gen_random_uuid(), now() + $8 * interval '1 millisecond'
     FROM integrations
     WHERE course_id = $1 AND adapter = $2 AND config = $3 AND currency = $4
     FOR KEY SHARE
     ON CONFLICT (course_id, date) DO UPDATE
     SET lease_id = excluded.lease_id, lease_expires_at = excluded.lease_expires_at
     WHERE (entry.expires_at <= $6 OR entry.fetched_at < $7)
       AND entry.failure_expires_at <= $6
       AND entry.lease_expires_at <= now()
     RETURNING lease_id AS id`,
    values: [
      courseId,
      adapter,
      JSON.stringify(config),
      currency,
      date,
      now,
      minFetchedAt ?? '-infinity',
      durationMs,
    ],
  });
  return rows[0] ? { id: rows[0].id, courseId, date } : null;
}

export async function renewLease(db: Queryable, lease: Lease, durationMs: number): Promise<void> {
  await db.query(
    `UPDATE availability SET lease_expires_at = now() + $4 * interval '1 millisecond'
     WHERE course_id = $1 AND date = $2 AND lease_id = $3`,
    [lease.courseId, lease.date, lease.id, durationMs],
  );
}

/** Releases the lease. Returns false, and stores nothing, if the lease was lost. */
export async function storeTeeTimes(
  db: Queryable,
  lease: Lease,
  { teeTimesJson, fetchedAt }: FreshTeeTimes,
  expiresAt: Date,
): Promise<boolean> {
  const { rowCount } = await db.query({
    name: 'storeTeeTimes',
    text: `UPDATE availability
     SET tee_times_json = $4, fetched_at = $5, expires_at = $6,
         lease_id = NULL, lease_expires_at = DEFAULT
     WHERE course_id = $1 AND date = $2 AND lease_id = $3`,
    values: [lease.courseId, lease.date, lease.id, teeTimesJson, fetchedAt, expiresAt],
  });
  return rowCount === 1;
}

/** Like `storeTeeTimes`. The cached tee times and their age stay as they are. */
export async function storeFailure(
  db: Queryable,
  lease: Lease,
  kind: ProviderErrorKind,
  expiresAt: Date,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `UPDATE availability
     SET failure_kind = $4, failure_expires_at = $5, lease_id = NULL, lease_expires_at = DEFAULT
     WHERE course_id = $1 AND date = $2 AND lease_id = $3`,
    [lease.courseId, lease.date, lease.id, kind, expiresAt],
  );
  return rowCount === 1;
}

export async function deleteExpiredEntries(db: Queryable, now: Date): Promise<void> {
  await db.query(
    `DELETE FROM availability
     WHERE expires_at <= $1 AND failure_expires_at <= $1 AND lease_expires_at <= now()`,
    [now],
  );
}
