/** Progress goes to stderr, so that stdout holds only the result. */
export function reportProgress(message: string): void {
  console.error(`${message}…`);
}
