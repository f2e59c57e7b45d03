/** One line. Node reports a refused dual-stack connection as an AggregateError without a message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError && !error.message) return getErrorMessage(error.errors[0]);
  const message = error instanceof Error ? error.message : String(error);
  return message.replaceAll(/\s*\n\s*/g, ' ');
}

export function exitWithError(error: unknown): never {
  console.error(`error: ${getErrorMessage(error)}`);
  process.exit(1);
}
