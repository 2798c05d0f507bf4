import type { Booking } from '@relevo/domain/api/booking';
import type { ApprovalRequest, BulkApprovalRequest, BulkApprovalResult } from '@relevo/domain/api/timesheet';
import { payCents } from '@relevo/domain/pay';
import { Refusal } from '@relevo/domain/refusal';
import { RELIABILITY_CHANGE } from '@relevo/domain/reputation';
import { labelOf } from '@relevo/domain/shift-label';
import { findApprovalError, findBulkApprovalError, getWorkedMinutes } from '@relevo/domain/timesheet';
import type { Locale } from '@relevo/domain/wording';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';
import { recordHistory } from '../history/record';
import { getHistorySubject } from '../history/subject';
import { notifyUser } from '../notices/notify';
import { insertPayLine } from '../payouts/pay-lines';
import { changeReliability } from '../reputation/ledger';
import { isSettledBy, lockBookingForDecision } from './decision';
import { updateAttendance } from './update-attendance';

async function creditCompletedShift(tx: Tx, booking: Booking, rating: number): Promise<void> {
  await tx.db
    .updateTable('users')
    .set((eb) => ({
      completedCount: eb('completedCount', '+', 1),
      ratingCount: eb('ratingCount', '+', 1),
      ratingSum: eb('ratingSum', '+', rating),
    }))
    .where('id', '=', booking.userId)
    .execute();
  await changeReliability(tx, {
    userId: booking.userId,
    bookingId: booking.id,
    reason: 'completed',
    change: RELIABILITY_CHANGE.completed,
  });
}

/** Pays, rates and completes `booking` without checking its status. The caller holds its locks. */
export async function applyApproval(
  tx: Tx,
  actorId: string,
  booking: Booking,
  request: ApprovalRequest,
): Promise<Booking> {
  const { id: bookingId, userId, shift } = booking;
  const { minutes, rating } = request;
  const reason = request.reason === '' ? null : request.reason;
  const amountCents = payCents(minutes, shift.rateCents);

  await insertPayLine(tx, { userId, bookingId, kind: 'shift', minutes, amountCents });
  await notifyUser(tx, userId, {
    kind: 'hours_approved',
    values: { bookingId, shift: labelOf(shift), minutes, payCents: amountCents, reason },
  });
  await creditCompletedShift(tx, booking, rating);
  await recordHistory(tx, {
    ...getHistorySubject(booking),
    actorId,
    action: 'hours_approved',
    details: { minutes, rating, payCents: amountCents },
    note: reason,
  });
  tx.wake('complete-shifts');
  return updateAttendance(tx, booking, {
    status: 'approved',
    settledAt: tx.now,
    approvedMinutes: minutes,
    approvalReason: reason,
    rating,
    payCents: amountCents,
  });
}

export async function approveTimesheet(
  tx: Tx,
  actorId: string,
  bookingId: string,
  request: ApprovalRequest,
): Promise<Booking> {
  const booking = await lockBookingForDecision(tx, actorId, bookingId);
  const hasSameValues = booking.approvedMinutes === request.minutes && booking.rating === request.rating;
  if (hasSameValues && (await isSettledBy(tx, actorId, bookingId))) return booking;

  const error = findApprovalError(booking, request.minutes, request.reason);
  if (error) throw error;
  return applyApproval(tx, actorId, booking, request);
}

async function approveAsClocked(tx: Tx, actorId: string, bookingId: string, rating: number): Promise<void> {
  const booking = await lockBookingForDecision(tx, actorId, bookingId);
  const error = findBulkApprovalError(booking, tx.now);
  if (error) throw error;
  await applyApproval(tx, actorId, booking, { minutes: getWorkedMinutes(booking), rating, reason: '' });
}

/** Uses one transaction per booking, so that a rejected booking does not roll back the others. */
export async function approveTimesheets(
  ctx: Context,
  actorId: string,
  { bookingIds, rating }: BulkApprovalRequest,
  locale: Locale,
): Promise<BulkApprovalResult> {
  const result: BulkApprovalResult = { approvedIds: [], skipped: [] };
  for (const bookingId of new Set(bookingIds)) {
    try {
      await transact(ctx, (tx) => approveAsClocked(tx, actorId, bookingId, rating));
      result.approvedIds.push(bookingId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      result.skipped.push({ bookingId, ...error.worded(locale) });
    }
  }
  return result;
}
