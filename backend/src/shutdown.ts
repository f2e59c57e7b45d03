import { exitWithError } from './errors.ts';

/** On SIGINT or SIGTERM, runs `close` once and then exits. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  // Signals repeat when both a terminal and npm send one, so a second one must not cut `close` short.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= close().then(() => process.exit(0), exitWithError);
    });
  }
}
