import type pg from 'pg';
import { removeSource } from '../importers/courses/removeSource.ts';

export async function runRemoveSource(
  pool: pg.Pool,
  name: string,
  shouldRemoveIntegrations?: boolean,
): Promise<void> {
  const report = await removeSource(pool, name, { shouldRemoveIntegrations });
  console.log(
    `Courses removed: ${report.removedCourseCount}, updated: ${report.updatedCourseCount}. ` +
      `Integrations removed: ${report.removedIntegrationCount}.`,
  );
}
