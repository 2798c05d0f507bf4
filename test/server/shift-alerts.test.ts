import { weekBit } from '@relevo/domain/week';
import { expect } from 'vitest';
import { fetchNotices } from '../support/notices';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';
import type { World } from '../support/world';

const LOS_ANGELES = { lat: 34.0614, lng: -118.2385 };

// The test clock starts at 2027-01-07 09:00 in Chicago, which is when the seeded shifts are posted.
async function runAlertsAt(world: World, chicagoTime: string) {
  world.clock.freezeAt(chicago(chicagoTime));
  await world.sweep('alert-new-shifts');
}

test('one alert counts the new shifts and names the earliest', async ({ world }) => {
  const worker = await world.addWorker({ shiftAlerts: true });
  await world.addShift({ inHours: 96 });
  await world.addShift({ inHours: 48, roleId: 'cleaner' });
  await runAlertsAt(world, '2027-01-07 09:02');
  expect(await fetchNotices(worker)).toMatchObject([
    { title: '2 new shifts near you', body: expect.stringContaining('Cleaner · Canal Street Depot') },
  ]);
});

test.for([
  { condition: 'has not opted in', workerColumns: { shiftAlerts: false } },
  { condition: 'is not verified for the role', workerColumns: { roles: ['cleaner'] } },
  { condition: 'is below the minimum tier', workerColumns: { tier: 'new' } },
  { condition: 'lives outside their radius of the site', workerColumns: { lat: 41.98, radiusKm: 5 } },
  { condition: 'prefers other times', workerColumns: { weekMask: weekBit(6, 'night') } },
  { condition: 'requested deletion', workerColumns: { deletionRequestedAt: chicago('2027-01-07 08:00') } },
] as const)('a worker who $condition gets no alert', async ({ workerColumns }, { world }) => {
  const matchingWorker = await world.addWorker({ shiftAlerts: true, tier: 'trusted' });
  const worker = await world.addWorker({ shiftAlerts: true, tier: 'trusted', ...workerColumns });
  await world.addShift({ minTier: 'trusted' });
  await runAlertsAt(world, '2027-01-07 09:02');
  expect(await fetchNotices(matchingWorker)).toHaveLength(1);
  expect(await fetchNotices(worker)).toEqual([]);
});

test('shifts that the worker holds or that overlap a booking are not counted', async ({ world }) => {
  const worker = await world.addWorker({ shiftAlerts: true });
  await world.addBooking(worker, await world.addShift({ inHours: 48 }));
  await world.addShift({ inHours: 50 });
  const availableShift = await world.addShift({ inHours: 96 });
  await runAlertsAt(world, '2027-01-07 09:02');
  expect(await fetchNotices(worker)).toMatchObject([{ link: `/app/shift/${availableShift.id}` }]);
});

test('concurrent and repeated sweeps announce a shift once', async ({ world }) => {
  const worker = await world.addWorker({ shiftAlerts: true });
  await world.addShift();
  await Promise.all([1, 2, 3].map(() => runAlertsAt(world, '2027-01-07 09:02')));
  await runAlertsAt(world, '2027-01-07 11:00');
  expect(await fetchNotices(worker)).toHaveLength(1);
});

test('the next alert waits an hour', async ({ world }) => {
  const worker = await world.addWorker({ shiftAlerts: true });
  await world.addShift();
  await runAlertsAt(world, '2027-01-07 09:02');
  await world.addShift();
  await runAlertsAt(world, '2027-01-07 10:01');
  expect(await fetchNotices(worker)).toHaveLength(1);
  await runAlertsAt(world, '2027-01-07 10:02');
  expect(await fetchNotices(worker)).toHaveLength(2);
});

test('a shift posted at night is announced in the morning', async ({ world }) => {
  const worker = await world.addWorker({ shiftAlerts: true });
  world.clock.freezeAt(chicago('2027-01-07 22:00'));
  await world.addShift();
  await runAlertsAt(world, '2027-01-07 22:02');
  await runAlertsAt(world, '2027-01-08 07:50');
  expect(await fetchNotices(worker)).toEqual([]);
  await runAlertsAt(world, '2027-01-08 08:00');
  expect(await fetchNotices(worker)).toHaveLength(1);
});

test("quiet hours follow the worker's time zone", async ({ world }) => {
  const worker = await world.addWorker({ shiftAlerts: true, postcode: '90012', ...LOS_ANGELES });
  world.clock.freezeAt(chicago('2027-01-07 22:00'));
  await world.addShift({ site: await world.addSite({ ...LOS_ANGELES, timeZone: 'America/Los_Angeles' }) });
  await runAlertsAt(world, '2027-01-07 22:02');
  expect(await fetchNotices(worker)).toHaveLength(1);
});
