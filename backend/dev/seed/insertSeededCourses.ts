import { analyzeCourses, saveCourses, type StoredCourse } from '../../src/db/courseWrites.ts';
import type { Queryable } from '../../src/db/queryable.ts';
import { saveSource } from '../../src/db/sources.ts';

/**
 * Stores courses as they are, under a source that `remove-source` can remove. No import merges
 * other rows into them. Call it inside a transaction.
 */
export async function insertSeededCourses(
  db: Queryable,
  sourceName: string,
  courses: StoredCourse[],
): Promise<void> {
  await saveSource(db, { name: sourceName, credit: null });
  await saveCourses(db, courses);
  await db.query(
    `INSERT INTO course_records (source, key, course_id)
     SELECT $1, id, id FROM unnest($2::text[]) AS id ON CONFLICT DO NOTHING`,
    [sourceName, courses.map((course) => course.id)],
  );
  await analyzeCourses(db);
}
