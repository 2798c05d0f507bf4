import { randomUUID } from 'node:crypto';
import { bookShift } from '@relevo/server/bookings/book-shift';
import { readBookingSnapshot } from '@relevo/server/bookings/booking-snapshot';
import { createBooking } from '@relevo/server/bookings/create-booking';
import { lockShifts, lockWorkers } from '@relevo/server/bookings/locks';
import { QUERY_CONNECTIONS } from '@relevo/server/db/connect';
import { transact } from '@relevo/server/db/transaction';
import { sql } from 'kysely';
import { expect } from 'vitest';
import {
  countBlockedWrites,
  findBookedUserIds,
  findInvariantViolations,
} from '../support/booking-assertions';
import { test } from '../support/server-test';
import type { World } from '../support/world';

/** Calls made in one event loop iteration share a batch. */
function startBooking(world: World, worker: { id: string }, shift: { id: string }) {
  return bookShift(world.ctx, { userId: worker.id, shiftId: shift.id, source: 'worker' });
}

test('each snapshot in one batch is of its own worker and shift', async ({ world }) => {
  const topWorker = await world.addWorker({ tier: 'top' });
  const newWorker = await world.addWorker({ tier: 'new' });
  const firstShift = await world.addShift();
  const secondShift = await world.addShift();
  const pairs = [
    { userId: topWorker.id, shiftId: secondShift.id },
    { userId: topWorker.id, shiftId: randomUUID() },
    { userId: newWorker.id, shiftId: firstShift.id },
  ];

  const results = await Promise.allSettled(
    pairs.map((pair) => readBookingSnapshot(world.ctx.pool, pair, world.clock.now())),
  );

  expect(results).toMatchObject([
    { value: { worker: { tier: 'top' }, shift: { id: secondShift.id } } },
    { reason: { code: 'not_found' } },
    { value: { worker: { tier: 'new' }, shift: { id: firstShift.id } } },
  ]);
});

test('repeated requests that queue behind their own last-spot write return that booking', async ({
  world,
}) => {
  const worker = await world.addWorker();
  const shift = await world.addShift({ headcount: 1 });

  const bookings = await Promise.all(
    Array.from({ length: 3 * QUERY_CONNECTIONS }, () => startBooking(world, worker, shift)),
  );

  expect(new Set(bookings.map((booking) => booking.id)).size).toBe(1);
});

test('concurrent bookings are committed by one transaction', async ({ world }) => {
  const workers = await world.addWorkers(3);
  const shift = await world.addShift({ headcount: 3 });

  await Promise.all(workers.map((worker) => startBooking(world, worker, shift)));

  const { rows } = await sql`select count(*) booking_count from bookings group by xmin::text`.execute(
    world.db,
  );
  expect(rows).toEqual([{ bookingCount: 3 }]);
});

test('a batch assigns the open spots in request order', async ({ world }) => {
  const workers = await world.addWorkers(3);
  const shift = await world.addShift({ headcount: 2 });

  const results = await Promise.allSettled(workers.map((worker) => startBooking(world, worker, shift)));

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
    { reason: { code: 'full' } },
  ]);
  expect(await findInvariantViolations(world.db)).toEqual([]);
});

test("a batch books only the first of one worker's two overlapping shifts", async ({ world }) => {
  const worker = await world.addWorker();
  const shifts = [await world.addShift({ inHours: 48 }), await world.addShift({ inHours: 49 })];

  const results = await Promise.allSettled(shifts.map((shift) => startBooking(world, worker, shift)));

  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'overlap' } }]);
});

test("a batch books both of one worker's two separate shifts", async ({ world }) => {
  const worker = await world.addWorker();
  const shifts = [await world.addShift({ inHours: 48 }), await world.addShift({ inHours: 72 })];

  await Promise.all(shifts.map((shift) => startBooking(world, worker, shift)));

  for (const shift of shifts) expect(await findBookedUserIds(world.db, shift.id)).toEqual([worker.id]);
});

test('a rejected write leaves its spot to the next write in the batch', async ({ world }) => {
  const unlistedWorker = await world.addWorker();
  const nextWorker = await world.addWorker();
  const shift = await world.addShift({ headcount: 1 });

  await Promise.allSettled([
    bookShift(world.ctx, { userId: unlistedWorker.id, shiftId: shift.id, source: 'waitlist' }),
    startBooking(world, nextWorker, shift),
  ]);

  expect(await findBookedUserIds(world.db, shift.id)).toEqual([nextWorker.id]);
});

test.for(['worker', 'shift'])('a locked %s delays only its own booking', async (lockedRow, { world }) => {
  const [lockedWorker, otherWorker] = [await world.addWorker(), await world.addWorker()];
  const [lockedShift, otherShift] = [await world.addShift(), await world.addShift()];

  const { delayedBooking } = await transact(world.ctx, async (tx) => {
    await (lockedRow === 'worker' ? lockWorkers(tx, [lockedWorker.id]) : lockShifts(tx, [lockedShift.id]));
    const delayedBooking = startBooking(world, lockedWorker, lockedShift);
    expect(await startBooking(world, otherWorker, otherShift)).toMatchObject({ status: 'booked' });
    expect(await findBookedUserIds(world.db, lockedShift.id)).toEqual([]);
    return { delayedBooking };
  });

  expect(await delayedBooking).toMatchObject({ status: 'booked' });
});

test('the writes for one locked shift wait on one connection', async ({ world }) => {
  const workers = await world.addWorkers(QUERY_CONNECTIONS + 1);
  const otherWorker = await world.addWorker();
  const lockedShift = await world.addShift({ headcount: workers.length });
  const otherShift = await world.addShift();

  const delayedBookings = await transact(world.ctx, async (tx) => {
    await lockShifts(tx, [lockedShift.id]);
    const bookings = workers.map((worker) => startBooking(world, worker, lockedShift));
    await startBooking(world, otherWorker, otherShift);
    await expect.poll(() => countBlockedWrites(world.db)).toBe(1);
    return bookings;
  });

  await Promise.all(delayedBookings);
});

test("a write for a missing worker does not receive the next write's result", async ({ world }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift();
  const request = { userId: worker.id, shiftId: shift.id, source: 'worker' as const };
  const snapshot = await readBookingSnapshot(world.ctx.pool, request, world.clock.now());

  const bookings = await Promise.all([
    createBooking(world.ctx, { ...request, userId: randomUUID() }, snapshot),
    createBooking(world.ctx, request, snapshot),
  ]);

  expect(bookings).toMatchObject([null, { userId: worker.id }]);
});
