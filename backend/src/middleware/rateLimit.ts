import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ProblemError } from '../contract/problem.ts';

/** Counts per client address, in this process. */
export function createRateLimit(limitPerMinute: number): RequestHandler {
  const detail = `The limit is ${limitPerMinute} requests per minute.`;
  return rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ProblemError('rateLimited', detail)),
  });
}
