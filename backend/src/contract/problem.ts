import { z } from 'zod';

/** Every error that the API can return, by its stable code. */
const problemTypes = {
  invalidParameter: { status: 400, title: 'Invalid parameter' },
  malformedRequest: { status: 400, title: 'Malformed request' },
  endpointNotFound: { status: 404, title: 'Endpoint not found' },
  courseNotFound: { status: 404, title: 'Course not found' },
  courseNotLive: { status: 404, title: 'Course has no live availability' },
  routeNotFound: { status: 404, title: 'No road route' },
  rateLimited: { status: 429, title: 'Too many requests' },
  internalError: { status: 500, title: 'Internal error' },
  providerFailed: { status: 502, title: 'Tee time provider failed' },
  routingFailed: { status: 502, title: 'Routing engine failed' },
  databaseUnavailable: { status: 503, title: 'Database unavailable' },
  routingDisabled: { status: 503, title: 'Routing is not configured' },
  providerTimeout: { status: 504, title: 'Tee time provider timed out' },
  routingTimeout: { status: 504, title: 'Routing engine timed out' },
} as const;

export type ProblemCode = keyof typeof problemTypes;

export const problemSchema = z
  .object({
    code: z.enum(Object.keys(problemTypes) as ProblemCode[]),
    status: z.int(),
    title: z.string(),
    detail: z.string(),
    parameter: z.string().optional().describe('The offending request parameter.'),
  })
  .meta({ id: 'Problem' });

export type Problem = z.infer<typeof problemSchema>;

/** An error whose message is safe to send to the client, as the problem's `detail`. */
export class ProblemError extends Error {
  override readonly name = 'ProblemError';

  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly parameter?: string,
  ) {
    super(detail);
  }

  toProblem(): Problem {
    const { code, message: detail, parameter } = this;
    return { code, ...problemTypes[code], detail, parameter };
  }
}
