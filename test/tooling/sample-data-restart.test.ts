import { DAY_MS, HOUR_MS, MINUTE_MS, shifted } from '@relevo/domain/time';
import { TIMESHEET_FLAGS } from '@relevo/domain/timesheet';
import { expect } from 'vitest';
import { loadSampleData } from '../../dev/sample-data';
import { CHECK_IN_SITE } from '../../dev/sample-data/site-catalog';
import { chicago } from '../support/seed';
import type { World } from '../support/world';
import { createSampleDataTest, listTimesheetFlags, queryValues, signIn } from './sample-world';

const test = createSampleDataTest(chicago('2027-01-07 23:50'));

async function restartAfter(world: World, downtimeMs: number) {
  world.clock.advance(downtimeMs);
  await loadSampleData(world.ctx);
}

async function countRows(world: World) {
  const tables = ['users', 'sites', 'shifts', 'bookings', 'payouts', 'notices', 'history', 'documents'];
  return queryValues(world, tables.map((table) => `select count(*) from ${table}`).join(' union all '));
}

async function checkInAtSite(world: World) {
  const worker = await signIn(world, 'checkIn');
  const [booking] = (await worker.get('/bookings?tab=upcoming')).body.items;
  const response = await worker.post(`/bookings/${booking.id}/checkin`, {
    lat: CHECK_IN_SITE.lat,
    lng: CHECK_IN_SITE.lng,
  });
  return response.body;
}

test('a restart adds no rows', async ({ world }) => {
  const expectedCounts = await countRows(world);
  await restartAfter(world, MINUTE_MS);
  expect(await countRows(world)).toEqual(expectedCounts);
});

test('a booking made in the app survives a restart', async ({ world }) => {
  const worker = await signIn(world, 'worker');
  const shift = (await worker.get('/shifts')).body.items.at(-1);
  await worker.post(`/shifts/${shift.id}/book`);

  await restartAfter(world, MINUTE_MS);

  expect((await worker.get('/bookings?tab=upcoming')).body.items).toMatchObject([{ shiftId: shift.id }]);
});

test('a sample shift cancelled in the app stays cancelled past its start', async ({ world }) => {
  const top = await signIn(world, 'top');
  const ops = await signIn(world, 'ops');
  const [{ shiftId }] = (await top.get('/bookings?tab=upcoming')).body.items;
  await ops.post(`/ops/shifts/${shiftId}/cancel`, { reason: 'Storm' });

  await restartAfter(world, DAY_MS);

  expect(await queryValues(world, `select status from bookings where shift_id = '${shiftId}'`)).toEqual([
    'cancelled',
  ]);
});

test('the check-in login can check in again after a restart', async ({ world }) => {
  await checkInAtSite(world);
  await restartAfter(world, 7 * MINUTE_MS);
  expect(await checkInAtSite(world)).toMatchObject({
    checkInAt: world.clock.now().toISOString(),
    shift: { rateCents: 2000, estimatedCents: 15000 },
  });
});

test("a restart clears the check-in login's earnings", async ({ world }) => {
  const worker = await signIn(world, 'checkIn');
  const ops = await signIn(world, 'ops');
  const booking = await checkInAtSite(world);
  await worker.post(`/bookings/${booking.id}/checkout`);
  await ops.post(`/ops/timesheets/${booking.id}/approve`, { minutes: 450, rating: 5 });
  const [payout] = (await ops.post('/ops/payouts', { bookingIds: [booking.id] })).body.items;
  await ops.post(`/ops/payouts/${payout.id}/outcome`, { status: 'paid' });
  expect((await worker.get('/earnings')).body.paidCents).toBe(15000);

  await restartAfter(world, MINUTE_MS);

  expect((await worker.get('/earnings')).body).toMatchObject({
    pendingCents: 0,
    approvedCents: 0,
    paidCents: 0,
  });
});

test('after months of downtime, the schedule and the timesheets are current', async ({ world }) => {
  await restartAfter(world, 100 * DAY_MS + 13 * HOUR_MS);

  const now = world.clock.now();
  const [latestStart] = await queryValues(world, 'select max(start_at) from shifts');
  const [oldestUnsettledStart] = await queryValues(
    world,
    `select min(start_at) from bookings where status = 'submitted'`,
  );
  expect(latestStart > shifted(now, 20 * DAY_MS)).toBe(true);
  expect(oldestUnsettledStart > shifted(now, -2 * DAY_MS)).toBe(true);
  expect(await listTimesheetFlags(world)).toEqual(new Set(TIMESHEET_FLAGS));
});
