import type { Position } from '../../../geometry.ts';
import { decimalPattern } from '../../../text.ts';
import type { CsvRow } from '../../csv.ts';
import { ImportError } from '../../importError.ts';
import { skipRow, type ParsedRow, type SourceRow } from '../types.ts';

export const coordinateColumns = {
  lat: { isRequired: true, aliases: ['latitude'] },
  lng: { isRequired: true, aliases: ['longitude', 'lon', 'long'] },
};

/** No number in a course file reaches 1,000, so a comma is always the decimal mark. */
export function parseDecimal(text: string): number | undefined {
  const decimal = text.normalize('NFKC').replace('−', '-').replace(',', '.').replace(/\s*°$/, '');
  return decimalPattern.test(decimal) ? Number(decimal) : undefined;
}

function parseCoordinate(name: string, text: string, limit: number): number {
  const degrees = parseDecimal(text);
  if (degrees !== undefined && Math.abs(degrees) <= limit) return degrees;
  throw new ImportError(`${name} "${text}" is not a decimal number from -${limit} to ${limit}`);
}

export function parsePosition(cells: { lat: string; lng: string }): Position {
  return {
    lat: parseCoordinate('lat', cells.lat, 90),
    lng: parseCoordinate('lng', cells.lng, 180),
  };
}

/** Converts each row with `toFields`. An `ImportError` makes only that row invalid. */
export function convertCsvRows<Name extends string>(
  rows: CsvRow<Name>[],
  toFields: (cells: Record<Name, string>) => Omit<SourceRow, 'location'>,
): ParsedRow[] {
  return rows.map(({ line, values, error }) => {
    const location = `line ${line}`;
    if (error) return skipRow({ location }, 'invalid', error);
    try {
      return { location, ...toFields(values) };
    } catch (thrown) {
      if (!(thrown instanceof ImportError)) throw thrown;
      return skipRow({ location }, 'invalid', thrown.message);
    }
  });
}
