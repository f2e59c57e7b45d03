import type { Course } from '../contract/course.ts';
import { ProblemError } from '../contract/problem.ts';
import { maxCourseCount, type CoursesQuery } from '../contract/requests.ts';
import type { Queryable } from './queryable.ts';

/** Over the cap, this many nearest courses are kept whether or not they are live. */
const nearestCourseCount = 50;
const meanEarthRadiusMeters = 6_371_008.8;

const courseColumns = `
  courses.id, courses.name, courses.lat, courses.lng, courses.address, courses.municipality,
  courses.province, courses.country_code AS "countryCode", courses.phone, courses.website,
  courses.email, courses.holes, courses.par, courses.type, courses.access, courses.facilities,
  CASE WHEN integrations.course_id IS NULL THEN 'contactOnly' ELSE 'live' END AS "availabilityMode",
  courses.booking_methods AS "bookingMethods",
  integrations.booking_window_days AS "bookingWindowDays", courses.timezone`;

// The box uses the index; it is 1% larger because earthdistance assumes a larger sphere. The
// haversine formula then gives the exact distance at a fraction of earth_distance's cost.
const coursesWithinRadiusSql = `
  WITH candidates AS (
    SELECT courses.id, integrations.course_id IS NOT NULL AS is_live,
           2 * ${meanEarthRadiusMeters}::float8 * asin(sqrt(
             sind((courses.lat - $1) / 2) ^ 2
             + cosd($1) * cosd(courses.lat) * sind((courses.lng - $2) / 2) ^ 2
           )) AS meters
    FROM courses
    LEFT JOIN integrations ON integrations.course_id = courses.id
    WHERE earth_box(ll_to_earth($1, $2), $3::float8 * 1.01) @> ll_to_earth(courses.lat, courses.lng)
      AND ($4::text[] IS NULL OR coalesce(courses.type, 'unknown') = ANY($4))
      AND ($5 OR courses.access <> 'private' OR integrations.course_id IS NOT NULL)
  ), ranked AS (
    SELECT id, is_live, row_number() OVER (ORDER BY meters, id) AS distance_rank
    FROM candidates
    WHERE meters <= $3
  ), kept AS (
    SELECT id, distance_rank
    FROM ranked
    ORDER BY distance_rank > ${nearestCourseCount}, NOT is_live, distance_rank
    LIMIT ${maxCourseCount}
  )
  SELECT ${courseColumns}
  FROM kept
  JOIN courses USING (id)
  LEFT JOIN integrations ON integrations.course_id = courses.id
  ORDER BY distance_rank`;

/** PostgreSQL raises an underflow error on squaring a tiny value. Seven decimals are about 1 cm. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(7));
}

export async function findCoursesWithinRadius(
  db: Queryable,
  { lat, lng, radiusKm, types, includePrivate }: CoursesQuery,
): Promise<Course[]> {
  const { rows } = await db.query<Course>({
    // Prepared once per connection, since planning costs more than the query.
    name: 'findCoursesWithinRadius',
    text: coursesWithinRadiusSql,
    values: [roundDegrees(lat), roundDegrees(lng), radiusKm * 1000, types, includePrivate],
  });
  return rows;
}

export async function getCourse(db: Queryable, id: string): Promise<Course> {
  const { rows } = await db.query<Course>(
    `SELECT ${courseColumns}
     FROM courses
     LEFT JOIN integrations ON integrations.course_id = courses.id
     WHERE courses.id = $1`,
    [id],
  );
  if (!rows[0]) throw new ProblemError('courseNotFound', `No course has the id "${id}".`, 'id');
  return rows[0];
}
