import { expect } from 'vitest';
import { findInvariantViolations } from '../support/booking-assertions';
import type { Person } from '../support/seed';
import { test } from '../support/server-test';

test('control: an unguarded check followed by an insert overbooks the shift', async ({ world }) => {
  const workers = await addWorkers(world, 20);
  const { id: shiftId } = await world.addShift({ headcount: 1 });

  async function bookWithoutGuard({ id: userId }: Person) {
    const { bookedCount, headcount, startAt, endAt } = await world.db
      .selectFrom('shifts')
      .selectAll()
      .executeTakeFirstOrThrow();
    if (bookedCount >= headcount) return;
    await world.db
      .insertInto('bookings')
      .values({ shiftId, userId, startAt, endAt, bookedAt: world.clock.now() })
      .execute();
    await world.db
      .updateTable('shifts')
      .set({ bookedCount: bookedCount + 1, status: 'full' })
      .execute();
  }
  await Promise.all(workers.map(bookWithoutGuard));

  expect(await findInvariantViolations(world.db)).toContainEqual({ violation: 'overbooked', id: shiftId });
});
