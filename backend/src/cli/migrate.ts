import type { Command } from 'commander';
import { parseDatabaseUrl } from '../config.ts';
import { runMigrations } from '../db/migrate.ts';
import { withConnection } from './withDatabase.ts';

export function registerMigrateCommand(program: Command): void {
  program
    .command('migrate')
    .description('apply the pending database migrations')
    .action(() =>
      withConnection(async () => {
        const names = await runMigrations(parseDatabaseUrl(process.env));
        for (const name of names) console.log(`Applied ${name}`);
        console.log('The database is up to date.');
      }),
    );
}
