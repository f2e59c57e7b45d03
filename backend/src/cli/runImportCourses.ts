import type pg from 'pg';
import type { Credit } from '../contract/credit.ts';
import { normalizeWebsite } from '../importers/courses/contacts.ts';
import { parseCourseFile } from '../importers/courses/formats/parseCourseFile.ts';
import { importCourses } from '../importers/courses/importCourses.ts';
import { openStreetMapCredit } from '../importers/credits.ts';
import { ImportError } from '../importers/importError.ts';
import { readInputText } from '../importers/inputFile.ts';
import { formatImportReport } from './formatImportReport.ts';
import { reportProgress } from './reportProgress.ts';

export interface ImportCoursesFlags {
  source: string;
  dryRun?: boolean;
  prune?: boolean;
  verbose?: boolean;
  osm?: boolean;
  attribution?: string;
  license?: string;
  attributionUrl?: string;
}

function parseCredit({
  osm,
  attribution,
  license,
  attributionUrl,
}: ImportCoursesFlags): Credit | undefined {
  if (osm) return openStreetMapCredit;
  if (!attribution) {
    if (license || attributionUrl)
      throw new ImportError('--license and --attribution-url need --attribution.');
    return undefined;
  }
  const url = attributionUrl ? normalizeWebsite(attributionUrl) : null;
  if (url === undefined)
    throw new ImportError(`--attribution-url "${attributionUrl}" is not an http(s) URL.`);
  return { text: attribution, license: license ?? null, url };
}

export async function runImportCourses(
  pool: pg.Pool,
  location: string,
  flags: ImportCoursesFlags,
): Promise<void> {
  const credit = parseCredit(flags);
  reportProgress(`Reading ${location}`);
  const file = parseCourseFile(await readInputText(location));
  reportProgress(`Cleaning ${file.rows.length} rows of ${file.format}`);
  const report = await importCourses(pool, file, {
    source: flags.source,
    credit,
    isDryRun: flags.dryRun,
    shouldPrune: flags.prune,
    reportProgress,
  });
  console.log(formatImportReport(report, flags.verbose ?? false).join('\n'));
  if (flags.dryRun) console.log('Dry run: nothing was changed.');
}
