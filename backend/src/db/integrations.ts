import type { Queryable } from './queryable.ts';

export interface IntegrationSettings {
  courseId: string;
  adapter: string;
  config: unknown;
  currency: string;
  bookingWindowDays: number | null;
}

export interface Integration extends IntegrationSettings {
  /** IANA time zone of the course. */
  timezone: string;
}

export interface IntegrationStatus {
  courseId: string;
  courseName: string;
  adapter: string;
  currency: string;
  lastSuccessAt: Date | null;
  lastErrorAt: Date | null;
  lastError: string | null;
}

export async function findIntegrations(
  db: Queryable,
  courseIds: readonly string[],
): Promise<Integration[]> {
  const { rows } = await db.query<Integration>(
    `SELECT course_id AS "courseId", adapter, config, currency, timezone,
            booking_window_days AS "bookingWindowDays"
       FROM integrations JOIN courses ON courses.id = course_id
      WHERE course_id = ANY($1)`,
    [courseIds],
  );
  return rows;
}

/** With `onlyFailing`, lists the integrations whose most recent fetch failed. */
export async function listIntegrationStatuses(
  db: Queryable,
  onlyFailing: boolean,
): Promise<IntegrationStatus[]> {
  const { rows } = await db.query<IntegrationStatus>(
    `SELECT course_id AS "courseId", name AS "courseName", adapter, currency,
            last_success_at AS "lastSuccessAt", last_error_at AS "lastErrorAt",
            last_error AS "lastError"
       FROM integrations JOIN courses ON courses.id = course_id
      WHERE NOT $1 OR last_error_at > coalesce(last_success_at, '-infinity')
      ORDER BY name, course_id`,
    [onlyFailing],
  );
  return rows;
}

const incomingIntegrations = `jsonb_to_recordset($1) AS incoming (
  "courseId" text, adapter text, config jsonb, currency text, "bookingWindowDays" smallint
)`;

export interface SaveCounts {
  addedCount: number;
  replacedCount: number;
  unchangedCount: number;
}

/**
 * Call inside a transaction, with at most one integration per course. A changed integration is
 * deleted and inserted, not updated, so that the delete cascades to its cached tee times.
 */
export async function saveIntegrations(
  db: Queryable,
  integrations: IntegrationSettings[],
): Promise<SaveCounts> {
  const parameters = [JSON.stringify(integrations)];
  const deleted = await db.query(
    `DELETE FROM integrations AS stored USING ${incomingIntegrations}
      WHERE stored.course_id = incoming."courseId"
        AND (stored.adapter, stored.config, stored.currency, stored.booking_window_days)
            IS DISTINCT FROM
            (incoming.adapter, incoming.config, incoming.currency, incoming."bookingWindowDays")`,
    parameters,
  );
  const inserted = await db.query(
    `INSERT INTO integrations (course_id, adapter, config, currency, booking_window_days)
     SELECT * FROM ${incomingIntegrations}
         ON CONFLICT (course_id) DO NOTHING`,
    parameters,
  );
  const replacedCount = deleted.rowCount ?? 0;
  const insertedCount = inserted.rowCount ?? 0;
  return {
    addedCount: insertedCount - replacedCount,
    replacedCount,
    unchangedCount: integrations.length - insertedCount,
  };
}

/** Resolves to whether the course had an integration. */
export async function deleteIntegration(db: Queryable, courseId: string): Promise<boolean> {
  const { rowCount } = await db.query('DELETE FROM integrations WHERE course_id = $1', [courseId]);
  return rowCount === 1;
}

export async function recordIntegrationSuccess(db: Queryable, courseId: string): Promise<void> {
  await db.query('UPDATE integrations SET last_success_at = now() WHERE course_id = $1', [
    courseId,
  ]);
}

export async function recordIntegrationError(
  db: Queryable,
  courseId: string,
  message: string,
): Promise<void> {
  await db.query(
    'UPDATE integrations SET last_error_at = now(), last_error = $2 WHERE course_id = $1',
    [courseId, message],
  );
}

export async function listIntegratedCourseIds(db: Queryable): Promise<Set<string>> {
  const { rows } = await db.query<{ id: string }>('SELECT course_id AS id FROM integrations');
  return new Set(rows.map((row) => row.id));
}
