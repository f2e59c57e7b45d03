import { vi } from 'vitest';

/** Retries `assertion` for long enough to pass on a loaded machine. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 20_000, interval: 20 });
}
