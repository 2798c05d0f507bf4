import { lockWorkers } from '@relevo/server/bookings/locks';
import type { Db } from '@relevo/server/db/tables';
import { transact } from '@relevo/server/db/transaction';
import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Answer } from '../support/api-client';
import { seedBookedShift } from '../support/booked-shift';
import { listNoticeRows } from '../support/notices';
import type { Person } from '../support/seed';
import { test } from '../support/server-test';
import type { World } from '../support/world';

const WORKER_COUNT = 16;
const ROUND_COUNT = 6;

/** Runs `operation` once per round while workers book and cancel. Every second worker keeps the last booking. */
async function runWithBookingChurn(
  world: World,
  shiftId: string,
  operation: (round: number) => Promise<Answer>,
) {
  const workers = await world.addWorkers(WORKER_COUNT);

  async function bookAndCancel(worker: Person, shouldCancel: boolean) {
    const response = await worker.post(`/shifts/${shiftId}/book`);
    expect([200, 409]).toContain(response.status);
    if (response.status !== 200 || !shouldCancel) return;
    expect((await worker.post(`/bookings/${response.body.id}/cancel`)).status).toBe(200);
  }

  async function runWorker(worker: Person, index: number) {
    for (let round = 1; round <= ROUND_COUNT; round++) {
      await bookAndCancel(worker, round < ROUND_COUNT || index % 2 === 0);
    }
  }

  async function runOperations() {
    for (let round = 1; round <= ROUND_COUNT; round++) expect((await operation(round)).status).toBe(200);
  }

  await Promise.all([...workers.map(runWorker), runOperations()]);
}

async function readShiftState(world: World, shiftId: string) {
  const row = await world.db
    .selectFrom('shifts')
    .selectAll()
    .where('id', '=', shiftId)
    .executeTakeFirstOrThrow();
  const bookings = await world.db
    .selectFrom('bookings')
    .select(['startAt', 'endAt'])
    .where('shiftId', '=', shiftId)
    .where('status', '=', 'booked')
    .execute();
  return { row, bookings };
}

async function expectBookingsMatchShift(world: World, shiftId: string) {
  const { row, bookings } = await readShiftState(world, shiftId);
  expect(bookings).toEqual(Array(row.bookedCount).fill({ startAt: row.startAt, endAt: row.endAt }));
}

/** Resolves once another connection waits for a lock that `transaction` holds. */
async function waitUntilBlocking(transaction: Db) {
  const query = sql`select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  await expect.poll(async () => (await query.execute(transaction)).rows, { timeout: 10_000 }).toHaveLength(1);
}

test('edits during booking churn keep the bookings consistent with the shift', async ({ world }) => {
  const { ops, shift, shiftPath } = await seedBookedShift(world, { headcount: 6 });
  await runWithBookingChurn(world, shift.id, (round) =>
    ops.patch(shiftPath, { start: `09:0${round}`, headcount: 6 + round }),
  );
  await expectBookingsMatchShift(world, shift.id);
});

test('site moves during booking churn keep the bookings consistent with the shift', async ({ world }) => {
  const { ops, shift } = await seedBookedShift(world, { headcount: 10 });
  await runWithBookingChurn(world, shift.id, (round) =>
    ops.patch(`/ops/sites/${shift.siteId}`, { lng: -87 - round * 5 }),
  );
  await expectBookingsMatchShift(world, shift.id);
});

test('a cancellation during booking churn leaves no active booking', async ({ world }) => {
  const { ops, shift, shiftPath } = await seedBookedShift(world, { headcount: 10 });
  await runWithBookingChurn(world, shift.id, () => ops.post(`${shiftPath}/cancel`, { reason: 'Snow' }));
  expect(await readShiftState(world, shift.id)).toMatchObject({
    row: { status: 'cancelled', bookedCount: 0 },
    bookings: [],
  });
});

test('an edit releases the shift before it waits for a worker who booked meanwhile', async ({ world }) => {
  const { ops, worker, shift, shiftPath } = await seedBookedShift(world);
  const newWorker = await world.addWorker();

  // Blocks the edit after its first roster read, so that it misses the booking of newWorker.
  const blockingTransaction = await world.db.startTransaction().execute();
  await blockingTransaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', worker.id)
    .forNoKeyUpdate()
    .execute();
  const editRequest = ops.patch(shiftPath, { start: '10:00' });
  await waitUntilBlocking(blockingTransaction);
  await world.addBooking(newWorker, shift);

  await transact(world.ctx, async (tx) => {
    await lockWorkers(tx, [newWorker.id]);
    await blockingTransaction.commit().execute();
    await waitUntilBlocking(tx.db);
    await tx.db
      .selectFrom('shifts')
      .select('id')
      .where('id', '=', shift.id)
      .forNoKeyUpdate()
      .noWait()
      .execute();
  });
  expect((await editRequest).status).toBe(200);
  expect(await listNoticeRows(world, 'shift_changed')).toHaveLength(2);
});

test('of two concurrent edits to one revision, one is saved and one gets a conflict', async ({ world }) => {
  const { ops, shiftPath } = await seedBookedShift(world);
  const colleague = await world.addOps();
  const responses = await Promise.all([
    ops.patch(shiftPath, { start: '10:00', revision: 1 }),
    colleague.patch(shiftPath, { start: '11:00', revision: 1 }),
  ]);
  responses.sort((first, second) => first.status - second.status);
  expect(responses).toMatchObject([{ status: 200 }, { status: 409, body: { code: 'edit_conflict' } }]);
  expect(await listNoticeRows(world, 'shift_changed')).toHaveLength(1);
});

test('of two concurrent cancellations, one is saved and one gets a conflict', async ({ world }) => {
  const { ops, shiftPath } = await seedBookedShift(world);
  const colleague = await world.addOps();
  const responses = await Promise.all([
    ops.post(`${shiftPath}/cancel`, { reason: 'Snow' }),
    colleague.post(`${shiftPath}/cancel`, { reason: 'Ice' }),
  ]);
  responses.sort((first, second) => first.status - second.status);
  expect(responses).toMatchObject([{ status: 200 }, { status: 409, body: { code: 'cancelled' } }]);
  expect(await listNoticeRows(world, 'shift_cancelled')).toHaveLength(1);
});
