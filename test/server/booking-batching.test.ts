import { randomUUID } from 'node:crypto';
import { bookShift } from '@relevo/server/bookings/book-shift';
import { readBookingSnapshot } from '@relevo/server/bookings/booking-snapshot';
import { QUERY_CONNECTIONS } from '@relevo/server/db/connect';
import { expect } from 'vitest';
import { test } from '../support/server-test';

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
  const request = { userId: worker.id, shiftId: shift.id, source: 'worker' as const };

  const bookings = await Promise.all(
    Array.from({ length: 3 * QUERY_CONNECTIONS }, () => bookShift(world.ctx, request)),
  );

  expect(new Set(bookings.map((booking) => booking.id)).size).toBe(1);
});
