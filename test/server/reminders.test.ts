import { expect } from 'vitest';
import { fetchNoticeKinds, fetchNotices } from '../support/notices';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';
import type { World } from '../support/world';

/** Books Monday 11 January, 09:00–17:00. */
async function createMondayBooking(world: World) {
  const worker = await world.addWorker();
  const shift = await world.addShift({ startAt: chicago('2027-01-11 09:00') });
  return { worker, shift, booking: await world.addBooking(worker, shift, { bookedAt: world.clock.now() }) };
}

async function runRemindersAt(world: World, localTime: string) {
  world.clock.freezeAt(chicago(localTime));
  await world.sweep('remind');
}

test('the first reminder is due 26 hours before the start', async ({ world }) => {
  const { worker } = await createMondayBooking(world);
  await runRemindersAt(world, '2027-01-10 06:59');
  expect(await fetchNoticeKinds(worker)).toEqual([]);
  await runRemindersAt(world, '2027-01-10 07:00');
  expect(await fetchNoticeKinds(worker)).toEqual(['reminder_day']);
});

test('the second reminder is due 2 hours before the start', async ({ world }) => {
  const { worker } = await createMondayBooking(world);
  await runRemindersAt(world, '2027-01-11 06:59');
  expect(await fetchNoticeKinds(worker)).toEqual(['reminder_day']);
  await runRemindersAt(world, '2027-01-11 07:00');
  expect(await fetchNoticeKinds(worker)).toEqual(['reminder_soon', 'reminder_day']);
});

test('concurrent and repeated sweeps create one reminder', async ({ world }) => {
  const { worker } = await createMondayBooking(world);
  await Promise.all([1, 2, 3].map(() => runRemindersAt(world, '2027-01-10 07:00')));
  await runRemindersAt(world, '2027-01-10 07:01');
  expect(await fetchNoticeKinds(worker)).toEqual(['reminder_day']);
});

test('after downtime only the latest due reminder is created', async ({ world }) => {
  const { worker } = await createMondayBooking(world);
  await runRemindersAt(world, '2027-01-11 08:00');
  expect(await fetchNoticeKinds(worker)).toEqual(['reminder_soon']);
});

test('a booking made within 26 hours gets no first reminder', async ({ world }) => {
  world.clock.freezeAt(chicago('2027-01-10 12:00'));
  const { worker } = await createMondayBooking(world);
  await runRemindersAt(world, '2027-01-10 12:01');
  expect(await fetchNoticeKinds(worker)).toEqual([]);
});

test('a cancelled booking gets no reminder', async ({ world }) => {
  const { worker, booking } = await createMondayBooking(world);
  await worker.post(`/bookings/${booking.id}/cancel`);
  await runRemindersAt(world, '2027-01-10 07:00');
  expect(await fetchNoticeKinds(worker)).toEqual([]);
});

test('a reminder is mailed only if its booking is still active at delivery', async ({ world }) => {
  const active = await createMondayBooking(world);
  const cancelled = await createMondayBooking(world);
  await runRemindersAt(world, '2027-01-10 07:00');
  await cancelled.worker.post(`/bookings/${cancelled.booking.id}/cancel`);
  await world.sweep('deliver-notices');
  expect(world.outbox.mail.sent).toMatchObject([{ to: active.worker.user.authId }]);
});

test('a moved shift gets a reminder for its new start', async ({ world }) => {
  const { worker, shift } = await createMondayBooking(world);
  await runRemindersAt(world, '2027-01-10 07:00');
  const ops = await world.addOps();
  await ops.patch(`/ops/shifts/${shift.id}`, { date: '2027-01-14' });
  await runRemindersAt(world, '2027-01-11 07:00');
  await runRemindersAt(world, '2027-01-13 07:00');
  expect(await fetchNotices(worker)).toMatchObject([
    { kind: 'reminder_day', body: expect.stringContaining('Thu, Jan 14') },
    { kind: 'shift_changed' },
    { kind: 'reminder_day', body: expect.stringContaining('Mon, Jan 11') },
  ]);
});
