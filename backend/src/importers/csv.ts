import { CsvError, parse, type Options } from 'csv-parse/sync';
import { ImportError } from './importError.ts';
import { assertRowCount } from './inputFile.ts';

const delimiters = [',', ';', '\t', '|'];
const maxHeaderLine = 20;

export interface CsvColumn {
  isRequired?: boolean;
  /** Other accepted headers. Case, spaces and punctuation in a header are ignored. */
  aliases?: string[];
}

export interface CsvRow<Name extends string> {
  /** The line on which the row ends, counted from 1. */
  line: number;
  /** Trimmed. Empty for an empty cell or an absent column. */
  values: Record<Name, string>;
  /** Set when the cells cannot be assigned to the columns. `values` is then unreliable. */
  error?: string;
}

export interface CsvTable<Name extends string> {
  /** The requested columns that the file has. */
  columnNames: Name[];
  /** The file's other headers. */
  ignoredHeaders: string[];
  rows: CsvRow<Name>[];
}

interface Header<Name> {
  delimiter: string;
  line: number;
  cells: string[];
  /** The column name of each cell, if it has one. */
  names: (Name | undefined)[];
}

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function visitRecords(
  text: string,
  options: Pick<Options, 'delimiter' | 'to_line' | 'skip_records_with_error'>,
  visit: (cells: string[], line: number) => void,
): void {
  parse(text, {
    ...options,
    bom: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    on_record: (cells: string[], { lines }) => {
      const trimmedCells = cells.map((cell) => cell.trim());
      if (trimmedCells.some(Boolean)) visit(trimmedCells, lines);
      return null;
    },
  });
}

/** The header is the first row that has every required column, with any of the delimiters. */
function findHeader<Name extends string>(
  text: string,
  columns: Record<Name, CsvColumn>,
): Header<Name> {
  const columnNames = Object.keys(columns) as Name[];
  const requiredNames = columnNames.filter((name) => columns[name].isRequired);
  const namesByHeader = new Map(
    columnNames.flatMap((name) =>
      [name, ...(columns[name].aliases ?? [])].map((header) => [normalizeHeader(header), name]),
    ),
  );
  const candidates: Header<Name>[] = [];
  for (const delimiter of delimiters) {
    const options = { delimiter, to_line: maxHeaderLine, skip_records_with_error: true };
    visitRecords(text, options, (cells, line) => {
      const names = cells.map((cell) => namesByHeader.get(normalizeHeader(cell)));
      candidates.push({ delimiter, line, cells, names });
    });
  }
  const listMissing = (header?: Header<Name>): Name[] =>
    requiredNames.filter((name) => !header?.names.includes(name));
  const [header] = candidates.toSorted((a, b) => listMissing(a).length - listMissing(b).length);
  if (header && listMissing(header).length === 0) return header;
  throw new ImportError(
    `The first ${maxHeaderLine} lines have no CSV header with the columns ` +
      `${requiredNames.join(', ')}. Missing: ${listMissing(header).join(', ')}.`,
  );
}

function assertDistinctColumns({ names, cells, line }: Header<string>): void {
  names.forEach((name, index) => {
    const firstIndex = names.indexOf(name);
    if (name === undefined || firstIndex === index) return;
    throw new ImportError(
      `Line ${line}: the headers "${cells[firstIndex]}" and "${cells[index]}" both mean ${name}. Remove one.`,
    );
  });
}

/** Parses a CSV as spreadsheets save it: any usual delimiter, title rows, empty rows. */
export function parseCsvTable<Name extends string>(
  text: string,
  columns: Record<Name, CsvColumn>,
): CsvTable<Name> {
  const header = findHeader(text, columns);
  assertDistinctColumns(header);
  const { delimiter, names } = header;
  const indexes = (Object.keys(columns) as Name[]).map(
    (name) => [name, names.indexOf(name)] as const,
  );
  const rows: CsvRow<Name>[] = [];
  try {
    visitRecords(text, { delimiter }, (cells, line) => {
      const isHeaderRepeat = header.cells.every((cell, index) => cell === cells[index]);
      if (line <= header.line || isHeaderRepeat) return;
      const entries = indexes.map(([name, index]) => [name, cells[index] ?? '']);
      const row: CsvRow<Name> = { line, values: Object.fromEntries(entries) };
      if (cells.slice(names.length).some(Boolean)) {
        row.error = `${cells.length} cells for ${names.length} columns; quote values that contain "${delimiter}"`;
      }
      rows.push(row);
      assertRowCount(rows.length);
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const line = (rows.at(-1) ?? header).line;
    throw new ImportError(`Invalid CSV after line ${line}: ${error.message}`);
  }
  return {
    columnNames: names.filter((name) => name !== undefined),
    ignoredHeaders: header.cells.filter((cell, index) => cell && names[index] === undefined),
    rows,
  };
}
