import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { AvailabilityService } from './availability/availabilityService.ts';
import type { Config } from './config.ts';
import { openApiDocument } from './contract/openApi.ts';
import type { Queryable } from './db/queryable.ts';
import { rejectUnknownEndpoint, sendProblem } from './middleware/problems.ts';
import { createRateLimit } from './middleware/rateLimit.ts';
import { createRequestLog } from './middleware/requestLog.ts';
import { createCatalogueRouter } from './routes/catalogue.ts';
import { createHealthRouter } from './routes/health.ts';
import { createRoutingRouter } from './routes/routing.ts';
import { createTeeTimesRouter } from './routes/teeTimes.ts';
import type { RoutingClient } from './routing/types.ts';

/** A batch of tee times is over 1 MB. These levels take a third of the default time or less. */
const compressionOptions = {
  level: 3,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
};

export interface AppDependencies {
  config: Pick<Config, 'TRUST_PROXY' | 'CORS_ORIGINS' | 'RATE_LIMIT_PER_MINUTE'>;
  db: Queryable;
  availability: AvailabilityService;
  routing: RoutingClient | undefined;
  logger: Logger;
}

export function createApp({ config, db, availability, routing, logger }: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  // Replies are live data and their URLs hold a golfer's position, so no HTTP cache keeps them.
  app.set('etag', false);
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(helmet());
  app.use(cors({ origin: config.CORS_ORIGINS.includes('*') ? '*' : config.CORS_ORIGINS }));

  // A load balancer's probes are neither logged nor rate limited.
  app.use(createHealthRouter(db));

  app.use(createRequestLog(logger));
  app.use(createRateLimit(config.RATE_LIMIT_PER_MINUTE));
  app.use(compression(compressionOptions));
  app.use(createCatalogueRouter(db, availability));
  app.use(createTeeTimesRouter(availability));
  app.use(createRoutingRouter(routing));
  app.get('/openapi.json', (_request, response) => {
    response.json(openApiDocument);
  });

  app.use(rejectUnknownEndpoint);
  app.use(sendProblem);
  return app;
}
