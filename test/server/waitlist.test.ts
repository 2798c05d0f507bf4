import { cancelFutureBookings } from '@relevo/server/bookings/cancel-future-bookings';
import { transact } from '@relevo/server/db/transaction';
import { expect } from 'vitest';
import { findBookedUserIds } from '../support/booking-assertions';
import { fetchNoticeKinds } from '../support/notices';
import type { Person } from '../support/seed';
import { test } from '../support/server-test';
import type { World } from '../support/world';

/** Seeds a full one-spot shift with two workers on its waitlist. */
async function seedWaitlist(world: World, inHours = 96) {
  const shift = await world.addShift({ headcount: 1, inHours });
  const holder = await world.addWorker();
  const booking = await world.addBooking(holder, shift);
  const firstWorker = await world.addWorker();
  const secondWorker = await world.addWorker();
  const waitlistPath = `/shifts/${shift.id}/waitlist`;
  await firstWorker.post(waitlistPath);
  await secondWorker.post(waitlistPath);
  const reopenShift = () => holder.post(`/bookings/${booking.id}/cancel`);
  return { shift, holder, firstWorker, secondWorker, waitlistPath, reopenShift };
}

async function fetchPositions(worker: Person) {
  const { body } = await worker.get('/waitlist');
  return body.items.map((entry: { position: number }) => entry.position);
}

test('a new worker joins at the end of the waitlist', async ({ world }) => {
  const { waitlistPath } = await seedWaitlist(world);
  const worker = await world.addWorker();

  expect((await worker.post(waitlistPath)).body).toEqual({ position: 3 });
});

test('joining again keeps the position', async ({ world }) => {
  const { firstWorker, waitlistPath } = await seedWaitlist(world);

  expect((await firstWorker.post(waitlistPath)).body).toEqual({ position: 1 });
});

test('leaving advances the later entries', async ({ world }) => {
  const { firstWorker, secondWorker, waitlistPath } = await seedWaitlist(world);

  await firstWorker.delete(waitlistPath);

  expect(await fetchPositions(firstWorker)).toEqual([]);
  expect(await fetchPositions(secondWorker)).toEqual([1]);
});

test('the holder of a shift cannot join its waitlist', async ({ world }) => {
  const { holder, waitlistPath } = await seedWaitlist(world);

  expect((await holder.post(waitlistPath)).body.code).toBe('already_booked');
});

test('an unverified worker cannot join', async ({ world }) => {
  const { waitlistPath } = await seedWaitlist(world);
  const worker = await world.addWorker({ roles: [] });

  expect((await worker.post(waitlistPath)).body.code).toBe('not_verified');
});

test('an open shift has no waitlist to join', async ({ world }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift();

  expect((await worker.post(`/shifts/${shift.id}/waitlist`)).body.code).toBe('not_full');
});

test('over 36 h ahead, concurrent sweeps book the first worker once', async ({ world }) => {
  const { shift, firstWorker, secondWorker, reopenShift } = await seedWaitlist(world, 37);
  await reopenShift();

  await Promise.all([world.sweep('offer-spots'), world.sweep('offer-spots')]);

  expect(await findBookedUserIds(world.db, shift.id)).toEqual([firstWorker.id]);
  expect(await fetchNoticeKinds(firstWorker)).toEqual(['waitlist_booked']);
  expect(await fetchPositions(secondWorker)).toEqual([1]);
});

test('the sweep skips a worker who is no longer eligible', async ({ world }) => {
  const { shift, firstWorker, secondWorker, reopenShift } = await seedWaitlist(world);
  await world.addBooking(firstWorker, await world.addShift({ inHours: 97 }));
  await reopenShift();

  await world.sweep('offer-spots');

  expect(await findBookedUserIds(world.db, shift.id)).toEqual([secondWorker.id]);
});

test('within 36 h, repeated sweeps alert each worker once and book nobody', async ({ world }) => {
  const { shift, firstWorker, secondWorker, reopenShift } = await seedWaitlist(world, 36);
  await reopenShift();

  await Promise.all([world.sweep('offer-spots'), world.sweep('offer-spots')]);

  expect(await fetchNoticeKinds(firstWorker)).toEqual(['waitlist_spot_open']);
  expect(await fetchNoticeKinds(secondWorker)).toEqual(['waitlist_spot_open']);
  expect(await findBookedUserIds(world.db, shift.id)).toEqual([]);
});

test('a second reopening alerts the waitlist again', async ({ world }) => {
  const { shift, firstWorker, secondWorker, reopenShift } = await seedWaitlist(world, 30);
  await reopenShift();
  await world.sweep('offer-spots');
  const { body: booking } = await secondWorker.post(`/shifts/${shift.id}/book`);
  await secondWorker.post(`/bookings/${booking.id}/cancel`);

  await world.sweep('offer-spots');

  expect(await fetchNoticeKinds(firstWorker)).toEqual(['waitlist_spot_open', 'waitlist_spot_open']);
});

test('after the start, the sweep clears the waitlist and offers nothing', async ({ world }) => {
  const { shift, firstWorker, reopenShift } = await seedWaitlist(world);
  await reopenShift();
  world.clock.freezeAt(shift.startAt);

  await world.sweep('offer-spots');

  expect(await fetchNoticeKinds(firstWorker)).toEqual([]);
  expect(await world.db.selectFrom('waitlistEntries').selectAll().execute()).toEqual([]);
});

test("cancelFutureBookings deletes the worker's waitlist entries", async ({ world }) => {
  const { firstWorker, secondWorker } = await seedWaitlist(world);

  await transact(world.ctx, (tx) => cancelFutureBookings(tx, { userId: firstWorker.id, cause: 'deletion' }));

  expect(await fetchPositions(secondWorker)).toEqual([1]);
});
