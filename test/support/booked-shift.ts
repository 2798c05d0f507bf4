import { chicago } from './seed';
import type { World } from './world';

/** Seeds an operations account and one worker booked on Monday 11 January, 09:00–17:00 in Chicago. */
export async function seedBookedShift(world: World, columns: Parameters<World['addShift']>[0] = {}) {
  const ops = await world.addOps();
  const worker = await world.addWorker();
  const shift = await world.addShift({ startAt: chicago('2027-01-11 09:00'), ...columns });
  const booking = await world.addBooking(worker, shift);
  return { ops, worker, shift, booking, shiftPath: `/ops/shifts/${shift.id}` };
}
