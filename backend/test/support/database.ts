import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { runMigrations } from '../../src/db/migrate.ts';

function buildDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(sql) {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates a migrated, temporary database on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const databaseName = `teeward_test_${randomUUID().replaceAll('-', '')}`;
  const url = buildDatabaseUrl(databaseName);
  await runMaintenanceQuery(`CREATE DATABASE ${databaseName}`);
  await runMigrations(url);
  const pool = new pg.Pool({ connectionString: url });

  async function drop() {
    // DROP DATABASE terminates connections that are still closing.
    pool.on('error', () => {});
    await pool.end();
    await runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  }

  return { url, pool, drop };
}
