import { pino } from 'pino';
import createPrettyStream from 'pino-pretty';
import { loadEnvironment, parseConfig } from '../src/config.ts';
import { exitWithError } from '../src/errors.ts';
import { startServer } from '../src/server.ts';
import { closeOnSignal } from '../src/shutdown.ts';
import { loadDevEnvironment } from './loadDevEnvironment.ts';
import { prepareDatabase } from './prepareDatabase.ts';
import { startFakeProviders } from './providers/index.ts';

try {
  const environment = loadEnvironment();
  loadDevEnvironment();
  const config = parseConfig({ ...environment, CORS_ORIGINS: environment.CORS_ORIGINS || '*' });
  const logger = pino(
    { level: config.LOG_LEVEL },
    createPrettyStream({ ignore: 'pid,hostname,reqId', singleLine: true, sync: true }),
  );

  await prepareDatabase(config.DATABASE_URL, logger);
  const providers = await startFakeProviders();
  const server = await startServer({ config, adapters: providers.adapters, logger });
  closeOnSignal(() => server.close().then(providers.close));
} catch (error) {
  exitWithError(error);
}
