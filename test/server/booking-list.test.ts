import { expect } from 'vitest';
import { fetchAllIds } from '../support/api-client';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';

test("Upcoming lists the caller's active bookings, earliest first", async ({ world }) => {
  const worker = await world.addWorker();
  const latest = await world.addBooking(worker, await world.addShift({ inHours: 72 }));
  const middle = await world.addBooking(worker, await world.addShift({ inHours: 24 }));
  const earliest = await world.addBooking(worker, await world.addShift({ inHours: -9 }), {
    status: 'checked_in',
  });
  await world.addBooking(worker, await world.addShift({ inHours: 48 }), { status: 'cancelled' });
  await world.addBooking(await world.addWorker(), await world.addShift());

  expect(await fetchAllIds(worker, '/bookings?tab=upcoming&limit=2')).toEqual([
    earliest.id,
    middle.id,
    latest.id,
  ]);
});

test('Past lists ended and cancelled bookings, latest first', async ({ world }) => {
  const worker = await world.addWorker();
  const approved = await world.addBooking(worker, await world.addShift({ inHours: -72 }), {
    status: 'approved',
  });
  const unattended = await world.addBooking(worker, await world.addShift({ inHours: -24 }));
  const cancelled = await world.addBooking(worker, await world.addShift({ inHours: 48 }), {
    status: 'cancelled',
  });
  await world.addBooking(worker, await world.addShift());

  expect(await fetchAllIds(worker, '/bookings?tab=past&limit=2')).toEqual([
    cancelled.id,
    unattended.id,
    approved.id,
  ]);
});

test('a 23:00–02:00 shift is under Upcoming at 00:30', async ({ world }) => {
  const worker = await world.addWorker();
  const booking = await world.addBooking(
    worker,
    await world.addShift({ startAt: chicago('2027-01-08 23:00'), hours: 3 }),
  );
  world.clock.freezeAt(chicago('2027-01-09 00:30'));

  expect(await fetchAllIds(worker, '/bookings?tab=upcoming&limit=2')).toEqual([booking.id]);
});
