import type { ShiftDetail } from '@relevo/domain/api/feed';
import type { User } from '@relevo/domain/api/user';
import { toFeedShift } from '@relevo/domain/feed-shift';
import { redactInstructions, resolveSearchArea } from '@relevo/domain/visibility';
import type { Locale } from '@relevo/domain/wording';
import { readBookingState } from '../bookings/booking-state';
import type { Context } from '../context';
import { readShift } from '../shifts/shift-view';

/** Returns any shift, listed or not, so that a shared link can explain why it cannot be booked. */
export async function readShiftDetail(
  ctx: Context,
  user: User,
  shiftId: string,
  locale: Locale,
): Promise<ShiftDetail> {
  const shift = toFeedShift(await readShift(ctx.db, shiftId), resolveSearchArea(user));
  const bookingState = await readBookingState(ctx, user, shift, locale);
  return redactInstructions({ ...shift, ...bookingState }, user);
}
