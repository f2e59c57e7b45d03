import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished, vi } from 'vitest';

/** Serves `handler` on a free loopback port until the test ends, and resolves to its URL. */
export async function serveOnLoopback(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return `http://127.0.0.1:${server.address().port}`;
}

/** Retries `assertion` for long enough to pass on a loaded machine. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 20_000, interval: 20 });
}
