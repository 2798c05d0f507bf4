import { once } from 'node:events';
import { get } from 'node:http';
import { connect, type Socket } from 'node:net';
import { expect, onTestFinished } from 'vitest';
import { createApiClient } from '../support/api-client';
import { startServerProcess } from '../support/server-process';
import { connectSocket } from '../support/sockets';
import { startWorld } from '../support/world';
import { test } from './support/deployment-test';
import { holdLock } from './support/locks';

/** Opens a WebSocket that never replies, like that of a phone that has lost its signal. */
async function openUnresponsiveWebSocket(url: string): Promise<Socket> {
  const headers = {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  const [, socket] = await once(get(`${url}/socket.io/?EIO=4&transport=websocket`, { headers }), 'upgrade');
  return socket.resume();
}

test.for([
  { cause: 'SIGTERM', signal: 'SIGTERM', expectedExitCode: 0 },
  { cause: 'an uncaught exception', signal: 'SIGUSR2', expectedExitCode: 1 },
] as const)(
  '$cause completes the request in progress, then exits',
  async ({ signal, expectedExitCode }, { world }) => {
    const server = await startServerProcess(world.databaseUrl, {
      NODE_OPTIONS: '--import ./test/faults/support/throw-on-signal.js',
    });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    const worker = await world.addWorker();
    const shift = await world.addShift();
    const { socket } = await connectSocket(server.url, worker);
    const lock = await holdLock(world.databaseUrl, 'select from users for update');
    const response = createApiClient(server.url, worker.token).post(`/shifts/${shift.id}/book`);
    await lock.waitForBlockedQueries(1);

    const exitCode = server.stop(signal);
    await expect.poll(() => socket.connected).toBe(false);
    await lock.release();

    expect(await response).toMatchObject({ status: 200, body: { status: 'booked' } });
    expect(await exitCode).toBe(expectedExitCode);
    expect(server.logLines.join()).not.toContain('killed by timeout');
  },
);

test('SIGTERM does not wait for connections that have no request', async ({ deployment }) => {
  const unusedSocket = connect(Number(new URL(deployment.url).port), '127.0.0.1');
  onTestFinished(() => void unusedSocket.destroy());
  await once(unusedSocket, 'connect');
  await openUnresponsiveWebSocket(deployment.url);

  expect(await deployment.stop('SIGTERM')).toBe(0);
});

test('SIGTERM stops a server whose database hangs', async ({ deployment }) => {
  await expect.poll(deployment.fetchMetrics).toContain('outcome="success"');
  deployment.databaseProxy.startOutage('hanging');

  expect(await deployment.stop('SIGTERM')).toBe(0);
});

test('shutdown publishes the signals that are still buffered', async ({ world }) => {
  const closingWorld = await startWorld(world.databaseUrl, { realTime: true });
  const ops = await world.addOps();
  const { staleTopics } = await connectSocket(world.url, ops);

  closingWorld.ctx.signals.worker(ops.id, 'me');
  closingWorld.ctx.signals.ops('ops-today');
  await closingWorld.close();

  await expect.poll(() => staleTopics).toEqual(['me', 'ops-today']);
});
