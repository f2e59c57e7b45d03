/** Prints the message without a stack trace, and exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

export function runScript(main: () => Promise<unknown>): void {
  main().catch(exitWithError);
}
