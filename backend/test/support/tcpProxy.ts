import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback proxy in front of a test database, whose link a test can break and restore. */
export async function startDatabaseProxy(database) {
  const target = new URL(database.url);
  const sockets = new Set();
  let mode = 'forward';

  function trackSocket(socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  function destroySockets() {
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (mode === 'cut') return client.resetAndDestroy();
    if (mode === 'stall') return;
    const upstream = trackSocket(connect(Number(target.port || 5432), target.hostname));
    client.pipe(upstream).pipe(client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    destroySockets();
  });

  const url = new URL(database.url);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    cut() {
      mode = 'cut';
      destroySockets();
    },
    /** Keeps connections open but forwards nothing, as a network partition does. */
    stall() {
      mode = 'stall';
      for (const socket of sockets) socket.unpipe();
    },
    restore() {
      mode = 'forward';
    },
  };
}
