import { isDeepStrictEqual } from 'node:util';
import type { ImportedRecord } from './changes.ts';
import type { SkippedRow } from './types.ts';

/** Each row that is not skipped is counted once. */
export interface RowCounts {
  /** Rows that created a course. */
  added: number;
  /** New rows that joined a course which another row created. */
  merged: number;
  updated: number;
  unchanged: number;
}

interface DiffInput {
  source: string;
  records: ImportedRecord[];
  skippedRows: SkippedRow[];
  storedRecords: ImportedRecord[];
  integratedCourseIds: Set<string>;
  shouldPrune: boolean;
}

interface RecordDiff {
  counts: RowCounts;
  savedRecords: ImportedRecord[];
  deletedRecords: ImportedRecord[];
  /** The source's stored rows that the file no longer offers, and that stay. */
  retainedCount: number;
}

/** Compares a file's records with those that its source has stored. */
export function diffRecords(input: DiffInput): RecordDiff {
  const { source, records, storedRecords } = input;
  const sourceRecords = storedRecords.filter((record) => record.source === source);
  const previousRecords = new Map(sourceRecords.map((record) => [record.key, record]));
  const keys = new Set(records.map((record) => record.key));
  const absentRecords = sourceRecords.filter((record) => !keys.has(record.key));
  // A row without an id of its own gets a new key when its name or position changes.
  const rekeyedCourseIds = new Set(absentRecords.map((record) => record.courseId));
  const courseIds = new Set(storedRecords.map((record) => record.courseId));

  const counts: RowCounts = { added: 0, merged: 0, updated: 0, unchanged: 0 };
  const classifyRecord = (record: ImportedRecord): keyof RowCounts => {
    const previous = previousRecords.get(record.key);
    if (previous) return isDeepStrictEqual(previous, record) ? 'unchanged' : 'updated';
    if (rekeyedCourseIds.has(record.courseId)) return 'updated';
    return courseIds.has(record.courseId) ? 'merged' : 'added';
  };
  for (const record of records) {
    counts[classifyRecord(record)] += 1;
    courseIds.add(record.courseId);
  }

  const offeredCourseIds = new Set(records.map((record) => record.courseId));
  const unplayableKeys = new Set(
    input.skippedRows.filter(({ reason }) => reason !== 'invalid').map(({ key }) => key),
  );
  const deletedRecords = absentRecords.filter(({ key, courseId }) => {
    if (offeredCourseIds.has(courseId)) return true;
    return (
      !input.integratedCourseIds.has(courseId) && (input.shouldPrune || unplayableKeys.has(key))
    );
  });
  return {
    counts,
    // Unchanged records are not rewritten.
    savedRecords: records.filter(
      (record) => !isDeepStrictEqual(previousRecords.get(record.key), record),
    ),
    deletedRecords,
    retainedCount: absentRecords.length - deletedRecords.length,
  };
}
