import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export async function occupyPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async release() {
      await once(server.close(), 'close');
    },
  };
}

export async function findFreePort() {
  const { port, release } = await occupyPort();
  await release();
  return port;
}
