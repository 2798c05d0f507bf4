import type { Booking } from '@relevo/domain/api/booking';
import type { ApprovalRequest } from '@relevo/domain/api/timesheet';
import { Refusal } from '@relevo/domain/refusal';
import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { errorCode } from '../startup-error';
import { applyApproval } from '../timesheets/approve';

const EXCLUSION_VIOLATION = '23P01';

/** The booking holds time only until the cancellation, because the worker may have booked another shift since. */
async function restoreCancelledBooking({ db }: Tx, { id, shiftId }: Booking): Promise<void> {
  await db
    .updateTable('bookings')
    .set({ endAt: sql`least(end_at, cancelled_at)`, cancelledAt: null, cancelCause: null })
    .where('id', '=', id)
    .execute();
  await db
    .updateTable('shifts')
    .set({ bookedCount: sql`booked_count + 1` })
    .where('id', '=', shiftId)
    .execute();
}

/** Pays a booking that was never approved, for an upheld review. The caller holds the booking's locks. */
export async function approveBooking(
  tx: Tx,
  actorId: string,
  booking: Booking,
  request: ApprovalRequest,
): Promise<void> {
  if (booking.status === 'cancelled') await restoreCancelledBooking(tx, booking);
  try {
    await applyApproval(tx, actorId, booking, request);
  } catch (error) {
    // A no-show holds no time, so approving it can collide with a shift that the worker booked afterwards.
    if (errorCode(error) !== EXCLUSION_VIOLATION) throw error;
    throw new Refusal(409, 'overlap', {
      en: "This worker had another shift at the same time, so this one can't be paid. You can still reverse the penalty.",
      es: 'Esta persona tenía otro turno a la misma hora, así que este no se puede pagar. Aún puedes anular la penalización.',
    });
  }
}
