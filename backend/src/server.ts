import type { Logger } from 'pino';
import { createApp } from './app.ts';
import { AvailabilityService } from './availability/availabilityService.ts';
import type { Clock } from './availability/context.ts';
import { defaultAvailabilitySettings, type AvailabilitySettings } from './availability/settings.ts';
import type { Config } from './config.ts';
import { assertDatabaseMigrated } from './db/migrate.ts';
import { assertDatabaseReachable, createPool } from './db/pool.ts';
import { startHttpListener, type HttpListener } from './httpListener.ts';
import type { AdapterRegistry } from './providers/types.ts';
import { createValhallaClient } from './routing/valhallaClient.ts';

/** Bounds the wait for a connection and for a query, so a lost database gives quick 503s. */
const databaseTimeoutMs = 3000;

export interface ServerOptions {
  config: Config;
  adapters: AdapterRegistry;
  logger: Logger;
  clock?: Clock;
  availabilitySettings?: Partial<AvailabilitySettings>;
}

/** Checks the database, then listens. `close` finishes the work in progress and frees everything. */
export async function startServer({
  config,
  adapters,
  logger,
  clock = () => new Date(),
  availabilitySettings,
}: ServerOptions): Promise<HttpListener> {
  const db = createPool(config.DATABASE_URL, {
    max: config.DATABASE_POOL_SIZE,
    // Idle connections stay open: opening them again would delay the first search after a pause.
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: databaseTimeoutMs,
    query_timeout: databaseTimeoutMs,
    statement_timeout: databaseTimeoutMs,
    // The server writes only leases, cached tee times and statuses, so no commit waits for the disk.
    options: '-c synchronous_commit=off',
  });
  const settings = {
    ...defaultAvailabilitySettings,
    replicaCount: config.REPLICA_COUNT,
    ...availabilitySettings,
  };
  const availability = new AvailabilityService({ db, clock, logger, settings }, adapters);
  const routing = config.VALHALLA_URL
    ? createValhallaClient(config.VALHALLA_URL, logger)
    : undefined;

  async function closeServices(): Promise<void> {
    await availability.close();
    await db.end();
  }

  try {
    await assertDatabaseReachable(db);
    await assertDatabaseMigrated(db);
    const app = createApp({ config, db, availability, routing, logger });
    const listener = await startHttpListener(app, config.HOST, config.PORT);
    logger.info({ host: config.HOST, port: listener.port }, 'Listening');
    return { port: listener.port, close: () => listener.close().then(closeServices) };
  } catch (error) {
    await closeServices();
    throw error;
  }
}
