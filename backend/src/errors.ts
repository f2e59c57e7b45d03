import { ImportError } from './importers/importError.ts';

/** One line. Node reports a refused dual-stack connection as an AggregateError without a message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError && !error.message) return getErrorMessage(error.errors[0]);
  const message = error instanceof Error ? error.message : String(error);
  return message.replaceAll(/\s*\n\s*/g, ' ');
}

/** Prints one line, or for an `ImportError` one line for each invalid row that it lists. */
export function exitWithError(error: unknown): never {
  console.error(`error: ${error instanceof ImportError ? error.message : getErrorMessage(error)}`);
  process.exit(1);
}
