import { lockShifts, lockWorkers } from '@relevo/server/bookings/locks';
import { transact } from '@relevo/server/db/transaction';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { countBlockedWrites, findBookedUserIds } from '../support/booking-assertions';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';
import type { World } from '../support/world';

/** Commits `statement` between the unlocked read and the write of the booking that `startBooking` makes. */
async function interleaveStatement<Result>(
  world: World,
  userId: string,
  statement: string,
  startBooking: () => Promise<Result>,
) {
  const { pendingResult } = await transact(world.ctx, async (tx) => {
    await lockWorkers(tx, [userId]);
    const pendingResult = startBooking();
    await expect.poll(() => countBlockedWrites(world.db)).toBe(1);
    await sql.raw(statement).execute(tx.db);
    return { pendingResult };
  });
  return pendingResult;
}

test.for([
  { statement: 'update users set deletion_requested_at = created_at', expectedCode: 'deletion_pending' },
  { statement: `update users set tier = 'new'`, expectedCode: 'tier_too_low' },
  {
    statement: `update verifications set status = 'rejected', reason = 'Expired'`,
    expectedCode: 'not_verified',
  },
  { statement: `update shifts set status = 'cancelled'`, expectedCode: 'cancelled' },
  { statement: `update shifts set min_tier = 'top'`, expectedCode: 'tier_too_low' },
])(
  'a concurrent $statement rejects the booking with $expectedCode',
  async ({ statement, expectedCode }, { world }) => {
    const worker = await world.addWorker({ tier: 'trusted' });
    const shift = await world.addShift({ minTier: 'trusted' });

    const response = await interleaveStatement(world, worker.id, statement, () =>
      worker.post(`/shifts/${shift.id}/book`),
    );

    expect(response.body.code).toBe(expectedCode);
    expect(await findBookedUserIds(world.db, shift.id)).toEqual([]);
  },
);

test("a booking stores the shift's times as concurrently edited", async ({ world }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift({ startAt: chicago('2027-01-11 09:00') });
  const statement = `update shifts set start_at = start_at + interval '1 hour'`;

  await interleaveStatement(world, worker.id, statement, () => worker.post(`/shifts/${shift.id}/book`));

  const bookings = await world.db.selectFrom('bookings').select('startAt').execute();
  expect(bookings).toEqual([{ startAt: chicago('2027-01-11 10:00') }]);
});

test('the sweep does not book a worker who concurrently leaves the waitlist', async ({ world }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift();
  await world.db
    .insertInto('waitlistEntries')
    .values({ userId: worker.id, shiftId: shift.id, joinedAt: world.clock.now() })
    .execute();

  await interleaveStatement(world, worker.id, 'delete from waitlist_entries', () =>
    world.sweep('offer-spots'),
  );

  expect(await findBookedUserIds(world.db, shift.id)).toEqual([]);
});

test('a full shift is rejected without waiting for its lock', async ({ world }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift({ headcount: 1 });
  await world.addBooking(await world.addWorker(), shift);

  const response = await transact(world.ctx, async (tx) => {
    await lockShifts(tx, [shift.id]);
    return worker.post(`/shifts/${shift.id}/book`);
  });

  expect(response.body.code).toBe('full');
});
