import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

function describeRequest(request: Request, response: Response, responseTimeMs: number): object {
  return {
    method: request.method,
    route: (request.route as { path: string } | undefined)?.path,
    status: response.statusCode,
    code: response.locals.problemCode,
    responseTimeMs,
    err: response.err,
  };
}

/**
 * Logs one line per request. It has the route's pattern and not the URL, the headers or the client
 * address, since those tell where a golfer is.
 */
export function createRequestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
    customSuccessObject: (request, response, { responseTime }) =>
      describeRequest(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) =>
      describeRequest(request, response, responseTime),
  });
}
