import { createSpatialIndex } from '../geometry.ts';
import { cleanText } from '../text.ts';
import { isDescriptiveName } from './names.ts';
import { combineNines } from './nines.ts';
import { findUnplayableReason } from './playability.ts';
import { isSkipped, skipRow, type ParsedRow, type SkippedRow, type SourceRow } from './types.ts';

const MAX_NAME_LENGTH = 200;
const SAME_SITE_RADIUS_KM = 1.2;
/** The replacement character, or UTF-8 that was once decoded as Windows-1252 ("MÃ¡laga"). */
const GARBLED_TEXT_PATTERN = /\ufffd|Ã[\u0080-\u00bf]|â€/;

function screenRow(parsedRow: SourceRow, isOperatorData: boolean): ParsedRow {
  const row = { ...parsedRow, name: cleanText(parsedRow.name) };
  if (row.name.length > MAX_NAME_LENGTH) {
    return skipRow(row, 'invalid', `name is longer than ${MAX_NAME_LENGTH} characters`);
  }
  if (GARBLED_TEXT_PATTERN.test(row.name)) {
    return skipRow(row, 'invalid', `name "${row.name}" was garbled by a wrong encoding`);
  }
  const reason = findUnplayableReason(row);
  if (isOperatorData && reason === 'unnamed') return skipRow(row, 'invalid', 'name is empty');
  // An operator who states the holes or the type knows that it is a course.
  const isConfirmed = isOperatorData && (row.holes ?? row.type) !== undefined;
  return reason && !isConfirmed ? skipRow(row, reason, row.name) : row;
}

/** "18 Loch" beside a named club is that club's ground, not another course. */
function skipAnonymousParts(rows: SourceRow[]): ParsedRow[] {
  const namedRows = new Set(rows.filter((row) => !isDescriptiveName(row.name)));
  const findNamedRows = createSpatialIndex([...namedRows], (row) => row);
  return rows.map((row) =>
    !namedRows.has(row) &&
    findNamedRows(row, { radiusKm: SAME_SITE_RADIUS_KM, limit: 1 }).length > 0
      ? skipRow(row, 'part of a course', row.name)
      : row,
  );
}

/** Separates the playable courses from the other rows. */
export function selectRows(
  parsedRows: ParsedRow[],
  isOperatorData: boolean,
): { rows: SourceRow[]; skippedRows: SkippedRow[] } {
  const listKept = (rows: ParsedRow[]): SourceRow[] =>
    rows.filter((row): row is SourceRow => !isSkipped(row));
  const screenedRows = parsedRows.map((row) =>
    isSkipped(row) ? row : screenRow(row, isOperatorData),
  );
  const playableRows = listKept(screenedRows);
  const finalRows = isOperatorData ? playableRows : skipAnonymousParts(combineNines(playableRows));
  return {
    rows: listKept(finalRows),
    skippedRows: [...screenedRows, ...finalRows].filter(isSkipped),
  };
}
