import { cleanText, foldName } from '../../text.ts';
import { normalizeContacts } from './contacts.ts';
import { deriveLayout } from './layout.ts';
import type { Locate } from './locate.ts';
import {
  recordPriorities,
  skipRow,
  type IncomingRecord,
  type SkippedRow,
  type SourceRow,
} from './types.ts';

interface BuildOptions {
  isOperatorData: boolean;
  locate: Locate;
  reportProgress: (message: string) => void;
}

interface BuiltRecords {
  records: IncomingRecord[];
  skippedRows: SkippedRow[];
  warnings: string[];
}

const progressRowCount = 5000;
const numberFirstCountries = new Set(['AU', 'CA', 'FR', 'GB', 'IE', 'LU', 'NZ', 'US', 'ZA']);
const privateNamePattern = /\b(private|prive|privado|privato|backyard|members only)\b/;
const contactLabels = { online: 'website', phone: 'phone', email: 'email', walkIn: 'address' };

function formatAddress({ street, houseNumber }: SourceRow, countryCode: string): string {
  if (!street) return '';
  const parts = numberFirstCountries.has(countryCode)
    ? [houseNumber, street]
    : [street, houseNumber];
  return cleanText(parts.join(' '));
}

function getPriority(row: SourceRow, isOperatorData: boolean): number {
  if (!isOperatorData) return recordPriorities.openData;
  return row.courseId ? recordPriorities.operatorById : recordPriorities.operator;
}

function roundDecimal(value: number, digitCount: number): number {
  // Adding 0 turns -0 into 0, as JSON does.
  return Number(value.toFixed(digitCount)) + 0;
}

/** Numbers the repeats of a key, since a file can list one id twice. */
function createKeyGenerator(): (row: SourceRow) => string {
  const counts = new Map<string, number>();
  return (row) => {
    const key = cleanText(
      row.key ?? `${foldName(row.name)}@${roundDecimal(row.lat, 4)},${roundDecimal(row.lng, 4)}`,
    );
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count === 1 ? key : `${key}#${count}`;
  };
}

/** Locates each row and normalises its fields. */
export function buildRecords(rows: SourceRow[], options: BuildOptions): BuiltRecords {
  const { isOperatorData, locate, reportProgress } = options;
  const result: BuiltRecords = { records: [], skippedRows: [], warnings: [] };
  const generateKey = createKeyGenerator();

  rows.forEach((row, index) => {
    if (index % progressRowCount === 0) reportProgress(`Locating rows: ${index} of ${rows.length}`);
    const location = locate(row);
    if ('error' in location) {
      result.skippedRows.push(skipRow(row, 'invalid', location.error));
      return;
    }
    const { rejectedMethods, ...contacts } = normalizeContacts(row, location.countryCode);
    for (const { kind, value } of rejectedMethods) {
      result.warnings.push(
        `${row.location}: dropped the invalid ${contactLabels[kind]} "${value}"`,
      );
    }
    result.records.push({
      location: row.location,
      key: generateKey(row),
      courseId: row.courseId,
      fields: {
        priority: getPriority(row, isOperatorData),
        name: row.name,
        lat: roundDecimal(row.lat, 6),
        lng: roundDecimal(row.lng, 6),
        areaHectares: row.areaHectares ? roundDecimal(row.areaHectares, 1) : null,
        address: formatAddress(row, location.countryCode),
        municipality: cleanText(row.municipality ?? ''),
        province: cleanText(row.province ?? ''),
        access: row.access ?? (privateNamePattern.test(foldName(row.name)) ? 'private' : 'unknown'),
        facilities: row.facilities ?? [],
        ...location,
        ...contacts,
        ...deriveLayout(row),
      },
    });
  });
  return result;
}
