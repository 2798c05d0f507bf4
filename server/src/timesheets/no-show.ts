import type { Booking } from '@relevo/domain/api/booking';
import { RELIABILITY_CHANGE } from '@relevo/domain/reputation';
import { labelOf } from '@relevo/domain/shift-label';
import { findNoShowError } from '@relevo/domain/timesheet';
import type { Tx } from '../db/transaction';
import { recordHistory } from '../history/record';
import { getHistorySubject } from '../history/subject';
import { notifyUser } from '../notices/notify';
import { changeReliability } from '../reputation/ledger';
import { isSettledBy, lockBookingForDecision } from './decision';
import { updateAttendance } from './update-attendance';

export async function markNoShow(tx: Tx, actorId: string, bookingId: string): Promise<Booking> {
  const booking = await lockBookingForDecision(tx, actorId, bookingId);
  if (booking.status === 'no_show' && (await isSettledBy(tx, actorId, bookingId))) return booking;

  const error = findNoShowError(booking, tx.now);
  if (error) throw error;

  const { userId, shift } = booking;
  await notifyUser(tx, userId, { kind: 'no_show', values: { bookingId, shift: labelOf(shift) } });
  await changeReliability(tx, { userId, bookingId, reason: 'no_show', change: RELIABILITY_CHANGE.no_show });
  await recordHistory(tx, { ...getHistorySubject(booking), actorId, action: 'no_show_marked', details: {} });
  tx.wake('complete-shifts');
  return updateAttendance(tx, booking, { status: 'no_show', settledAt: tx.now });
}
