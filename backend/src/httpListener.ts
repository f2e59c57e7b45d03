import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getErrorMessage } from './errors.ts';

/** Longer than the 60 s idle timeout of common load balancers, so they close first. */
const keepAliveTimeoutMs = 65_000;
const drainTimeoutMs = 10_000;
const idleCheckIntervalMs = 50;

export interface HttpListener {
  port: number;
  /** Refuses new connections and resolves when the requests in progress have finished. */
  close: () => Promise<void>;
}

export async function startHttpListener(
  handler: RequestListener,
  host: string,
  port: number,
): Promise<HttpListener> {
  const server = createServer({ keepAliveTimeout: keepAliveTimeoutMs }, handler);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const message =
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the other process, or set PORT to a free port.`
        : `Cannot listen on ${host}:${port} (${getErrorMessage(error)}). Check HOST and PORT.`;
    throw new Error(message, { cause: error });
  }

  async function close(): Promise<void> {
    // `server.close` ends only the connections that are idle at that moment.
    const idleTimer = setInterval(() => server.closeIdleConnections(), idleCheckIntervalMs);
    const drainTimer = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
