import { z } from 'zod';
import { describeIssues } from './describeIssues.ts';
import { ProviderError } from './providerError.ts';
import type { TeeTimeRequest } from './types.ts';

export const rowListSchema = z.array(z.unknown());

/** Validates the envelope of a reply. */
export function parseReply<Reply>(schema: z.ZodType<Reply>, body: unknown): Reply {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new ProviderError(
    'invalidReply',
    `The reply has an unexpected shape: ${describeIssues(result.error)}`,
  );
}

/** Logs and skips malformed rows. A reply that has rows, but no valid one, is a failure. */
export function parseRows<Row>(
  request: TeeTimeRequest,
  schema: z.ZodType<Row>,
  rows: unknown[],
): Row[] {
  const results = rows.map((row) => schema.safeParse(row));
  const validRows = results.filter((result) => result.success).map((result) => result.data);
  const firstError = results.find((result) => !result.success)?.error;
  if (!firstError) return validRows;

  const firstIssue = describeIssues(firstError);
  if (validRows.length === 0) {
    throw new ProviderError('invalidReply', `The reply has no valid row. Row 1: ${firstIssue}`);
  }
  request.logger.warn(
    { courseId: request.courseId, skippedRowCount: rows.length - validRows.length, firstIssue },
    'Skipped malformed rows in a provider reply',
  );
  return validRows;
}
