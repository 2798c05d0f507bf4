import { expect } from 'vitest';
import { getPointFromHome, postShift } from '../support/feed-data';
import type { Person } from '../support/seed';
import { startServerProcess } from '../support/server-process';
import { createServerTest } from '../support/server-test';
import { connectSocket } from '../support/sockets';

const test = createServerTest({});
const realTimeTest = createServerTest({ realTime: true });

/** Connects a socket and returns the array to which its `shifts` messages are appended. */
async function recordMessages(url: string, person: Person) {
  const { pulseMessages } = await connectSocket(url, person);
  return pulseMessages;
}

test('a pulse does not reach a worker in another area', async ({ world }) => {
  const remotePoint = getPointFromHome(400);
  const messages = await recordMessages(world.url, await world.addWorker(remotePoint));
  const ops = await world.addOps();

  await postShift(ops, (await world.addSite()).id);
  // Messages are ordered, so the first pulse would have arrived before this one.
  const remoteShift = await postShift(ops, (await world.addSite(remotePoint)).id);

  await expect.poll(() => messages.flat()).toMatchObject([{ id: remoteShift.id, change: 'posted' }]);
});

test('a burst becomes one message with the latest state of each shift', async ({ world }) => {
  await world.addShift();
  await world.addShift();
  const rows = await world.db.selectFrom('shifts').selectAll().execute();
  const messages = await recordMessages(world.url, await world.addWorker());

  for (const bookedCount of [1, 3, 2]) {
    for (const row of rows)
      world.ctx.signals.shift('spots', { ...row, bookedCount, version: bookedCount + 1 });
  }

  await expect.poll(() => messages).toMatchObject([rows.map(({ id }) => ({ id, bookedCount: 3 }))]);
});

test('a cancellation on a full shift is signalled as reopened', async ({ world }) => {
  const worker = await world.addWorker();
  const booking = await world.addBooking(worker, await world.addShift({ headcount: 1 }));
  const messages = await recordMessages(world.url, await world.addWorker());

  await worker.post(`/bookings/${booking.id}/cancel`);

  await expect
    .poll(() => messages.flat())
    .toMatchObject([{ id: booking.shiftId, change: 'reopened', status: 'open' }]);
});

test('a shift that moves away is signalled in its previous area', async ({ world }) => {
  const shift = await world.addShift();
  const remoteSite = await world.addSite(getPointFromHome(400));
  const messages = await recordMessages(world.url, await world.addWorker());
  const ops = await world.addOps();

  await ops.patch(`/ops/shifts/${shift.id}`, { siteId: remoteSite.id });

  await expect
    .poll(() => messages.flat())
    .toMatchObject([{ id: shift.id, change: 'edited', lat: remoteSite.lat }]);
});

realTimeTest('a pulse reaches a worker connected to another server process', async ({ world }) => {
  const shift = await world.addShift({ headcount: 1 });
  const worker = await world.addWorker();
  const otherServer = await startServerProcess(world.databaseUrl);
  try {
    const messages = await recordMessages(otherServer.url, await world.addWorker());
    await worker.post(`/shifts/${shift.id}/book`);
    await expect.poll(() => messages.flat()).toMatchObject([{ id: shift.id, status: 'full' }]);
  } finally {
    await otherServer.stop();
  }
});
