import { expect } from 'vitest';
import { seedBookedShift } from '../support/booked-shift';
import { listNoticeRows } from '../support/notices';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';

const CANCELLATION = { reason: 'The delivery was postponed.' };

test('cancelling a shift cancels its bookings without a penalty', async ({ world }) => {
  const { ops, shiftPath } = await seedBookedShift(world, { startAt: chicago('2027-01-07 12:00') });
  await ops.post(`${shiftPath}/cancel`, CANCELLATION);
  expect((await ops.get(shiftPath)).body).toMatchObject({
    status: 'cancelled',
    bookedCount: 0,
    cancelReason: CANCELLATION.reason,
    roster: [{ status: 'cancelled', cancelCause: 'shift_cancelled', worker: { reliability: 80 } }],
  });
});

test('a repeated cancellation sends the reason once', async ({ world }) => {
  const { ops, worker, shiftPath } = await seedBookedShift(world);
  await ops.post(`${shiftPath}/cancel`, CANCELLATION);
  expect((await ops.post(`${shiftPath}/cancel`, CANCELLATION)).status).toBe(200);
  expect(await listNoticeRows(world, 'shift_cancelled')).toMatchObject([
    { userId: worker.id, values: CANCELLATION },
  ]);
});

test('an edit cannot reopen a cancelled shift', async ({ world }) => {
  const { ops, shiftPath } = await seedBookedShift(world);
  await ops.post(`${shiftPath}/cancel`, CANCELLATION);
  expect((await ops.patch(shiftPath, { headcount: 9 })).body.code).toBe('cancelled');
});

test('a worker who checked in before the cancellation is still paid', async ({ world }) => {
  const { ops, shift, shiftPath } = await seedBookedShift(world, { startAt: chicago('2027-01-07 07:00') });
  const worker = await world.addWorker();
  const booking = await world.addBooking(worker, shift, { status: 'checked_in' });
  expect((await ops.post(`${shiftPath}/cancel`, CANCELLATION)).body.bookedCount).toBe(1);
  await worker.post(`/bookings/${booking.id}/checkout`);
  const { body } = await ops.post(`/ops/timesheets/${booking.id}/approve`, { minutes: 120, rating: 5 });
  expect(body.payCents).toBe(3600);
});

test('a completed shift cannot be cancelled', async ({ world }) => {
  const ops = await world.addOps();
  const shift = await world.addShift({ inHours: -24, status: 'completed' });
  expect((await ops.post(`/ops/shifts/${shift.id}/cancel`, CANCELLATION)).body.code).toBe('completed');
});
