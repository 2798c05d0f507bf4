import type { DayCount } from '@relevo/domain/api/feed';
import type { Shift } from '@relevo/domain/api/shift';
import { addDays } from '@relevo/domain/calendar-date';
import { TIERS } from '@relevo/domain/reputation';
import { INDUSTRIES, ROLE_IDS } from '@relevo/domain/roles';
import { createFeedCriteria, isShiftVisible, toVisibilityFields } from '@relevo/domain/visibility';
import { WHOLE_WEEK } from '@relevo/domain/week';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { fetchAllIds } from '../support/api-client';
import { TEST_START } from '../support/clock';
import { HOME, type Person } from '../support/seed';
import { test } from '../support/server-test';
import type { World } from '../support/world';

const SAMPLING = { seed: 20270107, unbiased: true };

const offsetArbitrary = fc.integer({ min: -4000, max: 4000 }).map((offset) => offset / 10_000);
const pointArbitrary = fc
  .record({ lat: offsetArbitrary, lng: offsetArbitrary })
  .map(({ lat, lng }) => ({ lat: HOME.lat + lat, lng: HOME.lng + lng }));
const dateArbitrary = fc.nat(5).map((dayOffset) => addDays('2027-01-07', dayOffset));

const siteArbitrary = fc.record({
  point: pointArbitrary,
  timeZone: fc.constantFrom('America/Chicago', 'Pacific/Pago_Pago', 'Pacific/Guam'),
});

const shiftArbitrary = fc.record({
  // Four-hour steps give many shifts the same start, which exercises the id tie-breaker.
  inHours: fc.integer({ min: -2, max: 42 }).map((step) => step * 4),
  hours: fc.integer({ min: 1, max: 10 }),
  roleId: fc.constantFrom(...ROLE_IDS),
  minTier: fc.constantFrom(...TIERS),
  rateCents: fc.constantFrom(1600, 1800, 2000, 2500),
  status: fc.constantFrom('open', 'open', 'open', 'cancelled'),
});

const workerArbitrary = fc.record({
  roles: fc.subarray([...ROLE_IDS], { minLength: 4 }),
  tier: fc.constantFrom(...TIERS),
  radiusKm: fc.integer({ min: 15, max: 50 }),
  weekMask: fc.nat(WHOLE_WEEK),
});

const filtersArbitrary = fc.record(
  {
    industry: fc.constantFrom(...INDUSTRIES),
    from: dateArbitrary,
    to: dateArbitrary,
    minRate: fc.constantFrom(1800, 2000),
    fitsWeek: fc.boolean(),
    radiusKm: fc.integer({ min: 5, max: 50 }),
  },
  { requiredKeys: [] },
);

function compareShifts(a: Shift, b: Shift) {
  return a.startAt + a.id < b.startAt + b.id ? -1 : 1;
}

function toQueryString(values: object) {
  return new URLSearchParams(Object.entries(values)).toString();
}

async function addRandomShifts(world: World) {
  const siteSamples = fc.sample(siteArbitrary, { ...SAMPLING, numRuns: 100 });
  const sites = await Promise.all(
    siteSamples.map(({ point, timeZone }) => world.addSite({ ...point, timeZone })),
  );
  const shiftSamples = fc.sample(shiftArbitrary, { ...SAMPLING, numRuns: 600 });
  const shifts = await Promise.all(
    shiftSamples.map((columns, index) => world.addShift({ ...columns, site: sites[index % sites.length] })),
  );
  return shifts.sort(compareShifts);
}

/** Calls `assertResult` for random workers and filters, with the shifts that `isShiftVisible` accepts. */
async function checkRandomSearches(
  world: World,
  assertResult: (worker: Person, filters: object, expectedShifts: Shift[]) => Promise<void>,
) {
  world.clock.freezeAt(TEST_START);
  const shifts = await addRandomShifts(world);
  let nonEmptyRunCount = 0;
  const property = fc.asyncProperty(
    workerArbitrary,
    pointArbitrary,
    filtersArbitrary,
    async (columns, home, filters) => {
      const worker = await world.addWorker({ ...columns, ...home });
      const criteria = createFeedCriteria(worker.user, filters);
      const expectedShifts = shifts.filter((shift) =>
        isShiftVisible(toVisibilityFields(shift), criteria, TEST_START),
      );
      if (expectedShifts.length > 0) nonEmptyRunCount++;
      await assertResult(worker, filters, expectedShifts);
    },
  );
  await fc.assert(property, { ...SAMPLING, numRuns: 80 });
  expect(nonEmptyRunCount).toBeGreaterThan(40);
}

test('the pages of the feed contain exactly the shifts that isShiftVisible accepts, in order', async ({
  world,
}) => {
  await checkRandomSearches(world, async (worker, filters, expectedShifts) => {
    expect(await fetchAllIds(worker, `/shifts?${toQueryString({ ...filters, limit: 7 })}`)).toEqual(
      expectedShifts.map((shift) => shift.id),
    );
  });
});

test('the day counts count exactly the shifts that isShiftVisible accepts', async ({ world }) => {
  await checkRandomSearches(world, async (worker, filters, expectedShifts) => {
    const { body } = await worker.get(`/shifts/day-counts?${toQueryString(filters)}`);
    const countedDates = body.items.flatMap((day: DayCount) => Array(day.shiftCount).fill(day.date));
    expect(countedDates).toEqual(expectedShifts.map((shift) => toVisibilityFields(shift).localDate).sort());
  });
});

test('paging neither skips nor repeats a shift while others are posted and cancelled', async ({ world }) => {
  world.clock.freezeAt(TEST_START);
  await addRandomShifts(world);
  const worker = await world.addWorker({ tier: 'top', radiusKm: 50 });
  const originalIds = await fetchAllIds(worker, '/shifts?limit=100');
  const unpostedShifts = fc.sample(shiftArbitrary, { ...SAMPLING, numRuns: 40 });
  const postedIds = new Set<string>();

  const pagedIds = await fetchAllIds(worker, '/shifts?limit=9', async (page) => {
    await world.db
      .updateTable('shifts')
      .set({ status: 'cancelled' })
      .where('id', '=', page.at(-1)!.id)
      .execute();
    for (const columns of unpostedShifts.splice(0, 2)) postedIds.add((await world.addShift(columns)).id);
  });

  expect(originalIds.length).toBeGreaterThan(200);
  expect(pagedIds.filter((id) => !postedIds.has(id))).toEqual(originalIds);
});
