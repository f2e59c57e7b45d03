import { groupBy } from '../../../collections.ts';
import type { Course } from '../../../contract/course.ts';
import { openGolfApiCredit } from '../../credits.ts';
import { parseCsvTable } from '../../csv.ts';
import type { CourseFile } from '../types.ts';
import { convertCsvRows, coordinateColumns, parseDecimal, parsePosition } from './cells.ts';

// `holes` counts filled scorecard cells and `country` is "US" for Canada too, so both are left out.
const csvColumns = {
  id: { isRequired: true },
  name: { isRequired: true },
  ...coordinateColumns,
  state: {},
  city: {},
  type: {},
  par: {},
  phone: {},
  website: {},
  address: {},
};

type Cells = Record<keyof typeof csvColumns, string>;

const formattedPhonePattern = /^\+|\d{3}\D+\d{3}\D+\d{4}/;
const maxStateCountPerPhone = 2;

/** Recognises the export by columns that no other course list has. */
export function isOpenGolfApiCsv(text: string): boolean {
  const start = text.slice(0, 5000);
  return /total.?yardage/i.test(start) && /osm.?id|hole.?1.?par/i.test(start);
}

function moveArticle(name: string): string {
  if (!name.endsWith(' The')) return name;
  const bareName = name.replace(/,? The$/, '');
  const clubPattern = / At (?=.*(Club|Course|Resort|Links))/;
  return clubPattern.test(bareName) ? bareName.replace(clubPattern, ' At The ') : `The ${bareName}`;
}

/** The export rebuilt many names from URL slugs, which lost their symbols and capitals. */
function repairName(name: string): string {
  return moveArticle(name)
    .replace(/(?<=[a-z]{3})tm\b/g, '')
    .replace(/(?<=[a-z]) S(?= |$)/g, "'s")
    .replace(/\bGolf (?=Country Club)|\bPitch (?=Putt)/g, '$&& ')
    .replace(/\b(Course|Par 3( Golf)?) (?=Driving Range)/, '$&& ')
    .replace(/\b(Tpc|L?[Pp]ga|Rv|Afb|Nas|Ii|Iii)\b/g, (acronym) => acronym.toUpperCase())
    .replace(/(?<=\bMc)[a-z]/g, (letter) => letter.toUpperCase())
    .replace(/ (At|Of|And)(?= )/g, (word) => word.toLowerCase());
}

/** The `type` column states who may play, as in "Public/Resort". */
function parseAccess(type: string): Course['access'] {
  const labels = type.toLowerCase().split('/');
  if (labels.some((label) => label.startsWith('private'))) return 'private';
  if (labels.includes('military') && !labels.includes('public')) return 'private';
  return /public|municipal|semi-private|resort/i.test(type) ? 'public' : 'unknown';
}

/**
 * A third of the phone column is other digits scraped from web pages. A number is trusted when few
 * states list it and, if it is bare digits, formatted numbers in its state share its area code.
 */
function createPhoneFilter(rows: Cells[]): (cells: Cells) => boolean {
  const getAreaKey = ({ state, phone }: Cells): string =>
    `${state} ${phone.replace(/\D/g, '').replace(/^1/, '').slice(0, 3)}`;
  const areaKeys = new Set(
    rows.filter(({ phone }) => formattedPhonePattern.test(phone)).map(getAreaKey),
  );
  const stateCounts = new Map(
    [...groupBy(rows, ({ phone }) => phone)].map(([phone, group]) => [
      phone,
      new Set(group.map(({ state }) => state)).size,
    ]),
  );
  return (cells) =>
    areaKeys.has(getAreaKey(cells)) &&
    !/^\d+\.\d+$/.test(cells.phone) &&
    (stateCounts.get(cells.phone) ?? 0) <= maxStateCountPerPhone;
}

export function parseOpenGolfApiCsv(text: string): CourseFile {
  const table = parseCsvTable(text, csvColumns);
  const hasTrustedPhone = createPhoneFilter(table.rows.map((row) => row.values));
  const rows = convertCsvRows(table.rows, (cells) => ({
    key: cells.id || undefined,
    name: repairName(cells.name),
    ...parsePosition(cells),
    // A full address repeats the city and the state.
    street: cells.address.replace(/(^|, )[^,]+, [A-Z]{2}\b[^,]*(, (USA|Canada))?$/, ''),
    municipality: cells.city,
    regionCode: cells.state,
    phone: hasTrustedPhone(cells) ? cells.phone : '',
    website: cells.website,
    par: parseDecimal(cells.par),
    access: parseAccess(cells.type),
  }));
  return { format: 'OpenGolfAPI CSV', credit: openGolfApiCredit, rows, warnings: [] };
}
