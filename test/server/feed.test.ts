import { feedPageSchema } from '@relevo/domain/api/feed';
import { weekBit } from '@relevo/domain/week';
import { describe, expect } from 'vitest';
import { TEST_START } from '../support/clock';
import { getPointFromHome, listShiftIds } from '../support/feed-data';
import { chicago, HOME } from '../support/seed';
import { test } from '../support/server-test';

describe('GET /shifts', () => {
  test('returns a shift with its site, distance and estimate', async ({ world }) => {
    const shift = await world.addShift({ site: await world.addSite(getPointFromHome(3.6)) });
    const worker = await world.addWorker();
    const { body } = await worker.get('/shifts');
    expect(body).toEqual({ items: [{ ...shift, distanceKm: 3.6, estimatedCents: 13500 }], nextCursor: null });
  });

  test.for([
    { name: 'full', columns: { status: 'full', headcount: 1, bookedCount: 1 } },
    { name: 'cancelled', columns: { status: 'cancelled' } },
    { name: 'started', columns: { inHours: 0 } },
    { name: 'for an unverified role', columns: { roleId: 'bartender' } },
    { name: 'for a higher tier', columns: { minTier: 'top' } },
  ] as const)('omits a shift that is $name', async ({ columns }, { world }) => {
    const visibleShift = await world.addShift({ minTier: 'trusted' });
    await world.addShift(columns);
    const worker = await world.addWorker({ roles: ['picker_packer'], tier: 'trusted' });
    expect(await listShiftIds(worker, '/shifts')).toEqual([visibleShift.id]);
  });

  test('returns text with quotes, line breaks and format specifiers unchanged', async ({ world }) => {
    const text = 'Dock "B" \\ 100%s\n\tPuerta ñ 🚚\u2028","rateCents":1';
    const siteColumns = { name: text, address: text, areaLabel: text, instructions: text };
    const shiftColumns = { dressCode: text, instructions: text };
    await world.addShift({ ...shiftColumns, site: await world.addSite(siteColumns) });
    const worker = await world.addWorker();
    const { body } = await worker.get('/shifts');
    expect(body.items).toMatchObject([{ ...shiftColumns, site: siteColumns }]);
  });

  test('returns a page that matches the documented schema', async ({ world }) => {
    await world.addShift();
    const worker = await world.addWorker();
    const { body } = await worker.get('/shifts');
    expect(feedPageSchema.parse(body)).toEqual(body);
  });

  test('lists each shift once across the boundaries of the search windows', async ({ world }) => {
    world.clock.freezeAt(TEST_START);
    const expectedIds = [];
    for (const inHours of [23, 24, 25, 119, 120, 121, 2000]) {
      expectedIds.push((await world.addShift({ inHours })).id);
    }
    expect(await listShiftIds(await world.addWorker(), '/shifts')).toEqual(expectedIds);
  });

  test('applies the radius to within one metre', async ({ world }) => {
    const inside = await world.addShift({ site: await world.addSite(getPointFromHome(19.999)) });
    await world.addShift({ site: await world.addSite(getPointFromHome(20.001)) });
    expect(await listShiftIds(await world.addWorker({ radiusKm: 20 }), '/shifts')).toEqual([inside.id]);
  });

  test('searches across the antimeridian', async ({ world }) => {
    const shift = await world.addShift({ site: await world.addSite({ lat: 51.5, lng: 179.95 }) });
    expect(await listShiftIds(await world.addWorker(), '/shifts?lat=51.5&lng=-179.95')).toEqual([shift.id]);
  });

  test('filters inclusively by the start date at the site', async ({ world }) => {
    await world.addShift({ startAt: chicago('2027-01-10 23:59') });
    const first = await world.addShift({ startAt: chicago('2027-01-11 00:00') });
    const last = await world.addShift({ startAt: chicago('2027-01-11 23:59') });
    await world.addShift({ startAt: chicago('2027-01-12 00:00') });
    const shiftIds = await listShiftIds(await world.addWorker(), '/shifts?from=2027-01-11&to=2027-01-11');
    expect(shiftIds).toEqual([first.id, last.id]);
  });

  test('filters inclusively by minimum rate', async ({ world }) => {
    await world.addShift({ rateCents: 1999 });
    const shift = await world.addShift({ rateCents: 2000 });
    expect(await listShiftIds(await world.addWorker(), '/shifts?minRate=2000')).toEqual([shift.id]);
  });

  test('filters by industry', async ({ world }) => {
    await world.addShift({ roleId: 'server' });
    const shift = await world.addShift({ roleId: 'cleaner' });
    expect(await listShiftIds(await world.addWorker(), '/shifts?industry=facilities')).toEqual([shift.id]);
  });

  test.for([
    { query: '', expectedCount: 2 },
    { query: 'fitsWeek=false', expectedCount: 2 },
    { query: 'fitsWeek=true', expectedCount: 1 },
  ])('applies My week only on request: "$query"', async ({ query, expectedCount }, { world }) => {
    await world.addShift({ startAt: chicago('2027-01-11 06:00'), hours: 4 });
    await world.addShift({ startAt: chicago('2027-01-11 09:00'), hours: 8 });
    const worker = await world.addWorker({ weekMask: weekBit(1, 'morning') });
    expect(await listShiftIds(worker, `/shifts?${query}`)).toHaveLength(expectedCount);
  });

  test('treats blank parameters as absent', async ({ world }) => {
    const shift = await world.addShift();
    const path = '/shifts?lat&lng&radiusKm&industry&from&to&minRate&cursor';
    expect(await listShiftIds(await world.addWorker(), path)).toEqual([shift.id]);
  });

  test.for([
    { query: 'lat=41.9', field: 'lat' },
    { query: 'lat=91&lng=0', field: 'lat' },
    { query: 'radiusKm=51', field: 'radiusKm' },
    { query: 'industry=%00', field: 'industry' },
    { query: 'from=2027-02-30', field: 'from' },
    { query: 'minRate=18.5', field: 'minRate' },
    { query: 'minRate=99999999999', field: 'minRate' },
    { query: 'cursor=abc', field: 'cursor' },
    { query: 'limit=101', field: 'limit' },
  ])('rejects $query', async ({ query, field }, { world }) => {
    const worker = await world.addWorker();
    const { status, body } = await worker.get(`/shifts?${query}`);
    expect(status).toBe(400);
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  test('an old cursor does not return shifts that have started since', async ({ world }) => {
    await world.addShift({ inHours: 1 });
    const started = await world.addShift({ inHours: 2 });
    const future = await world.addShift({ inHours: 3 });
    const worker = await world.addWorker();
    const { body } = await worker.get('/shifts?limit=1');
    world.clock.freezeAt(started.startAt);
    expect(await listShiftIds(worker, `/shifts?cursor=${body.nextCursor}`)).toEqual([future.id]);
  });
});

describe('GET /shifts/summary', () => {
  test('groups the open shifts of an area for an account without a profile', async ({ world }) => {
    await world.addShift({ rateCents: 1600 });
    await world.addShift({ rateCents: 2000, site: await world.addSite(getPointFromHome(19)) });
    await world.addShift({ rateCents: 2800, roleId: 'bartender', minTier: 'top' });
    await world.addShift({ site: await world.addSite(getPointFromHome(21)) });
    await world.addShift({ inHours: -1 });
    await world.addShift({ status: 'cancelled' });
    const account = await world.addAccount();
    const { body } = await account.get(`/shifts/summary?lat=${HOME.lat}&lng=${HOME.lng}&radiusKm=20`);
    expect(body.items).toEqual([
      { roleId: 'picker_packer', minTier: 'new', shiftCount: 2, minRateCents: 1600, maxRateCents: 2000 },
      { roleId: 'bartender', minTier: 'top', shiftCount: 1, minRateCents: 2800, maxRateCents: 2800 },
    ]);
  });

  test('requires coordinates or a profile', async ({ world }) => {
    const account = await world.addAccount();
    expect(await account.get('/shifts/summary')).toMatchObject({
      status: 403,
      body: { code: 'profile_required' },
    });
  });
});
