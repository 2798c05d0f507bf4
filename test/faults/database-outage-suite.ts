import { describe, expect, vi } from 'vitest';
import { createApiClient } from '../support/api-client';
import { countOutcomes } from '../support/booking-assertions';
import { VERIFIED_EVENT } from '../support/notices';
import { test as serverTest } from '../support/server-test';
import { startWorld, type World } from '../support/world';
import { startDeployment, type Deployment } from './support/deployment';
import { RECOVERY_POLL_OPTIONS } from './support/deployment-test';
import { holdLock } from './support/locks';
import { watchShift } from './support/shift-watcher';
import type { OutageMode } from './support/tcp-proxy';

/** Several times the pool size, so that most requests are waiting for a connection. */
const REQUEST_COUNT = 50;

/** Disconnects `deployment` from the database during a sweep. `world` stays connected. */
async function runOutage(world: World, deployment: Deployment, mode: OutageMode) {
  const worker = await world.addWorker();
  const client = createApiClient(deployment.url, worker.token);
  const shift = await world.addShift();
  const shiftWatcher = await watchShift(deployment.url, worker, shift.id);
  const lock = await holdLock(world.databaseUrl, 'lock table notice_deliveries');
  world.ctx.wake('deliver-notices');
  await lock.waitForBlockedQueries(1);

  deployment.databaseProxy.startOutage(mode);
  await lock.release();
  const responses = await Promise.all(Array.from({ length: REQUEST_COUNT }, () => client.get('/health')));
  const accountResponse = await client.get('/me');
  const isReportedDown = async () => (await deployment.fetchMetrics()).includes('\nrelevo_database_up 0');
  await vi.waitUntil(isReportedDown, RECOVERY_POLL_OPTIONS);
  // Inserted without a wake-up, as if the outage had lost it.
  const notice = { userId: worker.id, createdAt: world.clock.now(), ...VERIFIED_EVENT };
  await world.db.insertInto('notices').values(notice).execute();
  const otherWorker = await world.addWorker();
  await otherWorker.post(`/shifts/${shift.id}/book`);
  deployment.databaseProxy.endOutage();

  return { world, deployment, worker, client, shift, shiftWatcher, responses, accountResponse };
}

type Outage = Awaited<ReturnType<typeof runOutage>>;

/** An outage takes seconds, so the tests of one mode share it. */
function createOutageTest(mode: OutageMode) {
  async function provideOutage(
    { databaseUrl }: { databaseUrl: string },
    provide: (outage: Outage) => Promise<void>,
  ) {
    const world = await startWorld(databaseUrl, { realTime: true });
    const deployment = await startDeployment(databaseUrl);
    try {
      const outage = await runOutage(world, deployment, mode);
      await provide(outage);
      outage.shiftWatcher.close();
    } finally {
      await deployment.close();
      await world.close();
    }
  }
  return serverTest.extend<{ outage: Outage }>({ outage: [provideOutage, { scope: 'file' }] });
}

export function describeDatabaseOutage(mode: OutageMode) {
  const test = createOutageTest(mode);

  describe(`while the database is ${mode}`, () => {
    test('a signed-in request gets 503 with Retry-After, not 401', ({ outage }) => {
      expect(outage.accountResponse).toMatchObject({ status: 503, body: { code: 'unavailable' } });
      expect(outage.accountResponse.headers.get('retry-after')).toBe('2');
    });

    test("a burst of health checks fails without waiting for the pool's timeout", ({ outage }) => {
      expect(countOutcomes(outage.responses)).toEqual({ unavailable: REQUEST_COUNT });
      expect(
        outage.deployment.logLines.filter((line) => /timeout exceeded|connection timeout/.test(line)),
      ).toEqual([]);
    });
  });

  describe(`after the database was ${mode}`, () => {
    test('the same token works', async ({ outage }) => {
      await expect.poll(() => outage.client.get('/me'), RECOVERY_POLL_OPTIONS).toMatchObject({ status: 200 });
    });

    test('the sweeps that became due run', async ({ outage: { deployment, worker } }) => {
      await expect.poll(() => deployment.listMail(worker.user.authId), RECOVERY_POLL_OPTIONS).toHaveLength(1);
    });

    test('the interrupted sweep is counted as a failure', async ({ outage }) => {
      await expect
        .poll(outage.deployment.fetchMetrics)
        .toContain('{sweep="deliver-notices",outcome="failure"}');
    });

    test('an open screen shows the booking whose signal it missed', async ({ outage }) => {
      await expect.poll(() => outage.shiftWatcher.bookedCount, RECOVERY_POLL_OPTIONS).toBe(1);
    });

    test("its sockets receive another server's signals", async ({
      outage: { world, worker, shiftWatcher },
    }) => {
      function sendSignalAndListReceived() {
        world.ctx.signals.worker(worker.id, 'earnings');
        return shiftWatcher.staleTopics;
      }
      await expect.poll(sendSignalAndListReceived, RECOVERY_POLL_OPTIONS).toContain('earnings');
    });
  });
}
