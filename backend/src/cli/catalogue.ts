import { Option, type Command } from 'commander';
import type { ImportCoursesFlags } from './runImportCourses.ts';
import { withDatabase } from './withDatabase.ts';

/** Each action imports its module on use, so that no other command loads the importers. */
export function registerCatalogueCommands(program: Command): void {
  program
    .command('import-places')
    .description('replace the searchable places with those of a directory of GeoNames files')
    .argument('<directory>')
    .action(async (directory: string) => {
      const { runImportPlaces } = await import('./runImportPlaces.ts');
      await withDatabase((pool) => runImportPlaces(pool, directory));
    });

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
    .action(async (location: string, flags: ImportCoursesFlags) => {
      const { runImportCourses } = await import('./runImportCourses.ts');
      await withDatabase((pool) => runImportCourses(pool, location, flags));
    });

  program
    .command('remove-source')
    .description('remove the courses that only this source lists, and its fields from the others')
    .argument('<name>')
    .option('--with-integrations', 'also remove imported courses that have an integration')
    .action(async (name: string, flags: { withIntegrations?: boolean }) => {
      const { runRemoveSource } = await import('./runRemoveSource.ts');
      await withDatabase((pool) => runRemoveSource(pool, name, flags.withIntegrations));
    });
}
