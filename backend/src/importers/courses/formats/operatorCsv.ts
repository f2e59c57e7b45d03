import { getAllCountries } from 'countries-and-timezones';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { groupBy } from '../../../collections.ts';
import { bookingMethodSchema, holeCounts, type BookingMethod } from '../../../contract/course.ts';
import { cleanText, foldName } from '../../../text.ts';
import { parseCsvTable } from '../../csv.ts';
import { ImportError } from '../../importError.ts';
import { isValidPar, parRange } from '../layout.ts';
import { skipRow, type CourseFile, type ParsedRow, type SourceRow } from '../types.ts';
import { convertCsvRows, coordinateColumns, parseDecimal, parsePosition } from './cells.ts';

const csvColumns = {
  name: { isRequired: true },
  ...coordinateColumns,
  id: { aliases: ['courseId'] },
  address: {},
  municipality: { aliases: ['city', 'town'] },
  province: { aliases: ['state'] },
  countryCode: { aliases: ['country'] },
  timezone: {},
  phone: { aliases: ['telephone'] },
  website: {},
  email: {},
  holes: {},
  par: {},
  type: {},
  access: {},
  facilities: {},
  bookingUrl: {},
  bookingMethods: {},
};

type Cells = Record<keyof typeof csvColumns, string>;

/** The accepted values of a column, each with its other spellings. */
const typeSpellings = {
  eighteen: ['18-hole'],
  nine: ['9-hole'],
  par3: [],
  executive: [],
  pitchPutt: ['pitch and putt'],
};
const accessSpellings = { public: [], private: [], unknown: [] };
const countryCodes = new Map<string, string>(
  Object.values(getAllCountries()).flatMap(({ id, name }) => [
    [foldName(id), id],
    [foldName(name), id],
  ]),
).set('xk', 'XK');
/** Placeholders that mean an empty cell. */
const noValuePattern = /^(#?n\/a|null|[-–—])$/i;

function parseChoice<Value extends string>(
  column: string,
  text: string,
  spellings: Record<Value, string[]>,
): Value | undefined {
  if (text === '') return undefined;
  const foldSpelling = (spelling: string): string => foldName(spelling).replaceAll(' ', '');
  const values = Object.keys(spellings) as Value[];
  const match = values.find((value) =>
    [value, ...spellings[value]].some((spelling) => foldSpelling(spelling) === foldSpelling(text)),
  );
  if (match) return match;
  throw new ImportError(`${column} "${text}" is not one of ${values.join(', ')}`);
}

function parseHoles(text: string): number | undefined {
  const holes = parseDecimal(text);
  if (text === '' || holeCounts.some((count) => count === holes)) return holes;
  throw new ImportError(`holes "${text}" is not one of ${holeCounts.join(', ')}`);
}

function parsePar(text: string): number | undefined {
  if (text === '') return undefined;
  const par = parseDecimal(text) ?? NaN;
  if (isValidPar(par)) return par;
  throw new ImportError(
    `par "${text}" is not a whole number from ${parRange.min} to ${parRange.max}`,
  );
}

function parseCountryCode(text: string): string | undefined {
  const countryCode = countryCodes.get(foldName(text));
  if (text === '' || countryCode) return countryCode;
  throw new ImportError(`countryCode "${text}" is not an ISO 3166 code such as ES`);
}

function parseTimezone(text: string): string {
  if (text === '' || (text.includes('/') && IANAZone.isValidZone(text))) return text;
  throw new ImportError(`timezone "${text}" is not an IANA name such as Europe/Madrid`);
}

function parseCourseId(text: string): string | undefined {
  if (/^[\w-]{0,64}$/.test(text)) return text || undefined;
  throw new ImportError(`id "${text}" must be at most 64 letters, digits, "-" or "_"`);
}

function parseBookingMethods({ bookingUrl, bookingMethods }: Cells): BookingMethod[] {
  const methods: BookingMethod[] = bookingUrl ? [{ kind: 'online', value: bookingUrl }] : [];
  try {
    return [...methods, ...z.array(bookingMethodSchema).parse(JSON.parse(bookingMethods || '[]'))];
  } catch {
    throw new ImportError('bookingMethods is not a JSON array of {kind, value, note}');
  }
}

function toFields(typedCells: Cells): Omit<SourceRow, 'location'> {
  const cells = Object.fromEntries(
    Object.entries(typedCells).map(([name, text]) => [name, text.replace(noValuePattern, '')]),
  ) as Cells;
  const courseId = parseCourseId(cells.id);
  return {
    key: courseId,
    courseId,
    name: cells.name,
    ...parsePosition(cells),
    street: cells.address,
    municipality: cells.municipality,
    province: cells.province,
    countryCode: parseCountryCode(cells.countryCode),
    timezone: parseTimezone(cells.timezone),
    phone: cells.phone,
    website: cells.website,
    email: cells.email,
    holes: parseHoles(cells.holes),
    par: parsePar(cells.par),
    type: parseChoice('type', cells.type, typeSpellings),
    access: parseChoice('access', cells.access, accessSpellings),
    facilities: cells.facilities.split(/[;,|]/).map(cleanText).filter(Boolean),
    bookingMethods: parseBookingMethods(cells),
  };
}

function rejectRepeatedIds(rows: ParsedRow[]): ParsedRow[] {
  const rowsById = groupBy(rows, (row) => row.key ?? '');
  return rows.map((row) => {
    const [firstRow] = (row.key && rowsById.get(row.key)) || [row];
    if (firstRow === row) return row;
    return skipRow(row, 'invalid', `id "${row.key}" is already used on ${firstRow.location}`);
  });
}

export function parseOperatorCsv(text: string): CourseFile {
  const { rows, ignoredHeaders } = parseCsvTable(text, csvColumns);
  return {
    format: 'CSV',
    credit: null,
    rows: rejectRepeatedIds(convertCsvRows(rows, toFields)),
    warnings: ignoredHeaders.map((header) => `The column "${header}" is ignored.`),
  };
}
