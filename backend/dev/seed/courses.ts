import type pg from 'pg';
import { insertFinishedCourses } from '../../src/db/courseWrites.ts';
import { saveIntegrations } from '../../src/db/integrations.ts';
import { lockCatalogue } from '../../src/db/sources.ts';
import { withTransaction } from '../../src/db/transaction.ts';
import { generateCourse } from './demo/generateCourse.ts';
import { chooseSites, type Town } from './demo/sites.ts';

async function listTowns(pool: pg.Pool): Promise<Town[]> {
  const { rows } = await pool.query<Town>(
    `SELECT name, course_province AS province, country_code AS "countryCode", lat, lng, timezone,
            population
       FROM places WHERE course_province IS NOT NULL ORDER BY id`,
  );
  return rows;
}

/** Generates courses beside the stored towns, under the source `demo`. Seed the places first. */
export async function seedDemoCourses(pool: pg.Pool): Promise<void> {
  const generated = chooseSites(await listTowns(pool)).map(generateCourse);
  const courses = generated.map(({ course }) => course);
  const integrations = generated.flatMap(({ integration }) => integration ?? []);
  await withTransaction(pool, async (client) => {
    await lockCatalogue(client);
    await insertFinishedCourses(client, 'demo', courses);
    await saveIntegrations(client, integrations);
    await client.query('ANALYZE integrations');
  });
}
