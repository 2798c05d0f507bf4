import { expect } from 'vitest';
import { findInvariantViolations } from '../support/booking-assertions';
import { test } from '../support/server-test';

test('control: an unguarded check followed by an insert overbooks the shift', async ({ world }) => {
  const workers = await world.addWorkers(2);
  const { id: shiftId } = await world.addShift({ headcount: 1 });
  // As in a race, both workers check the shift before either one writes.
  const { bookedCount, startAt, endAt } = await world.db
    .selectFrom('shifts')
    .selectAll()
    .executeTakeFirstOrThrow();

  for (const { id: userId } of workers) {
    await world.db
      .insertInto('bookings')
      .values({ shiftId, userId, startAt, endAt, bookedAt: world.clock.now() })
      .execute();
    await world.db
      .updateTable('shifts')
      .set({ bookedCount: bookedCount + 1, status: 'full' })
      .execute();
  }

  expect(await findInvariantViolations(world.db)).toContainEqual({ violation: 'overbooked', id: shiftId });
});
