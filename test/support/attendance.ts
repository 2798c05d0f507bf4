import { EARTH_RADIUS_KM, type Point } from '@relevo/domain/geo';
import { chicago } from './seed';
import type { World } from './world';

interface BookingOptions {
  worker?: Parameters<World['addWorker']>[0];
  shift?: Parameters<World['addShift']>[0];
  booking?: Parameters<World['addBooking']>[2];
}

/** The instant of `time` (HH:mm) in Chicago on the day that the test clock starts. */
export const toShiftDayInstant = (time: string) => chicago(`2027-01-07 ${time}`);

export function offsetNorth({ lat, lng }: Point, distanceM: number): Point {
  const angleRadians = distanceM / 1000 / EARTH_RADIUS_KM;
  return { lat: lat + (angleRadians * 180) / Math.PI, lng };
}

/** Inserts a worker with a booking for 09:00–17:00 on the shift day. */
export async function createDayBooking(world: World, options: BookingOptions = {}) {
  const worker = await world.addWorker(options.worker);
  const shift = await world.addShift({ startAt: toShiftDayInstant('09:00'), ...options.shift });
  const booking = await world.addBooking(worker, shift, options.booking);
  return { worker, shift, booking };
}

/** Freezes the clock at 18:00 and inserts a submitted booking and an operations user. */
export async function createTimesheet(world: World, options: BookingOptions = {}) {
  world.clock.freezeAt(toShiftDayInstant('18:00'));
  const records = await createDayBooking(world, {
    ...options,
    booking: { status: 'submitted', ...options.booking },
  });
  return { ...records, ops: await world.addOps(), path: `/ops/timesheets/${records.booking.id}` };
}
