import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const migrationsDirectory = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: migrationsDirectory,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
