import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** `refusing` resets every connection. `hanging` keeps them open and discards their data. */
export type OutageMode = 'refusing' | 'hanging';

/** Starts a loopback proxy for the service at `targetUrl`. `url` is `targetUrl` with the proxy's address. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let outageMode: OutageMode | undefined;

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (client) => {
    trackSocket(client);
    if (outageMode === 'refusing') client.resetAndDestroy();
    if (outageMode) return;
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || defaultPort),
      noDelay: true,
    });
    trackSocket(upstream);
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: proxyUrl.href,
    startOutage(mode: OutageMode) {
      outageMode = mode;
      for (const socket of sockets) {
        if (mode === 'refusing') socket.destroy();
        else socket.unpipe().resume();
      }
    },
    /** Forwards new connections. Those that hung stay hung, as after a failover. */
    endOutage() {
      outageMode = undefined;
    },
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}

export const startDatabaseProxy = (databaseUrl: string) => startTcpProxy(databaseUrl, 5432);
