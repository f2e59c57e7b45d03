import type pg from 'pg';
import { saveIntegrations } from '../../src/db/integrations.ts';
import { lockCatalogue } from '../../src/db/sources.ts';
import { listTowns } from '../../src/db/towns.ts';
import { withTransaction } from '../../src/db/transaction.ts';
import { generateCourse } from './demo/generateCourse.ts';
import { chooseSites } from './demo/sites.ts';
import { insertSeededCourses } from './insertSeededCourses.ts';

/** Generates courses beside the stored towns, under the source `demo`. Seed the places first. */
export async function seedDemoCourses(pool: pg.Pool): Promise<void> {
  const generated = chooseSites(await listTowns(pool)).map(generateCourse);
  const courses = generated.map(({ course }) => course);
  const integrations = generated.flatMap(({ integration }) => integration ?? []);
  await withTransaction(pool, async (client) => {
    await lockCatalogue(client);
    await insertSeededCourses(client, 'demo', courses);
    await saveIntegrations(client, integrations);
    await client.query('ANALYZE integrations');
  });
}
