import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { parseDatabaseUrl } from '../src/config.ts';
import { runMigrations } from '../src/db/migrate.ts';
import { createPool } from '../src/db/pool.ts';
import { loadDevEnvironment } from './loadDevEnvironment.ts';
import { replaceDatabaseName, runMaintenanceQuery } from './maintenanceDatabase.ts';

export interface TemporaryDatabase {
  url: string;
  pool: pg.Pool;
  drop: () => Promise<void>;
}

/** Creates a database without tables, on the server at DATABASE_URL. */
export async function createEmptyDatabase(): Promise<TemporaryDatabase> {
  loadDevEnvironment();
  const name = `teeward_temporary_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(parseDatabaseUrl(process.env), name);
  await runMaintenanceQuery(url, `CREATE DATABASE ${name}`);
  const pool = createPool(url);
  return {
    url,
    pool,
    async drop() {
      await pool.end();
      await runMaintenanceQuery(url, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

export async function createMigratedDatabase(): Promise<TemporaryDatabase> {
  const database = await createEmptyDatabase();
  await runMigrations(database.url);
  return database;
}
