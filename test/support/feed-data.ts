import { readSuccessBody } from './api-client';
import { offsetNorth } from './attendance';
import { POSTING } from './scenario';
import { chicago, HOME, type Person } from './seed';
import type { World } from './world';

/** Returns the point `distanceKm` due north of HOME. */
export function getPointFromHome(distanceKm: number) {
  return offsetNorth(HOME, distanceKm * 1000);
}

/** Posts a shift through the API, which emits a pulse. `world.addShift` does not. */
export function postShift(ops: Person, siteId: string, overrides: Record<string, unknown> = {}) {
  return readSuccessBody(ops.post('/ops/shifts', { ...POSTING, siteId, ...overrides }));
}

/** Adds shifts in all three industries: three on 8 January, and one each on 9, 12 and 13 January. */
export async function addFeedShifts(world: World) {
  const depot = await world.addSite();
  const offices = await world.addSite({ name: 'Lakefront Offices', ...getPointFromHome(1.2) });
  const bar = await world.addSite({ name: 'The Alder Room', ...getPointFromHome(2.4) });
  const hall = await world.addSite({ name: 'Harbor Hall', ...getPointFromHome(5.1) });
  const cleaner = await world.addShift({
    site: offices,
    roleId: 'cleaner',
    startAt: chicago('2027-01-08 06:00'),
    hours: 4,
    breakMin: 0,
    rateCents: 1950,
  });
  const picker = await world.addShift({ site: depot, startAt: chicago('2027-01-08 09:00'), headcount: 1 });
  const bartender = await world.addShift({
    site: bar,
    roleId: 'bartender',
    startAt: chicago('2027-01-08 18:00'),
    hours: 7,
    rateCents: 2600,
    headcount: 3,
  });
  await world.addShift({
    site: hall,
    roleId: 'server',
    startAt: chicago('2027-01-09 16:00'),
    hours: 6,
    rateCents: 2200,
  });
  await world.addShift({ site: depot, startAt: chicago('2027-01-12 09:00') });
  await world.addShift({
    site: depot,
    roleId: 'material_handler',
    startAt: chicago('2027-01-13 10:00'),
    rateCents: 1900,
  });
  return { depot, cleaner, picker, bartender };
}

export async function listShiftIds(worker: Person, path: string): Promise<string[]> {
  const { body } = await worker.get(path);
  return body.items.map((shift: { id: string }) => shift.id);
}
