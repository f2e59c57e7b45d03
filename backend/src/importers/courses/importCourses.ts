import type pg from 'pg';
import type { Credit } from '../../contract/credit.ts';
import { listCourseRecords, listSeededCourseIds } from '../../db/courseRecords.ts';
import { listIntegratedCourseIds } from '../../db/integrations.ts';
import type { Queryable } from '../../db/queryable.ts';
import { listSources, lockCatalogue, saveSource } from '../../db/sources.ts';
import { listTowns } from '../../db/towns.ts';
import { withTransaction } from '../../db/transaction.ts';
import { ImportError } from '../importError.ts';
import { assignCourses } from './assign.ts';
import { buildRecords } from './buildRecords.ts';
import { applyChanges, planChanges } from './changes.ts';
import { diffRecords, type RowCounts } from './diffRecords.ts';
import { createLocator } from './locate.ts';
import { selectRows } from './selectRows.ts';
import {
  isSkipped,
  skipRow,
  type CourseFile,
  type ParsedRow,
  type RecordFields,
  type SkippedRow,
} from './types.ts';

export interface ImportOptions {
  source: string;
  /** Overrides the credit that the format implies. */
  credit?: Credit;
  isDryRun?: boolean;
  /** Deletes the source's rows that the file no longer has. */
  shouldPrune?: boolean;
  reportProgress?: (message: string) => void;
}

export interface ImportReport extends RowCounts {
  skippedRows: SkippedRow[];
  removedCourseCount: number;
  /** The source's stored rows that the file no longer offers, and that stay. */
  retainedCount: number;
  warnings: string[];
}

const sourceNamePattern = /^[\w.-]{1,64}$/;
const noPlacesWarning =
  'No places are imported, so towns and provinces were not derived. Run import-places, then repeat this import.';

function assertImportable(rowCount: number, skippedRows: SkippedRow[], shouldPrune: boolean): void {
  const invalidRow = skippedRows.find(({ reason }) => reason === 'invalid');
  const cause = invalidRow ? ` ${invalidRow.location}: ${invalidRow.detail}.` : '';
  if (rowCount === 0 && (invalidRow || skippedRows.length === 0)) {
    throw new ImportError(`The file has no valid course.${cause}`);
  }
  if (shouldPrune && invalidRow) {
    throw new ImportError(
      `--prune would delete the course of an invalid row. Correct it first.${cause}`,
    );
  }
}

/** A seeded course has no records to merge with, so a row must not take its id. */
async function rejectSeededIds(db: Queryable, rows: ParsedRow[]): Promise<ParsedRow[]> {
  const seededIds = new Set<string | undefined>(await listSeededCourseIds(db));
  return rows.map((row) =>
    !isSkipped(row) && seededIds.has(row.courseId)
      ? skipRow(row, 'invalid', `id "${row.courseId}" belongs to a course that was not imported`)
      : row,
  );
}

async function runImport(
  db: Queryable,
  file: CourseFile,
  options: ImportOptions,
): Promise<ImportReport> {
  const { source, shouldPrune = false, reportProgress = () => {} } = options;
  await lockCatalogue(db);
  const storedSource = (await listSources(db)).find(({ name }) => name === source);
  const credit = options.credit ?? file.credit ?? storedSource?.credit ?? null;
  const isOperatorData = file.format === 'CSV' && credit === null;

  const towns = await listTowns(db);
  const selected = selectRows(await rejectSeededIds(db, file.rows), isOperatorData);
  const built = buildRecords(selected.rows, {
    isOperatorData,
    locate: createLocator(towns),
    reportProgress,
  });

  reportProgress(`Matching ${built.records.length} rows`);
  const storedRecords = await listCourseRecords<RecordFields>(db);
  const { records, ...assigned } = assignCourses(source, built.records, storedRecords);
  const skippedRows = [...selected.skippedRows, ...built.skippedRows, ...assigned.skippedRows];
  assertImportable(records.length, skippedRows, shouldPrune);

  const integratedCourseIds = await listIntegratedCourseIds(db);
  const { counts, retainedCount, ...recordChanges } = diffRecords({
    source,
    records,
    skippedRows,
    storedRecords,
    integratedCourseIds,
    shouldPrune,
  });
  const changes = await planChanges(db, { ...recordChanges, storedRecords, isOperatorData });
  if (!options.isDryRun) {
    reportProgress(`Writing ${changes.savedCourses.length} courses`);
    await saveSource(db, { name: source, credit });
    await applyChanges(db, changes);
  }
  return {
    ...counts,
    skippedRows,
    removedCourseCount: changes.deletedCourseIds.length,
    retainedCount,
    warnings: [
      ...(towns.length === 0 ? [noPlacesWarning] : []),
      ...file.warnings,
      ...built.warnings,
    ],
  };
}

/** Merges a parsed file into the catalogue, in one transaction. */
export async function importCourses(
  pool: pg.Pool,
  file: CourseFile,
  options: ImportOptions,
): Promise<ImportReport> {
  if (!sourceNamePattern.test(options.source)) {
    throw new ImportError(
      `--source "${options.source}" must be 1 to 64 letters, digits, ".", "-" or "_".`,
    );
  }
  return withTransaction(pool, (db) => runImport(db, file, options));
}
