import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Position } from '../../geometry.ts';
import { ImportError } from '../importError.ts';
import { readInputText, resolveInputPath } from '../inputFile.ts';

export interface GeoNamesTown extends Position {
  id: string;
  name: string;
  alternateNames: string[];
  featureCode: string;
  countryCode: string;
  /** Such as "ES.51". */
  admin1Code: string;
  /** Such as "ES.51.MA". */
  admin2Code: string;
  population: number;
  timezone: string;
}

export interface PostalRow extends Position {
  countryCode: string;
  postalCode: string;
  name: string;
  /** From the widest division to the narrowest, without empty names. */
  divisionNames: string[];
}

export interface Gazetteer {
  towns: GeoNamesTown[];
  /** The names of first- and second-level divisions, by code. */
  divisionNames: Map<string, string>;
  postalRows: PostalRow[];
}

/** Historical, abandoned and destroyed places. */
const uninhabitedFeatureCodes = new Set(['PPLH', 'PPLQ', 'PPLW']);

type GetCell = (index: number) => string;

/** GeoNames files are tab-separated without quoting, so a split is their whole syntax. */
async function readRows<Row>(
  filePath: string,
  minColumnCount: number,
  toRow: (getCell: GetCell) => Row,
): Promise<Row[]> {
  const lines = (await readInputText(filePath)).split(/\r?\n/);
  return lines.flatMap((line, lineIndex) => {
    if (line.trim() === '' || line.startsWith('#')) return [];
    const cells = line.split('\t');
    try {
      if (cells.length < minColumnCount) {
        throw new Error(`expected ${minColumnCount} tab-separated columns, found ${cells.length}`);
      }
      return [toRow((index) => cells[index] ?? '')];
    } catch (error) {
      throw new ImportError(`${filePath}, line ${lineIndex + 1}: ${(error as Error).message}.`);
    }
  });
}

function parsePosition(latText: string, lngText: string): Position {
  const position = { lat: Number(latText || NaN), lng: Number(lngText || NaN) };
  if (Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180) return position;
  throw new Error(`invalid coordinates "${latText}", "${lngText}"`);
}

/** Reads a GeoNames `cities*.txt` file. */
export async function readTowns(filePath: string): Promise<GeoNamesTown[]> {
  const towns = await readRows(filePath, 18, (getCell) => ({
    id: getCell(0),
    name: getCell(1),
    alternateNames: getCell(3).split(','),
    ...parsePosition(getCell(4), getCell(5)),
    featureCode: getCell(7),
    countryCode: getCell(8),
    admin1Code: `${getCell(8)}.${getCell(10)}`,
    admin2Code: `${getCell(8)}.${getCell(10)}.${getCell(11)}`,
    population: Math.max(0, parseInt(getCell(14)) || 0),
    timezone: getCell(17),
  }));
  return towns.filter((town) => town.timezone && !uninhabitedFeatureCodes.has(town.featureCode));
}

function readDivisionNames(filePath: string): Promise<[string, string][]> {
  return readRows(filePath, 2, (getCell) => [getCell(0), getCell(1)]);
}

async function readPostalRows(filePath: string): Promise<PostalRow[]> {
  const rows = await readRows(filePath, 11, (getCell) => {
    if (getCell(9) === '') return [];
    return {
      countryCode: getCell(0),
      postalCode: getCell(1),
      name: getCell(2),
      divisionNames: [getCell(3), getCell(5), getCell(7)].filter(Boolean),
      ...parsePosition(getCell(9), getCell(10)),
    };
  });
  return rows.flat();
}

/** Reads the GeoNames files of `directory`. Only the towns and the first level are required. */
export async function readGazetteer(directory: string): Promise<Gazetteer> {
  const directoryPath = resolveInputPath(directory);
  const fileNames = await readdir(directoryPath).catch((error: Error) => {
    throw new ImportError(`Cannot read the directory ${directory}: ${error.message}.`);
  });
  const listFiles = (pattern: RegExp): string[] =>
    fileNames
      .filter((name) => pattern.test(name))
      // cities500 sorts before cities15000, and it contains every town of the larger thresholds.
      .toSorted(new Intl.Collator('en', { numeric: true }).compare)
      .map((name) => path.join(directoryPath, name));

  const [townsPath] = listFiles(/^cities\d+\.(txt|zip|txt\.gz)$/);
  const [admin1Path] = listFiles(/^admin1CodesASCII\.txt$/);
  if (!townsPath || !admin1Path) {
    const missingFile = townsPath ? 'admin1CodesASCII.txt' : 'cities500.zip (or cities500.txt)';
    throw new ImportError(`${directoryPath} has no ${missingFile}. Download it from GeoNames.`);
  }
  const towns = await readTowns(townsPath);
  if (towns.length === 0) throw new ImportError(`${townsPath} contains no towns.`);
  const divisionPaths = [admin1Path, ...listFiles(/^admin2Codes\.txt$/)];
  const postalPaths = listFiles(/^(postal.*|[A-Z]{2})\.(txt|zip|txt\.gz)$/);
  return {
    towns,
    divisionNames: new Map((await Promise.all(divisionPaths.map(readDivisionNames))).flat()),
    postalRows: (await Promise.all(postalPaths.map(readPostalRows))).flat(),
  };
}
