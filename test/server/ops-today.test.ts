import { getAttendanceState } from '@relevo/domain/attendance';
import { ATTENDANCE_FILTERS } from '@relevo/domain/ops-today';
import { expect, vi } from 'vitest';
import { seedBookedShift } from '../support/booked-shift';
import { TEST_START } from '../support/clock';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';
import type { World } from '../support/world';

/** At 09:00: one worker is expected, two are late, one is missing and one is checked in. */
async function seedAttendance(world: World) {
  world.clock.freezeAt(TEST_START);
  for (const time of ['09:01', '09:00', '08:31', '08:30']) {
    await seedBookedShift(world, { startAt: chicago(`2027-01-07 ${time}`) });
  }
  await world.addBooking(await world.addWorker(), await world.addShift({ inHours: -2 }), {
    status: 'checked_in',
  });
  return world.addOps();
}

test('Today counts the workers who are in, late and missing', async ({ world }) => {
  const ops = await seedAttendance(world);
  expect((await ops.get('/ops/today')).body.attendanceCounts).toEqual({ checked_in: 1, late: 2, missing: 1 });
});

test.for(ATTENDANCE_FILTERS)('the %s list agrees with getAttendanceState', async (state, { world }) => {
  const ops = await seedAttendance(world);
  const { items } = (await ops.get(`/ops/attendance?state=${state}`)).body;
  expect(items).not.toEqual([]);
  for (const entry of items) expect(getAttendanceState(entry, TEST_START)).toBe(state);
});

test('unfilled spots include only open shifts that start within 48 hours', async ({ world }) => {
  const { ops } = await seedBookedShift(world, { startAt: chicago('2027-01-09 08:00'), headcount: 4 });
  await world.addShift({ inHours: 49 });
  await world.addShift({ inHours: -1 });
  await world.addShift({ inHours: 3, status: 'cancelled' });
  expect((await ops.get('/ops/today')).body.unfilledSpotCount).toBe(3);
});

test.for([
  { event: 'a shift starts', start: '2027-01-07 09:00', expectedCount: 1 },
  { event: 'a late worker becomes missing', start: '2027-01-07 08:30', expectedCount: 1 },
  { event: 'a shift ends', start: '2027-01-07 01:00', expectedCount: 1 },
  { event: 'a shift enters the unfilled window', start: '2027-01-09 09:00', expectedCount: 1 },
  { event: 'nothing changes', start: '2027-01-07 08:45', expectedCount: 0 },
])('the sweep sends $expectedCount signals when $event', async ({ start, expectedCount }, { world }) => {
  world.clock.freezeAt(TEST_START);
  await seedBookedShift(world, { startAt: chicago(start) });
  const signalSpy = vi.spyOn(world.ctx.signals, 'ops');
  await world.sweep('signal-transitions');
  expect(signalSpy).toHaveBeenCalledTimes(expectedCount);
});

test('the verification count includes only pending requests', async ({ world }) => {
  const { ops } = await seedBookedShift(world);
  await world.db
    .updateTable('verifications')
    .set({ status: 'pending' })
    .where('roleId', '=', 'server')
    .execute();
  expect((await ops.get('/ops/waiting-count?queue=verifications')).body).toEqual({ waitingCount: 1 });
});
