import { queryInBatches } from './batches.ts';
import type { StoredCourse } from './courseWrites.ts';
import type { Queryable } from './queryable.ts';

export interface CourseRecord<Fields> {
  source: string;
  key: string;
  courseId: string;
  fields: Fields;
}

export interface MergedCourse {
  stored: StoredCourse;
  /** Null for a course that no import has merged. */
  mergeResult: StoredCourse | null;
}

/** The records of every source, except those of seeded courses. */
export async function listCourseRecords<Fields>(db: Queryable): Promise<CourseRecord<Fields>[]> {
  const { rows } = await db.query<CourseRecord<Fields>>(
    `SELECT source, key, course_id AS "courseId", fields FROM course_records
     WHERE fields IS NOT NULL ORDER BY source, key`,
  );
  return rows;
}

export async function saveCourseRecords(
  db: Queryable,
  records: CourseRecord<object>[],
): Promise<void> {
  await queryInBatches(
    db,
    `INSERT INTO course_records (source, key, course_id, fields)
     SELECT * FROM json_to_recordset($1) AS record (source text, key text, "courseId" text, fields jsonb)
     ON CONFLICT (source, key) DO UPDATE SET course_id = excluded.course_id, fields = excluded.fields`,
    records,
  );
}

export async function deleteCourseRecords(
  db: Queryable,
  records: CourseRecord<object>[],
): Promise<void> {
  await db.query(
    `DELETE FROM course_records WHERE (source, key) IN (SELECT * FROM unnest($1::text[], $2::text[]))`,
    [records.map((record) => record.source), records.map((record) => record.key)],
  );
}

export async function getMergedCourses(
  db: Queryable,
  courseIds: string[],
): Promise<Map<string, MergedCourse>> {
  const { rows } = await db.query<StoredCourse & Pick<MergedCourse, 'mergeResult'>>(
    `SELECT id, name, lat, lng, address, municipality, province, country_code AS "countryCode",
       timezone, phone, website, email, holes, par, type, access, facilities,
       booking_methods AS "bookingMethods", results.fields AS "mergeResult"
     FROM courses LEFT JOIN course_merge_results AS results ON course_id = id WHERE id = ANY($1)`,
    [courseIds],
  );
  return new Map(rows.map(({ mergeResult, ...stored }) => [stored.id, { stored, mergeResult }]));
}

export async function saveMergeResults(db: Queryable, courses: StoredCourse[]): Promise<void> {
  await queryInBatches(
    db,
    `INSERT INTO course_merge_results SELECT fields ->> 'id', fields FROM jsonb_array_elements($1) AS fields
     ON CONFLICT (course_id) DO UPDATE SET fields = excluded.fields`,
    courses,
  );
}

/** The courses that the dev seed inserted without importing, under `source` or under any source. */
export async function listSeededCourseIds(db: Queryable, source?: string): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `SELECT course_id AS id FROM course_records
     WHERE fields IS NULL AND source = coalesce($1, source)`,
    [source],
  );
  return rows.map((row) => row.id);
}
