import type { Course } from '../contract/course.ts';
import { queryInBatches } from './batches.ts';
import type { Queryable } from './queryable.ts';

/** A row of `courses`. The omitted fields come from the course's integration. */
export type StoredCourse = Omit<Course, 'availabilityMode' | 'bookingWindowDays'>;

export async function saveCourses(db: Queryable, courses: StoredCourse[]): Promise<void> {
  await queryInBatches(
    db,
    `INSERT INTO courses (id, name, lat, lng, address, municipality, province, country_code,
       timezone, phone, website, email, holes, par, type, access, facilities, booking_methods)
     SELECT * FROM json_to_recordset($1) AS course (id text, name text, lat float8, lng float8,
       address text, municipality text, province text, "countryCode" text, timezone text,
       phone text, website text, email text, holes smallint, par smallint, type text, access text,
       facilities text[], "bookingMethods" jsonb)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, lat = excluded.lat, lng = excluded.lng,
       address = excluded.address, municipality = excluded.municipality,
       province = excluded.province, country_code = excluded.country_code,
       timezone = excluded.timezone, phone = excluded.phone, website = excluded.website,
       email = excluded.email, holes = excluded.holes, par = excluded.par, type = excluded.type,
       access = excluded.access, facilities = excluded.facilities,
       booking_methods = excluded.booking_methods`,
    courses,
  );
}

export async function deleteCourses(db: Queryable, courseIds: string[]): Promise<void> {
  await db.query('DELETE FROM courses WHERE id = ANY($1)', [courseIds]);
}

/** Lets the planner use the indexes at once, instead of after the next automatic analysis. */
export async function analyzeCourses(db: Queryable): Promise<void> {
  await db.query('ANALYZE courses, course_records');
}
