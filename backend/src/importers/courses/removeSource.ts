import type pg from 'pg';
import { listCourseRecords, listSeededCourseIds } from '../../db/courseRecords.ts';
import { listIntegratedCourseIds } from '../../db/integrations.ts';
import { deleteSource, listSources, lockCatalogue, placesSourceName } from '../../db/sources.ts';
import { withTransaction } from '../../db/transaction.ts';
import { ImportError } from '../importError.ts';
import { applyChanges, planChanges } from './changes.ts';
import type { RecordFields } from './types.ts';

export interface RemovalReport {
  removedCourseCount: number;
  removedIntegrationCount: number;
  /** Courses that other sources also list, and that lost a field. */
  updatedCourseCount: number;
}

/** Removes the courses that only `source` lists, and its fields from the others. */
export async function removeSource(
  pool: pg.Pool,
  source: string,
  { shouldRemoveIntegrations = false } = {},
): Promise<RemovalReport> {
  return withTransaction(pool, async (db) => {
    await lockCatalogue(db);
    const names = (await listSources(db))
      .map(({ name }) => name)
      .filter((name) => name !== placesSourceName);
    if (!names.includes(source)) {
      throw new ImportError(
        `There is no source "${source}". Sources: ${names.join(', ') || 'none'}.`,
      );
    }
    const storedRecords = await listCourseRecords<RecordFields>(db);
    const changes = await planChanges(db, {
      storedRecords,
      savedRecords: [],
      deletedRecords: storedRecords.filter((record) => record.source === source),
      isOperatorData: false,
    });

    // Only the operator's integrations need confirmation: those of seeded courses are generated.
    const integratedIds = await listIntegratedCourseIds(db);
    const configuredIds = changes.deletedCourseIds.filter((id) => integratedIds.has(id));
    if (configuredIds.length > 0 && !shouldRemoveIntegrations) {
      throw new ImportError(
        `Removing "${source}" would delete ${configuredIds.length} course(s) with an integration, ` +
          `such as ${configuredIds[0]}. Pass --with-integrations to delete those too.`,
      );
    }
    const deletedCourseIds = [
      ...changes.deletedCourseIds,
      ...(await listSeededCourseIds(db, source)),
    ];
    await applyChanges(db, { ...changes, deletedCourseIds });
    await deleteSource(db, source);
    return {
      removedCourseCount: deletedCourseIds.length,
      removedIntegrationCount: deletedCourseIds.filter((id) => integratedIds.has(id)).length,
      updatedCourseCount: changes.savedCourses.length,
    };
  });
}
