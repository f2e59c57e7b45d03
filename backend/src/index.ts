import { pino } from 'pino';
import { loadEnvironment, parseConfig } from './config.ts';
import { exitWithError } from './errors.ts';
import { createAdapterRegistry } from './providers/registry.ts';
import { startServer } from './server.ts';
import { closeOnSignal } from './shutdown.ts';

try {
  const environment = loadEnvironment();
  const config = parseConfig(environment);
  const server = await startServer({
    config,
    adapters: createAdapterRegistry(environment),
    logger: pino({ level: config.LOG_LEVEL }),
  });
  closeOnSignal(server.close);
} catch (error) {
  exitWithError(error);
}
