import pg from 'pg';
import type { Logger } from 'pino';
import { runMigrations } from '../src/db/migrate.ts';
import { assertDatabaseReachable, createPool } from '../src/db/pool.ts';
import { withTransaction } from '../src/db/transaction.ts';
import { getErrorMessage } from '../src/errors.ts';
import { runMaintenanceQuery } from './maintenanceDatabase.ts';
import { seedDemoCourses } from './seed/courses.ts';
import { seedPlaces } from './seed/places.ts';

const undefinedDatabaseSqlstate = '3D000';

async function isDatabaseMissing(pool: pg.Pool): Promise<boolean> {
  return pool.query('SELECT 1').then(
    () => false,
    (error) => error instanceof pg.DatabaseError && error.code === undefinedDatabaseSqlstate,
  );
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  try {
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    throw new Error(
      `Cannot create the database "${name}" (${getErrorMessage(error)}). ` +
        'Create it, or give the role in DATABASE_URL the CREATEDB privilege.',
      { cause: error },
    );
  }
}

async function isTableEmpty(pool: pg.Pool, table: 'courses' | 'places'): Promise<boolean> {
  return (await pool.query(`SELECT 1 FROM ${table} LIMIT 1`)).rowCount === 0;
}

/** Each seed is one transaction and the courses come last, so an interrupted run resumes. */
async function seedIfEmpty(pool: pg.Pool, logger: Logger): Promise<void> {
  if (!(await isTableEmpty(pool, 'courses'))) return;
  if (await isTableEmpty(pool, 'places')) {
    logger.info('Seeding places (first start only)');
    await seedPlaces(pool);
  }
  logger.info('Seeding demo courses (first start only)');
  await seedDemoCourses(pool);
}

/** Creates and migrates the database, and seeds it unless it has a course. */
export async function prepareDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    if (await isDatabaseMissing(pool)) await createDatabase(databaseUrl);
    await assertDatabaseReachable(pool);
    await runMigrations(databaseUrl);
    await withTransaction(pool, async (client) => {
      // Two dev entries on one database must not both seed it.
      await client.query(`SELECT pg_advisory_xact_lock(hashtext('dev seed'))`);
      await seedIfEmpty(pool, logger);
    });
  } finally {
    await pool.end();
  }
}
