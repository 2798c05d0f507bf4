import { expect } from 'vitest';
import { seedBookedShift } from '../support/booked-shift';
import { listNoticeRows } from '../support/notices';
import { chicago } from '../support/seed';
import { test } from '../support/server-test';

const PHOENIX = { lat: 33.4484, lng: -112.074 };
const NEW_SITE = { name: 'Café Añejo', address: '1 E Washington St', areaLabel: 'Downtown', ...PHOENIX };

test("a site's time zone comes from its coordinates", async ({ world }) => {
  const ops = await world.addOps();
  expect((await ops.post('/ops/sites', NEW_SITE)).body.timeZone).toBe('America/Phoenix');
});

test('an unknown time zone is a field error', async ({ world }) => {
  const ops = await world.addOps();
  expect((await ops.post('/ops/sites', { ...NEW_SITE, timeZone: 'Chicago' })).body.fields).toHaveProperty(
    'timeZone',
  );
});

test('identical concurrent requests create one site', async ({ world }) => {
  const ops = await world.addOps();
  await Promise.all([ops.post('/ops/sites', NEW_SITE), ops.post('/ops/sites', NEW_SITE)]);
  expect((await ops.get('/ops/sites')).body.items).toHaveLength(1);
});

test.for([
  { search: 'ANEJO cafe', expectedCount: 1 },
  { search: 'washington', expectedCount: 1 },
  { search: '%%%', expectedCount: 0 },
])('searching for $search finds $expectedCount sites', async ({ search, expectedCount }, { world }) => {
  const ops = await world.addOps();
  await world.addSite();
  await world.addSite(NEW_SITE);
  const { body } = await ops.get(`/ops/sites?search=${encodeURIComponent(search)}`);
  expect(body.items).toHaveLength(expectedCount);
});

test('the second page of sites continues in name order', async ({ world }) => {
  const ops = await world.addOps();
  for (const name of ['Cedar', 'alder', 'Birch']) await world.addSite({ name });
  const { nextCursor } = (await ops.get('/ops/sites?limit=2')).body;
  const { body } = await ops.get(`/ops/sites?limit=2&cursor=${nextCursor}`);
  expect(body).toMatchObject({ items: [{ name: 'Cedar' }], nextCursor: null });
});

test('an archived site moves to the archived list', async ({ world }) => {
  const ops = await world.addOps();
  const site = await world.addSite();
  await ops.patch(`/ops/sites/${site.id}`, { isArchived: true });
  expect((await ops.get('/ops/sites')).body.items).toEqual([]);
  expect((await ops.get('/ops/sites?isArchived=true')).body.items).toMatchObject([{ id: site.id }]);
});

test('a moved site moves its future shifts in the feed', async ({ world }) => {
  const { ops, worker, shift } = await seedBookedShift(world);
  const phoenixWorker = await world.addWorker(PHOENIX);
  await ops.patch(`/ops/sites/${shift.siteId}`, PHOENIX);
  expect((await worker.get('/shifts')).body.items).toEqual([]);
  expect((await phoenixWorker.get('/shifts')).body.items).toMatchObject([{ id: shift.id }]);
});

test('a moved site notifies only the workers of future shifts', async ({ world }) => {
  const { ops, worker, shift } = await seedBookedShift(world);
  await seedBookedShift(world, { startAt: chicago('2027-01-07 08:00') });
  await ops.patch(`/ops/sites/${shift.siteId}`, { lat: 41.9 });
  expect(await listNoticeRows(world, 'shift_changed')).toMatchObject([
    { userId: worker.id, values: { changes: ['site'], freeCancel: true } },
  ]);
});

test('consecutive shifts keep their local times when their site changes time zone', async ({ world }) => {
  const { ops, worker, shift } = await seedBookedShift(world);
  await world.addBooking(worker, await world.addShift({ startAt: chicago('2027-01-11 17:00') }));
  await ops.patch(`/ops/sites/${shift.siteId}`, PHOENIX);
  expect((await ops.get('/ops/shifts')).body.items).toMatchObject([
    { startAt: '2027-01-11T16:00:00.000Z' },
    { startAt: '2027-01-12T00:00:00.000Z' },
  ]);
});

test('renaming a site notifies nobody', async ({ world }) => {
  const { ops, shift } = await seedBookedShift(world);
  expect((await ops.patch(`/ops/sites/${shift.siteId}`, { name: 'River Depot' })).body.name).toBe(
    'River Depot',
  );
  expect(await listNoticeRows(world, 'shift_changed')).toEqual([]);
});
