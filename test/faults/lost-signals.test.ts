import { expect, onTestFinished } from 'vitest';
import type { World } from '../support/world';
import { RECOVERY_POLL_OPTIONS, test } from './support/deployment-test';
import { watchShift } from './support/shift-watcher';

/** Watches a shift through `world`, then stores a booking of it without a signal. */
async function createOutdatedWatcher(world: World) {
  const worker = await world.addWorker();
  const shift = await world.addShift();
  const watcher = await watchShift(world.url, worker, shift.id);
  onTestFinished(watcher.close);
  await world.addBooking(worker, shift);
  return watcher;
}

test("a screen catches up after its server's LISTEN connection is terminated", async ({ world }) => {
  const watcher = await createOutdatedWatcher(world);

  await world.ctx.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query like 'LISTEN "socket.io%'`,
  );

  await expect.poll(() => watcher.bookedCount, RECOVERY_POLL_OPTIONS).toBe(1);
});

test("a screen catches up after another server's connections are cut", async ({ world, deployment }) => {
  const watcher = await createOutdatedWatcher(world);

  deployment.databaseProxy.startOutage('refusing');
  deployment.databaseProxy.endOutage();

  await expect.poll(() => watcher.bookedCount, RECOVERY_POLL_OPTIONS).toBe(1);
});

test('a screen catches up after another server is killed', async ({ world, deployment }) => {
  const watcher = await createOutdatedWatcher(world);

  await deployment.stop('SIGKILL');

  await expect.poll(() => watcher.bookedCount, RECOVERY_POLL_OPTIONS).toBe(1);
});
