import { expect } from 'vitest';
import { fetchAllItems } from '../support/api-client';
import { chicago, type Person } from '../support/seed';
import { test } from '../support/server-test';
import type { World } from '../support/world';

/** Each shift is labelled through its `instructions`. */
async function seedShifts(world: World) {
  await world.addShift({ instructions: 'older', inHours: -72, status: 'completed' });
  await world.addShift({ instructions: 'yesterday', inHours: -24, status: 'completed' });
  await world.addShift({ instructions: 'running', inHours: -1 });
  await world.addShift({ instructions: 'tonight', startAt: chicago('2027-01-07 23:00') });
  await world.addShift({ instructions: 'cancelled', inHours: 30, status: 'cancelled' });
  await world.addShift({ instructions: 'full', inHours: 31, status: 'full', bookedCount: 5 });
  await world.addShift({ instructions: 'next week', inHours: 120 });
}

/** Reads one row per page, so that every filter also exercises its cursor. */
async function listLabels(ops: Person, filter: string) {
  const shifts = await fetchAllItems(ops, `/ops/shifts?${filter}&limit=1`);
  return shifts.map((shift) => shift.instructions);
}

test.for([
  { filter: '', expectedLabels: ['running', 'tonight', 'full', 'next week'] },
  { filter: 'date=2027-01-07', expectedLabels: ['running', 'tonight'] },
  { filter: 'status=in_progress', expectedLabels: ['running'] },
  { filter: 'status=unfilled', expectedLabels: ['tonight'] },
  { filter: 'status=full', expectedLabels: ['full'] },
  { filter: 'status=completed', expectedLabels: ['yesterday', 'older'] },
])('the filter $filter lists $expectedLabels', async ({ filter, expectedLabels }, { world }) => {
  await seedShifts(world);
  expect(await listLabels(await world.addOps(), filter)).toEqual(expectedLabels);
});

test("the site filter lists only that site's shifts", async ({ world }) => {
  await seedShifts(world);
  const site = await world.addSite({ name: 'Harbor Hall' });
  await world.addShift({ site, instructions: 'other site' });
  expect(await listLabels(await world.addOps(), `siteId=${site.id}`)).toEqual(['other site']);
});
