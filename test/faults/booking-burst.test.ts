import { expect, onTestFinished } from 'vitest';
import { createApiClient } from '../support/api-client';
import { findInvariantViolations } from '../support/booking-assertions';
import { startServerProcess } from '../support/server-process';
import type { World } from '../support/world';
import { RECOVERY_POLL_OPTIONS, test } from './support/deployment-test';

const WORKER_COUNT = 60;
const SHIFT_COUNT = 5;
const HEADCOUNT = 40;
const BOOKING_COUNT_AT_FAULT = 60;

/** Returns a function that makes all workers book all shifts, concurrently. */
async function prepareBurst(world: World) {
  const workers = await Promise.all(Array.from({ length: WORKER_COUNT }, () => world.addWorker()));
  const shiftIds: string[] = [];
  for (let day = 1; day <= SHIFT_COUNT; day++)
    shiftIds.push((await world.addShift({ inHours: 48 + 24 * day, headcount: HEADCOUNT })).id);

  return async function runBurst(serverUrls: string[], injectFault?: () => void) {
    const bookingIds: string[] = [];
    const errorCodes = new Set<string>();

    async function bookAllShifts({ token }: { token: string }, workerIndex: number) {
      const client = createApiClient(serverUrls[workerIndex % serverUrls.length], token);
      for (const shiftId of shiftIds) {
        const response = await client.post(`/shifts/${shiftId}/book`).catch(() => undefined);
        if (!response) return void errorCodes.add('no_response');
        if (response.status !== 200) {
          errorCodes.add(response.body.code);
          continue;
        }
        bookingIds.push(response.body.id);
        if (bookingIds.length === BOOKING_COUNT_AT_FAULT) injectFault?.();
      }
    }

    await Promise.all(workers.map(bookAllShifts));
    errorCodes.delete('full');
    return { bookingIds: bookingIds.sort(), errorCodes: [...errorCodes] };
  };
}

/** The retry must return every earlier booking, acknowledged or not, and fill the remaining spots. */
async function expectConsistentBookings(world: World, acknowledgedIds: string[], retriedIds: string[]) {
  const rows = await world.db.selectFrom('bookings').select('id').execute();
  const storedIds = rows.map(({ id }) => id).sort();
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(storedIds).toEqual(retriedIds);
  expect(storedIds).toHaveLength(SHIFT_COUNT * HEADCOUNT);
  expect(await findInvariantViolations(world.db)).toEqual([]);
}

test('SIGKILL of one of two servers during a booking burst loses no booking', async ({
  world,
  deployment,
}) => {
  const killedServer = await startServerProcess(world.databaseUrl);
  onTestFinished(async () => void (await killedServer.stop('SIGKILL')));
  const runBurst = await prepareBurst(world);

  const burst = await runBurst([killedServer.url, deployment.url], () => void killedServer.stop('SIGKILL'));
  const retry = await runBurst([deployment.url]);

  expect(burst.errorCodes).toEqual(['no_response']);
  await expectConsistentBookings(world, burst.bookingIds, retry.bookingIds);
});

test('cutting the database connections during a booking burst loses no booking', async ({
  world,
  deployment,
}) => {
  const { url, databaseProxy } = deployment;
  const runBurst = await prepareBurst(world);

  const burst = await runBurst([url], () => databaseProxy.startOutage('refusing'));
  databaseProxy.endOutage();
  await expect
    .poll(() => createApiClient(url).get('/health'), RECOVERY_POLL_OPTIONS)
    .toMatchObject({ status: 200 });
  const retry = await runBurst([url]);

  expect(burst.errorCodes).toEqual(['unavailable']);
  await expectConsistentBookings(world, burst.bookingIds, retry.bookingIds);
});
