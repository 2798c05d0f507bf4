import { chicago } from '../support/seed';
import type { World } from '../support/world';

/** Seeds a morning with every attendance state, and a full shift with a waitlist. */
export async function seedOpsDay(world: World) {
  const ops = await world.addOps({ authId: 'dispatch@example.com' });
  const hall = await world.addSite({ name: 'Harbor Hall', address: '600 E Grand Ave, Chicago, IL 60611' });
  const hotel = await world.addSite({
    name: 'The Lakeshore Grand Hotel and Conference Center',
    address: '2233 S Martin Luther King Dr, Chicago, IL 60616',
  });
  const ana = await world.addWorker({ authId: '+13125550142', tier: 'trusted' });
  const luis = await world.addWorker({ name: 'Luis Peña', authId: 'luis@example.com' });
  const maria = await world.addWorker({
    name: 'María Guadalupe Hernández',
    authId: 'maria.guadalupe.hernandez@example.com',
    tier: 'top',
  });
  const dev = await world.addWorker({ name: 'Dev Patel', authId: '+13125550177' });

  const runningShift = await world.addShift({ startAt: chicago('2027-01-07 07:00'), headcount: 4 });
  await world.addBooking(luis, runningShift);
  await world.addBooking(ana, runningShift, { status: 'checked_in' });
  await world.addBooking(dev, runningShift, { status: 'submitted', checkOutAt: chicago('2027-01-07 08:40') });
  await world.addBooking(
    maria,
    await world.addShift({
      site: hotel,
      roleId: 'housekeeping',
      startAt: chicago('2027-01-07 08:45'),
      headcount: 1,
    }),
  );
  await world.addShift({
    site: hall,
    roleId: 'bartender',
    startAt: chicago('2027-01-07 18:00'),
    rateCents: 2600,
  });

  const fullShift = await world.addShift({
    site: hall,
    roleId: 'server',
    startAt: chicago('2027-01-09 16:00'),
    headcount: 2,
  });
  await world.addBooking(ana, fullShift);
  await world.addBooking(maria, fullShift);
  await luis.post(`/shifts/${fullShift.id}/waitlist`);
  return { ops, runningShift, fullShift };
}
