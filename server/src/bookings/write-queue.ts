import type { Booking } from '@relevo/domain/api/booking';
import { Refusal } from '@relevo/domain/refusal';
import type { PoolClient } from 'pg';
import type { Context } from '../context';
import type { BookingSnapshot } from './booking-snapshot';
import { createBooking, type BookingRequest } from './create-booking';

/** The unfinished writes to one shift in this process. */
interface WriteGroup {
  pendingCount: number;
  isShiftFull: boolean;
}

const writeGroupsByShiftId = new Map<string, WriteGroup>();

function joinWriteGroup(shiftId: string): WriteGroup {
  let group = writeGroupsByShiftId.get(shiftId);
  // A later request starts a new group, because the shift may have reopened.
  if (!group || group.isShiftFull) {
    group = { pendingCount: 0, isShiftFull: false };
    writeGroupsByShiftId.set(shiftId, group);
  }
  group.pendingCount++;
  return group;
}

function leaveWriteGroup(shiftId: string, group: WriteGroup): void {
  group.pendingCount--;
  if (writeGroupsByShiftId.get(shiftId)?.pendingCount === 0) writeGroupsByShiftId.delete(shiftId);
}

/**
 * Waits for a connection and calls `createBooking`. If another write found the shift full meanwhile, it returns null,
 * as for any stale snapshot, so that the rest of a burst is answered by one shared read and takes no lock.
 */
export async function queueBookingWrite(
  ctx: Context,
  request: BookingRequest,
  snapshot: BookingSnapshot,
): Promise<Booking | null> {
  const group = joinWriteGroup(request.shiftId);
  let client: PoolClient | undefined;
  try {
    client = await ctx.pool.connect();
    if (group.isShiftFull) return null;
    const booking = await createBooking(ctx, client, request, snapshot);
    if (booking?.shift.status === 'full') group.isShiftFull = true;
    return booking;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'full') group.isShiftFull = true;
    throw error;
  } finally {
    client?.release();
    leaveWriteGroup(request.shiftId, group);
  }
}
