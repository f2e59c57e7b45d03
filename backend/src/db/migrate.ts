import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Queryable } from './queryable.ts';

const migrationsDirectory = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies up to `maxCount` pending migrations and returns their names. */
export async function runMigrations(databaseUrl: string, maxCount = Infinity): Promise<string[]> {
  // Imported on use, since every other command and the server only check for pending migrations.
  const { runner } = await import('node-pg-migrate');
  const migrations = await runner({
    databaseUrl,
    dir: migrationsDirectory,
    direction: 'up',
    count: maxCount,
    migrationsTable: 'schema_migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}

async function listAppliedMigrations(db: Queryable): Promise<string[]> {
  const table = await db.query(`SELECT 1 WHERE to_regclass('schema_migrations') IS NOT NULL`);
  if (table.rowCount === 0) return [];
  const { rows } = await db.query<{ name: string }>('SELECT name FROM schema_migrations');
  return rows.map((row) => row.name);
}

export async function assertDatabaseMigrated(db: Queryable): Promise<void> {
  const appliedNames = await listAppliedMigrations(db);
  const pendingFiles = (await readdir(migrationsDirectory)).filter(
    (file) => file.endsWith('.sql') && !appliedNames.includes(parse(file).name),
  );
  if (pendingFiles.length > 0) {
    throw new Error(
      `The database has ${pendingFiles.length} pending migration(s). Run "npm run cli -- migrate".`,
    );
  }
}
