import type { Actor } from '@valhallajs/valhallajs';
import express, { type ErrorRequestHandler } from 'express';
import PQueue from 'p-queue';
import { startHttpListener, type HttpListener } from '../../src/httpListener.ts';

interface EngineError extends Error {
  code?: number;
  httpCode?: number;
}

const sendEngineError: ErrorRequestHandler = (error: EngineError, _request, response, next) => {
  if (response.headersSent) return next(error);
  const statusCode = error.httpCode ?? 500;
  response
    .status(statusCode)
    .json({ error_code: error.code, error: error.message, status_code: statusCode });
};

/** Serves the engine on loopback, with the paths and error replies of `valhalla_service`. */
export function startValhallaServer(engine: Actor, port: number): Promise<HttpListener> {
  // Native calls run one at a time, so that they never occupy Node's whole thread pool.
  const queue = new PQueue({ concurrency: 1 });
  const app = express();
  app.use(express.json());
  app.post('/locate', async (request, response) => {
    response.json(await queue.add(() => engine.locate(request.body)));
  });
  app.post('/sources_to_targets', async (request, response) => {
    response.json(await queue.add(() => engine.matrix(request.body)));
  });
  app.use(sendEngineError);
  return startHttpListener(app, '127.0.0.1', port);
}
