import type { Socket } from 'node:net';

import type { Api } from '../common/subject';

const SWEEP_INTERVAL_MS = 50;

/**
 * Answers a function that closes the server as soon as its requests are done. Left to itself, Node would
 * also wait for each busy connection's keep-alive, and for the spare connections that browsers open.
 */
export function gracefulCloserOf(app: Api): () => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  return async () => {
    const sweep = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, SWEEP_INTERVAL_MS);
    await app.close().finally(() => clearInterval(sweep));
  };
}
