import { Option, type Command } from 'commander';
import type pg from 'pg';
import type { Credit } from '../contract/credit.ts';
import { normalizeWebsite } from '../importers/courses/contacts.ts';
import { parseCourseFile } from '../importers/courses/formats/parseCourseFile.ts';
import { importCourses } from '../importers/courses/importCourses.ts';
import { removeSource } from '../importers/courses/removeSource.ts';
import { openstreetmapCredit } from '../importers/credits.ts';
import { ImportError } from '../importers/importError.ts';
import { readInputText } from '../importers/inputFile.ts';
import { readGazetteer } from '../importers/places/geonames.ts';
import { importPlaces } from '../importers/places/importPlaces.ts';
import { formatImportReport } from './catalogueReport.ts';
import { withDatabase } from './withDatabase.ts';

interface ImportCoursesFlags {
  source: string;
  dryRun?: boolean;
  prune?: boolean;
  verbose?: boolean;
  osm?: boolean;
  attribution?: string;
  license?: string;
  attributionUrl?: string;
}

/** Progress goes to stderr, so that stdout holds only the result. */
function reportProgress(message: string): void {
  console.error(`${message}…`);
}

function parseCredit({
  osm,
  attribution,
  license,
  attributionUrl,
}: ImportCoursesFlags): Credit | undefined {
  if (osm) return openstreetmapCredit;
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

async function runImportCourses(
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

async function runImportPlaces(pool: pg.Pool, directory: string): Promise<void> {
  reportProgress(`Reading ${directory}`);
  const gazetteer = await readGazetteer(directory);
  reportProgress(
    `Indexing ${gazetteer.towns.length} towns and ${gazetteer.postalRows.length} postal rows`,
  );
  const { added, updated, unchanged, removed } = await importPlaces(pool, gazetteer);
  console.log(`Added ${added}, updated ${updated}, unchanged ${unchanged}, removed ${removed}.`);
}

async function runRemoveSource(
  pool: pg.Pool,
  name: string,
  shouldRemoveIntegrations?: boolean,
): Promise<void> {
  const report = await removeSource(pool, name, { shouldRemoveIntegrations });
  console.log(
    `Courses removed: ${report.removedCourseCount}, updated: ${report.updatedCourseCount}. ` +
      `Integrations removed: ${report.removedIntegrationCount}.`,
  );
}

export function registerCatalogueCommands(program: Command): void {
  program
    .command('import-places')
    .description('replace the searchable places with those of a directory of GeoNames files')
    .argument('<directory>')
    .action((directory: string) => withDatabase((pool) => runImportPlaces(pool, directory)));

  program
    .command('import-courses')
    .description('merge a GeoJSON, Overpass JSON or CSV file of courses into the catalogue')
    .argument('<file or URL>')
    .requiredOption('--source <name>', 'the name by which to update or remove these rows later')
    .option('--dry-run', 'report what would change, and change nothing')
    .option('--prune', "delete the source's earlier rows that the file no longer has")
    .option('--verbose', 'list every skipped row and warning')
    .addOption(
      new Option('--osm', 'credit the data to OpenStreetMap').conflicts([
        'attribution',
        'license',
        'attributionUrl',
      ]),
    )
    .option('--attribution <text>', 'credit the data to another publisher')
    .option('--license <name>', 'the licence shown with --attribution')
    .option('--attribution-url <url>', 'the link shown with --attribution')
    .action((location: string, flags: ImportCoursesFlags) =>
      withDatabase((pool) => runImportCourses(pool, location, flags)),
    );

  program
    .command('remove-source')
    .description('remove the courses that only this source lists, and its fields from the others')
    .argument('<name>')
    .option('--with-integrations', 'also remove imported courses that have an integration')
    .action((name: string, flags: { withIntegrations?: boolean }) =>
      withDatabase((pool) => runRemoveSource(pool, name, flags.withIntegrations)),
    );
}
