import { expect } from 'vitest';
import { test } from '../support/payout-test';
import { addApprovedBooking, addCorrection, addQueuedPayout, postOutcome } from '../support/payouts';
import { chicago } from '../support/seed';

test('a submitted timesheet is pending', async ({ world, worker }) => {
  await world.addBooking(worker, await world.addShift({ inHours: -24 }), { status: 'submitted' });
  const { body } = await worker.get('/earnings');
  expect(body).toMatchObject({ pendingCents: 13500, approvedCents: 0, paidCents: 0 });
});

test.for([
  { status: 'sent', approvedCents: 13500, paidCents: 0 },
  { status: 'failed', approvedCents: 13500, paidCents: 0 },
  { status: 'paid', approvedCents: 0, paidCents: 13500 },
])('a $status payout counts in one total only', async ({ status, ...totals }, { world, ops, worker }) => {
  await postOutcome(ops, await addQueuedPayout(world, ops, worker), status);
  expect((await worker.get('/earnings')).body).toMatchObject(totals);
});

test("the current week follows the site's calendar, not UTC", async ({ world, worker }) => {
  world.clock.freezeAt(chicago('2027-01-10 23:00'));
  await addApprovedBooking(world, worker, 0, { startAt: chicago('2027-01-10 19:00'), hours: 3 });
  const { body } = await worker.get('/earnings');
  expect(body.weeks.at(-1)).toEqual({ startDate: '2027-01-04', amountCents: 4500 });
});

test('payouts are paged, newest first', async ({ world, ops, worker }) => {
  const olderId = await addQueuedPayout(world, ops, worker, 2);
  const newerId = await addQueuedPayout(world, ops, worker, 1);
  const firstPage = (await worker.get('/earnings?limit=1')).body.payouts;
  const secondPage = (await worker.get(`/earnings?limit=1&cursor=${firstPage.nextCursor}`)).body.payouts;
  expect(firstPage.items).toMatchObject([{ id: newerId }]);
  expect(secondPage).toMatchObject({ items: [{ id: olderId }], nextCursor: null });
});

test('a payout lists a correction as a line of its own', async ({ world, ops, worker }) => {
  const booking = await addApprovedBooking(world, worker);
  await addCorrection(world, booking, 30);
  const { body: run } = await ops.post('/ops/payouts');
  expect((await worker.get(`/payouts/${run.items[0].id}`)).body).toMatchObject({
    amountCents: 14400,
    bookingIds: [booking.id],
    shifts: [{ id: booking.shiftId }],
    lines: [
      { kind: 'shift', amountCents: 13500 },
      { kind: 'correction', amountCents: 900 },
    ],
  });
});

test("another worker's payout is not found", async ({ world, ops, worker }) => {
  const payoutId = await addQueuedPayout(world, ops, await world.addWorker());
  expect((await worker.get(`/payouts/${payoutId}`)).status).toBe(404);
});
