import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/payout-test';
import { addApprovedBooking, addCorrection, addQueuedPayout } from '../support/payouts';
import type { World } from '../support/world';

const listPayouts = (world: World) => world.db.selectFrom('payouts').selectAll().orderBy('seq').execute();

/** Each worker has one unbatched line of 1.00. */
async function addWorkersWithPayLines(world: World, workerCount: number) {
  const shift = await world.addShift({ inHours: -24 });
  await sql`
    with new_users as (
      insert into users (auth_id, created_at)
      select 'bulk' || index || '@example.com', ${shift.startAt} from generate_series(1, ${workerCount}) index
      returning id
    ), new_bookings as (
      insert into bookings (shift_id, user_id, start_at, end_at, booked_at)
      select ${shift.id}, id, ${shift.startAt}, ${shift.endAt}, ${shift.startAt} from new_users
      returning id, user_id
    )
    insert into pay_lines (user_id, booking_id, kind, minutes, amount_cents, created_at)
    select user_id, id, 'shift', 1, 100, ${shift.endAt} from new_bookings`.execute(world.db);
}

test("the hourly job puts all of a worker's approved bookings in one payout", async ({ world, worker }) => {
  await addApprovedBooking(world, worker, 1);
  await addApprovedBooking(world, worker, 2);
  await world.sweep('batch-payouts');
  expect(await listPayouts(world)).toMatchObject([
    { userId: worker.id, amountCents: 27000, status: 'queued' },
  ]);
});

test('the job and operations batching at once create one payout per worker', async ({ world, ops }) => {
  await addWorkersWithPayLines(world, 1200);
  const [firstResponse, secondResponse] = await Promise.all([
    ops.post('/ops/payouts'),
    ops.post('/ops/payouts'),
    world.sweep('batch-payouts'),
    world.sweep('batch-payouts'),
  ]);
  const payouts = await listPayouts(world);
  expect(firstResponse.status).toBe(200);
  expect(secondResponse.status).toBe(200);
  expect(payouts).toHaveLength(1200);
  expect(new Set(payouts.map(({ userId }) => userId)).size).toBe(1200);
});

test('a run of more than one page continues through its runId', async ({ world, ops, worker }) => {
  await addQueuedPayout(world, ops, worker);
  await addWorkersWithPayLines(world, 101);
  const { body: run } = await ops.post('/ops/payouts');
  const { body: lastPage } = await ops.get(`/ops/payouts?runId=${run.runId}&cursor=${run.nextCursor}`);
  expect(run).toMatchObject({ payoutCount: 101, amountCents: 10100 });
  expect(run.items).toHaveLength(100);
  expect(lastPage.items).toHaveLength(1);
});

test('maxPayoutCount leaves the remaining workers for the next request', async ({ world, ops }) => {
  await addWorkersWithPayLines(world, 620);
  const { body: firstRun } = await ops.post('/ops/payouts', { maxPayoutCount: 600 });
  const { body: secondRun } = await ops.post('/ops/payouts', { maxPayoutCount: 600 });
  expect(firstRun.payoutCount).toBe(600);
  expect(secondRun.payoutCount).toBe(20);
});

test('bookingIds limits the payout to those bookings', async ({ world, ops, worker }) => {
  const selectedBooking = await addApprovedBooking(world, worker, 1);
  await addApprovedBooking(world, worker, 2);
  const { body } = await ops.post('/ops/payouts', { bookingIds: [selectedBooking.id] });
  expect(body.items).toMatchObject([{ bookingIds: [selectedBooking.id], amountCents: 13500 }]);
});

test('an empty bookingIds queues nothing', async ({ world, ops, worker }) => {
  await addApprovedBooking(world, worker);
  expect((await ops.post('/ops/payouts', { bookingIds: [] })).body.items).toEqual([]);
});

test('queueing a booking again creates no payout', async ({ world, ops, worker }) => {
  const bookingIds = [(await addApprovedBooking(world, worker)).id];
  await ops.post('/ops/payouts', { bookingIds });
  expect((await ops.post('/ops/payouts', { bookingIds })).body.items).toEqual([]);
});

test('an unapproved booking is rejected', async ({ world, ops, worker }) => {
  const booking = await world.addBooking(worker, await world.addShift({ inHours: -24 }), {
    status: 'submitted',
  });
  const response = await ops.post('/ops/payouts', { bookingIds: [booking.id] });
  expect(response).toMatchObject({ status: 409, body: { code: 'not_approved' } });
});

test('lines that sum to zero create no payout', async ({ world, worker }) => {
  await addCorrection(world, await addApprovedBooking(world, worker), -450);
  await world.sweep('batch-payouts');
  expect(await listPayouts(world)).toEqual([]);
});

test('a negative correction waits for the next payout and reduces it', async ({ world, ops, worker }) => {
  const booking = await addApprovedBooking(world, worker, 2);
  await world.sweep('batch-payouts');
  await addCorrection(world, booking, -60);
  await world.sweep('batch-payouts');
  await addQueuedPayout(world, ops, worker, 1);
  expect(await listPayouts(world)).toMatchObject([{ amountCents: 13500 }, { amountCents: 11700 }]);
});

test('the database rejects removing a line from its payout', async ({ world, ops, worker }) => {
  await addQueuedPayout(world, ops, worker);
  await expect(world.db.updateTable('payLines').set({ payoutId: null }).execute()).rejects.toThrow(
    'immutable',
  );
});
