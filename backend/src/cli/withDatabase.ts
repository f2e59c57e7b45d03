import type pg from 'pg';
import { parseDatabaseUrl } from '../config.ts';
import { assertDatabaseMigrated } from '../db/migrate.ts';
import { assertDatabaseReachable, createPool } from '../db/pool.ts';

type DatabaseAction = (pool: pg.Pool) => Promise<void>;

/** Runs `action` on the database at DATABASE_URL, whatever the state of its schema. */
export async function withConnection(action: DatabaseAction): Promise<void> {
  const pool = createPool(parseDatabaseUrl(process.env));
  try {
    await assertDatabaseReachable(pool);
    await action(pool);
  } finally {
    await pool.end();
  }
}

/** Runs `action` on the database at DATABASE_URL, which must be fully migrated. */
export async function withDatabase(action: DatabaseAction): Promise<void> {
  await withConnection(async (pool) => {
    await assertDatabaseMigrated(pool);
    await action(pool);
  });
}
