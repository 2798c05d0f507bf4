import { getWaitlistAction } from '@relevo/domain/waitlist';
import type { Context } from '../context';
import type { Sweep } from '../jobs/sweep';
import type { ShiftRow } from '../shifts/tables';
import { alertWaitlist, bookFromWaitlist, clearWaitlist } from './actions';

const SHIFT_BATCH_SIZE = 200;

/** Finds shifts that have a waitlist and are no longer full, or have started. */
function findDueShifts(
  { db, clock }: Context,
  afterShiftId: string | undefined,
): Promise<Pick<ShiftRow, 'id' | 'status' | 'startAt'>[]> {
  let waitlistedShiftIds = db.selectFrom('waitlistEntries').select('shiftId');
  if (afterShiftId) waitlistedShiftIds = waitlistedShiftIds.where('shiftId', '>', afterShiftId);
  return db
    .selectFrom('shifts')
    .select(['id', 'status', 'startAt'])
    .where('id', 'in', waitlistedShiftIds)
    .where((eb) => eb.or([eb('status', '!=', 'full'), eb('startAt', '<=', clock.now())]))
    .orderBy('id')
    .limit(SHIFT_BATCH_SIZE)
    .execute();
}

async function offerSpots(ctx: Context): Promise<void> {
  let afterShiftId: string | undefined;
  while (true) {
    const shifts = await findDueShifts(ctx, afterShiftId);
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
