import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import { Server } from 'socket.io';
import type { LiveServer } from './live-server';

const MAX_MESSAGE_BYTES = 4096;

/** The adapter does not release its LISTEN client after a disconnect, which leaks one pool slot each time. */
function releaseClientsOnDisconnect(pool: Pool): void {
  const checkedOutClients = new Set<PoolClient>();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => {
      if (checkedOutClients.has(client)) client.release(true);
    }),
  );
}

/** Creates the socket.io server. `adapterPool` relays messages between processes and must have no other user. */
export async function createSocketServer(
  httpServer: HttpServer,
  adapterPool: Pool,
  onAdapterError: (error: Error) => void,
): Promise<LiveServer> {
  releaseClientsOnDisconnect(adapterPool);
  // The pool's only idle client is the one on which the adapter runs LISTEN.
  const listenClient = await adapterPool.connect();
  listenClient.release();

  const io: LiveServer = new Server(httpServer, {
    // With no polling fallback, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool, { errorHandler: onAdapterError }),
  });
  // Until LISTEN completes, the adapter misses messages and `io.close()` does not release its client.
  await once(listenClient, 'drain');
  return io;
}
