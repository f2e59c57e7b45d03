import type { Command } from 'commander';
import { readGazetteer } from '../importers/places/geonames.ts';
import { importPlaces } from '../importers/places/importPlaces.ts';
import { withDatabase } from './withDatabase.ts';

export function registerCatalogueCommands(program: Command): void {
  program
    .command('import-places')
    .description('replace the searchable places with those of a directory of GeoNames files')
    .argument('<directory>')
    .action((directory: string) =>
      withDatabase(async (pool) => {
        console.log(await importPlaces(pool, await readGazetteer(directory)));
      }),
    );
}
