import { groupBy } from '../collections.ts';
import type { ImportReport } from '../importers/courses/importCourses.ts';
import { cleanText } from '../text.ts';

const maxWarningCount = 20;

/** The lines that end `import-courses`. Without `isVerbose`, only invalid rows are listed. */
export function formatImportReport(report: ImportReport, isVerbose: boolean): string[] {
  const { added, updated, merged, unchanged, skippedRows, warnings } = report;
  const shownWarnings = isVerbose ? warnings : warnings.slice(0, maxWarningCount);
  const hiddenWarningCount = warnings.length - shownWarnings.length;
  const skippedByReason = [...groupBy(skippedRows, ({ reason }) => reason)].toSorted(
    ([, a], [, b]) => b.length - a.length,
  );
  const lines = [
    ...shownWarnings.map((warning) => `warning: ${cleanText(warning)}`),
    hiddenWarningCount > 0 && `warning: ${hiddenWarningCount} more; --verbose lists them`,
    ...skippedRows
      .filter(({ reason }) => isVerbose || reason === 'invalid')
      .map(({ location, reason, detail }) => cleanText(`${location}: ${reason}: ${detail}`)),
    `Added ${added}, updated ${updated}, merged ${merged}, unchanged ${unchanged}, skipped ${skippedRows.length}.`,
    ...skippedByReason.map(([reason, rows]) => `  ${reason}: ${rows.length}`),
    report.removedCourseCount > 0 && `Courses removed: ${report.removedCourseCount}.`,
    report.retainedCount > 0 &&
      `Earlier rows that the file no longer has: ${report.retainedCount}. ` +
        'They stay; --prune removes those without an integration.',
  ];
  return lines.filter((line) => line !== false);
}
