import type pg from 'pg';
import { findCountryCodesByCourseId } from '../db/courseLookup.ts';
import { saveIntegrations, type IntegrationSettings, type SaveCounts } from '../db/integrations.ts';
import { withTransaction } from '../db/transaction.ts';
import { getErrorMessage } from '../errors.ts';
import { parseIntegration } from '../providers/parseIntegration.ts';
import type { AdapterRegistry } from '../providers/types.ts';
import { parseCsvTable, type CsvRow } from './csv.ts';
import { ImportError } from './importError.ts';
import { readInputText } from './inputFile.ts';

const maxFileBytes = 16 * 1024 * 1024;
const maxReportedErrors = 20;

const columns = {
  courseId: { isRequired: true },
  adapter: { isRequired: true },
  config: { isRequired: true },
  currency: {},
  bookingWindowDays: {},
};
type Row = CsvRow<keyof typeof columns>;

export interface IntegrationImportResult extends SaveCounts {
  ignoredHeaders: string[];
}

function createRowsError(messages: string[]): ImportError {
  const omittedCount = messages.length - maxReportedErrors;
  const lines = [
    `Nothing was imported. Invalid rows: ${messages.length}.`,
    ...messages.slice(0, maxReportedErrors),
    ...(omittedCount > 0 ? [`${omittedCount} more are not shown.`] : []),
  ];
  return new ImportError(lines.join('\n'));
}

function parseRows(
  rows: Row[],
  adapters: AdapterRegistry,
  countryCodesByCourseId: ReadonlyMap<string, string>,
): IntegrationSettings[] {
  const integrations: IntegrationSettings[] = [];
  const errorMessages: string[] = [];
  const linesByCourseId = new Map<string, number>();

  function parseRow({ line, values, error }: Row): IntegrationSettings {
    if (error) throw new Error(`${error}.`);
    if (values.courseId === '') throw new Error('courseId is empty.');
    const earlierLine = linesByCourseId.get(values.courseId);
    if (earlierLine) throw new Error(`Course "${values.courseId}" is also on line ${earlierLine}.`);
    linesByCourseId.set(values.courseId, line);
    return parseIntegration(values, adapters, countryCodesByCourseId);
  }

  for (const row of rows) {
    try {
      integrations.push(parseRow(row));
    } catch (error) {
      errorMessages.push(`Line ${row.line}: ${getErrorMessage(error)}`);
    }
  }
  if (errorMessages.length > 0) throw createRowsError(errorMessages);
  return integrations;
}

/** Adds or replaces the integration of each course in the CSV file: all of its rows, or none. */
export async function importIntegrations(
  pool: pg.Pool,
  adapters: AdapterRegistry,
  location: string,
): Promise<IntegrationImportResult> {
  const text = await readInputText(location, maxFileBytes);
  const { rows, ignoredHeaders } = parseCsvTable(text, columns);
  if (rows.length === 0) throw new ImportError(`${location} has a header but no rows.`);
  // PostgreSQL refuses NUL in a parameter. Such a row is then reported as an unknown course.
  const courseIds = rows.map((row) => row.values.courseId).filter((id) => !id.includes('\0'));
  const integrations = parseRows(rows, adapters, await findCountryCodesByCourseId(pool, courseIds));
  const counts = await withTransaction(pool, (client) => saveIntegrations(client, integrations));
  return { ...counts, ignoredHeaders };
}
