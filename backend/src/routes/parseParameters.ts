import type { z } from 'zod';
import { ProblemError } from '../contract/problem.ts';

/** Validates query or path parameters. The error names the first bad one. */
export function parseParameters<Output>(
  schema: z.ZodType<Output>,
  parameters: Record<string, unknown>,
): Output {
  const result = schema.safeParse(parameters);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const parameter = String(issue?.path[0]);
  const reason = parameter in parameters ? issue?.message : 'required';
  throw new ProblemError('invalidParameter', `${parameter}: ${reason}`, parameter);
}
