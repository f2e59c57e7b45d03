import type { z } from 'zod';

/** One line that names each invalid field: `facilityId: expected a numeric id, such as 1241`. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
