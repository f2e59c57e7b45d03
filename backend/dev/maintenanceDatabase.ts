import { createPool } from '../src/db/pool.ts';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs `sql`, such as CREATE DATABASE, in the `postgres` database of the server at `databaseUrl`. */
export async function runMaintenanceQuery(databaseUrl: string, sql: string): Promise<void> {
  const pool = createPool(replaceDatabaseName(databaseUrl, 'postgres'));
  await pool.query(sql).finally(() => pool.end());
}
