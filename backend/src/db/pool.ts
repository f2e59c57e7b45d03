import pg from 'pg';
import { getErrorMessage } from '../errors.ts';

/** Connection failure, authorization, missing database, exhausted resources, shutdown, timeout. */
const unavailableSqlstatePattern = /^(08|28|3D|53|57)/;

/** pg gives these errors no code. */
const unavailableMessagePattern =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    ...options,
  });
  // Without listeners a lost connection ends the process. The pool replaces the client, and a
  // query in progress rejects with the same error.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** Distinguishes an unreachable or overloaded database from a faulty query. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return unavailableSqlstatePattern.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.every(isDatabaseUnavailableError);
  if (!(error instanceof Error)) return false;
  return 'syscall' in error || unavailableMessagePattern.test(error.message);
}

export async function assertDatabaseReachable(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL (${getErrorMessage(error)}). ` +
        'Start it, and set DATABASE_URL to an existing database and role.',
      { cause: error },
    );
  }
}
