import { revokeOps } from '@relevo/server/admin/commands';
import { openSession } from '@relevo/server/auth/sessions';
import { expect, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../support/api-client';
import { startServerProcess } from '../support/server-process';
import { test as serverTest } from '../support/server-test';
import { connectSocket } from '../support/sockets';
import { startWorld, type World } from '../support/world';

// Each test revokes access in this process and observes the effect in the server process at `remoteUrl`.
const test = serverTest.extend<{ cluster: { world: World; remoteUrl: string } }>({
  cluster: [
    async ({ databaseUrl }, provide) => {
      const world = await startWorld(databaseUrl, { realTime: true });
      const remoteServer = await startServerProcess(databaseUrl);
      await provide({ world, remoteUrl: remoteServer.url });
      await remoteServer.stop();
      await world.close();
    },
    { scope: 'file' },
  ],
});

async function runRevokeOps(world: World, contact: string) {
  vi.stubEnv('DATABASE_URL', world.databaseUrl);
  onTestFinished(() => void vi.unstubAllEnvs());
  await revokeOps(contact);
}

test('signing out rejects the next call', async ({ cluster: { world, remoteUrl } }) => {
  const worker = await world.addWorker();
  const remoteClient = createApiClient(remoteUrl, worker.token);
  expect((await remoteClient.get('/me')).status).toBe(200);

  await worker.post('/auth/sign-out');

  expect((await remoteClient.get('/me')).status).toBe(401);
});

test("signing out disconnects only that session's socket", async ({ cluster: { world, remoteUrl } }) => {
  const worker = await world.addWorker();
  const otherToken = await openSession(world.db, worker.id, world.clock.now());
  const { socket } = await connectSocket(remoteUrl, worker);
  const otherDevice = await connectSocket(remoteUrl, { token: otherToken });

  await worker.post('/auth/sign-out');

  await expect.poll(() => socket.connected).toBe(false);
  world.ctx.signals.worker(worker.id, 'me');
  await expect.poll(() => otherDevice.staleTopics).toEqual(['me']);
});

test("a deletion request disconnects another session's socket", async ({ cluster: { world, remoteUrl } }) => {
  const worker = await world.addWorker();
  const otherToken = await openSession(world.db, worker.id, world.clock.now());
  const { socket } = await connectSocket(remoteUrl, { token: otherToken });

  await worker.post('/me/deletion');

  await expect.poll(() => socket.connected).toBe(false);
});

test('revoking operations rejects the next operations call', async ({ cluster: { world, remoteUrl } }) => {
  const ops = await world.addOps();
  const remoteClient = createApiClient(remoteUrl, ops.token);
  expect((await remoteClient.get('/ops/workers')).status).toBe(200);

  await runRevokeOps(world, ops.user.authId);

  expect((await remoteClient.get('/ops/workers')).status).toBe(403);
});

test('revoking operations disconnects the socket', async ({ cluster: { world, remoteUrl } }) => {
  const ops = await world.addOps();
  const { socket } = await connectSocket(remoteUrl, ops);

  await runRevokeOps(world, ops.user.authId);

  await expect.poll(() => socket.connected).toBe(false);
});
