import { onTestFinished } from 'vitest';
import { startLoopbackServer } from '../../dev/loopbackServer.ts';

/** Serves `handler` on a free loopback port until the test ends, and resolves to its URL. */
export async function serveOnLoopback(handler) {
  const { origin, close } = await startLoopbackServer(handler);
  onTestFinished(close);
  return origin;
}
