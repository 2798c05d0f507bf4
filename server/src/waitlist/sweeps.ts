import { getWaitlistAction } from '@relevo/domain/waitlist';
import type { Context } from '../context';
import type { Sweep } from '../jobs/sweep';
import type { ShiftRow } from '../shifts/tables';
import { alertWaitlist, bookFromWaitlist, clearWaitlist } from './actions';

const SHIFT_BATCH_SIZE = 1000;

/** Pages over the waitlist's index. Applying the limit to `shifts` would make the planner scan that table. */
function findWaitlistedShifts(
  { db }: Context,
  afterShiftId: string | undefined,
): Promise<Pick<ShiftRow, 'id' | 'status' | 'startAt'>[]> {
  let waitlistedShiftIds = db
    .selectFrom('waitlistEntries')
    .select('shiftId')
    .distinct()
    .orderBy('shiftId')
    .limit(SHIFT_BATCH_SIZE);
  if (afterShiftId) waitlistedShiftIds = waitlistedShiftIds.where('shiftId', '>', afterShiftId);
  return db
    .selectFrom('shifts')
    .select(['id', 'status', 'startAt'])
    .where('id', 'in', waitlistedShiftIds)
    .orderBy('id')
    .execute();
}

async function offerSpots(ctx: Context): Promise<void> {
  let afterShiftId: string | undefined;
  while (true) {
    const shifts = await findWaitlistedShifts(ctx, afterShiftId);
    for (const shift of shifts) {
      const action = getWaitlistAction(shift, ctx.clock.now());
      if (action === 'book') await bookFromWaitlist(ctx, shift.id);
      if (action === 'alert') await alertWaitlist(ctx, shift.id);
      if (action === 'clear') await clearWaitlist(ctx, shift.id);
      afterShiftId = shift.id;
    }
    if (shifts.length < SHIFT_BATCH_SIZE) return;
  }
}

export const waitlistSweeps: Sweep[] = [{ name: 'offer-spots', every: 'minute', run: offerSpots }];
