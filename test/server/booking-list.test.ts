import { expect } from 'vitest';
import { chicago, type Person } from '../support/seed';
import { test } from '../support/server-test';

/** Follows the cursor through pages of two rows. */
async function fetchBookingIds(worker: Person, tab: string) {
  const ids: string[] = [];
  let cursor = '';
  do {
    const { body } = await worker.get(`/bookings?tab=${tab}&limit=2&cursor=${cursor}`);
    ids.push(...body.items.map((booking: { id: string }) => booking.id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

test("Upcoming lists the caller's active bookings, earliest first", async ({ world }) => {
  const worker = await world.addWorker();
  const latest = await world.addBooking(worker, await world.addShift({ inHours: 72 }));
  const middle = await world.addBooking(worker, await world.addShift({ inHours: 24 }));
  const earliest = await world.addBooking(worker, await world.addShift({ inHours: -9 }), {
    status: 'checked_in',
  });
  await world.addBooking(worker, await world.addShift({ inHours: 48 }), { status: 'cancelled' });
  await world.addBooking(await world.addWorker(), await world.addShift());

  expect(await fetchBookingIds(worker, 'upcoming')).toEqual([earliest.id, middle.id, latest.id]);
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

  expect(await fetchBookingIds(worker, 'past')).toEqual([cancelled.id, unattended.id, approved.id]);
});

test('a 23:00–02:00 shift is under Upcoming at 00:30', async ({ world }) => {
  const worker = await world.addWorker();
  const booking = await world.addBooking(
    worker,
    await world.addShift({ startAt: chicago('2027-01-08 23:00'), hours: 3 }),
  );
  world.clock.freezeAt(chicago('2027-01-09 00:30'));

  expect(await fetchBookingIds(worker, 'upcoming')).toEqual([booking.id]);
});
