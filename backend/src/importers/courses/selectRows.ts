import { createSpatialIndex, type FindNearby } from '../../geometry.ts';
import { cleanText } from '../../text.ts';
import { deriveLayout } from './layout.ts';
import { maxNeighborCount, samePositionKm } from './matching.ts';
import { isDescriptiveName, isShortFormOf, listDistinctiveWords } from './names.ts';
import { combineNines, isClubLayoutName } from './nines.ts';
import { findUnplayableReason } from './playability.ts';
import { isSkipped, skipRow, type ParsedRow, type SkippedRow, type SourceRow } from './types.ts';

const maxNameLength = 200;
const sameSiteRadiusKm = 1.2;
/** The replacement character, or UTF-8 that was once decoded as Windows-1252 ("MÃ¡laga"). */
const garbledTextPattern = /\ufffd|Ã[\u0080-\u00bf]|â€/;

function validateRow(parsedRow: SourceRow, isOperatorData: boolean): ParsedRow {
  const row = { ...parsedRow, name: cleanText(parsedRow.name) };
  if (row.name.length > maxNameLength) {
    return skipRow(row, 'invalid', `name is longer than ${maxNameLength} characters`);
  }
  if (garbledTextPattern.test(row.name)) {
    return skipRow(row, 'invalid', `name "${row.name}" was garbled by a wrong encoding`);
  }
  const reason = findUnplayableReason(row);
  if (isOperatorData && reason === 'unnamed') return skipRow(row, 'invalid', 'name is empty');
  // An operator who states the holes or the type knows that it is a course.
  const isConfirmed = isOperatorData && (row.holes ?? row.type) !== undefined;
  return reason && !isConfirmed ? skipRow(row, reason, row.name) : row;
}

/** "18 Loch" beside a named club is that club's ground. A pitch & putt is a course of its own. */
function isAnonymousPart(row: SourceRow, findNearby: FindNearby<SourceRow>): boolean {
  if (!isDescriptiveName(row.name) || deriveLayout(row).type === 'pitchPutt') return false;
  const neighbors = findNearby(row, { radiusKm: sameSiteRadiusKm, limit: maxNeighborCount });
  return neighbors.some(({ name }) => !isDescriptiveName(name));
}

/** A geocoder put "River Club" on "Charles River Club", with the par and access of another club. */
function isGeocodingError(row: SourceRow, findNearby: FindNearby<SourceRow>): boolean {
  return findNearby(row, { radiusKm: samePositionKm, limit: maxNeighborCount }).some(
    ({ name }) =>
      name !== row.name &&
      !isClubLayoutName(name) &&
      isShortFormOf(listDistinctiveWords(row.name), listDistinctiveWords(name)),
  );
}

function skipRedundantRows(rows: SourceRow[]): ParsedRow[] {
  const findNearby = createSpatialIndex(rows, (row) => row);
  return rows.map((row) => {
    if (isAnonymousPart(row, findNearby)) return skipRow(row, 'part of a course', row.name);
    return isGeocodingError(row, findNearby) ? skipRow(row, 'duplicate', row.name) : row;
  });
}

/** Separates the playable courses from the other rows. */
export function selectRows(
  parsedRows: ParsedRow[],
  isOperatorData: boolean,
): { rows: SourceRow[]; skippedRows: SkippedRow[] } {
  const listKept = (rows: ParsedRow[]): SourceRow[] =>
    rows.filter((row): row is SourceRow => !isSkipped(row));
  const screenedRows = parsedRows.map((row) =>
    isSkipped(row) ? row : validateRow(row, isOperatorData),
  );
  const playableRows = listKept(screenedRows);
  const finalRows = isOperatorData ? playableRows : skipRedundantRows(combineNines(playableRows));
  return {
    rows: listKept(finalRows),
    skippedRows: [...screenedRows, ...finalRows].filter(isSkipped),
  };
}
