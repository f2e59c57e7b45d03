import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ProblemError } from '../contract/problem.ts';
import { isDatabaseUnavailableError } from '../db/pool.ts';
import { ProviderError } from '../providers/providerError.ts';

/** Only a `ProblemError`'s message reaches the client; the others may describe internals. */
function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error instanceof ProviderError) {
    const code = error.kind === 'timeout' ? 'providerTimeout' : 'providerFailed';
    return new ProblemError(code, `The course's provider gave no tee times (${error.kind}).`);
  }
  if (error instanceof URIError) {
    return new ProblemError('malformedRequest', 'The path has invalid percent-encoding.');
  }
  if (isDatabaseUnavailableError(error)) {
    return new ProblemError('databaseUnavailable', 'The database is unavailable. Retry shortly.');
  }
  return new ProblemError('internalError', 'An unexpected error occurred.');
}

export const rejectUnknownEndpoint: RequestHandler = () => {
  throw new ProblemError('endpointNotFound', 'GET /openapi.json lists the endpoints.');
};

export const sendProblem: ErrorRequestHandler = (error: Error, _request, response, next) => {
  if (response.headersSent) return next(error);

  const problem = toProblemError(error).toProblem();
  response.locals.problemCode = problem.code;
  // The request log includes `err`.
  if (['internalError', 'databaseUnavailable'].includes(problem.code)) response.err = error;
  response.status(problem.status).type('application/problem+json').json(problem);
};
