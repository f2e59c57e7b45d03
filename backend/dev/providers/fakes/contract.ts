import { Router, type ErrorRequestHandler, type Request, type Response } from 'express';
import { z } from 'zod';
import { describeIssues } from '../../../src/providers/describeIssues.ts';

export const digitsSchema = z.string().regex(/^\d+$/);

const headersSchema = z.object({ 'user-agent': z.string().regex(/^Teeward\//) });

const rejectContractViolation: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) response.status(400).json({ error: describeIssues(error) });
  else next(error);
};

/** Serves GET `path`. A zod error that `handle` throws becomes a 400 that names the field. */
export function createFakeRouter(
  path: string,
  handle: (request: Request, response: Response) => void,
): Router {
  return Router({ mergeParams: true })
    .get(path, (request, response) => {
      headersSchema.parse(request.headers);
      handle(request, response);
    })
    .use(rejectContractViolation);
}
