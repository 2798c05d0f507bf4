import type { Socket } from 'node:net';
import type { Api } from './routes';

const DRAIN_POLL_INTERVAL_MS = 50;

/**
 * Makes `app.close()` wait for requests in progress only. By default it also waits for a connection that becomes
 * idle later, one that has sent nothing, and a WebSocket whose peer does not acknowledge the close.
 */
export function closeConnectionsOnDrain(app: Api): void {
  const sockets = new Set<Socket>();
  const upgradedSockets = new WeakSet<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.server.on('upgrade', (request) => upgradedSockets.add(request.socket));

  function closeConnectionsWithoutRequest(): void {
    app.server.closeIdleConnections();
    for (const socket of sockets) {
      if (socket.bytesRead === 0 || upgradedSockets.has(socket)) socket.destroy();
    }
  }

  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(closeConnectionsWithoutRequest, DRAIN_POLL_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
