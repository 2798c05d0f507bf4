import type { Booking } from '@relevo/domain/api/booking';
import type { AttendanceRequest } from '@relevo/domain/api/timesheet';
import { createStatusConflictError } from '@relevo/domain/attendance-errors';
import {
  findRecordAttendanceError,
  isAttendanceRecorded,
  validateRecordedCheckIn,
  validateRecordedCheckOut,
} from '@relevo/domain/recorded-attendance';
import { invalid } from '@relevo/domain/refusal';
import { labelOf } from '@relevo/domain/shift-label';
import type { Tx } from '../db/transaction';
import { recordHistory } from '../history/record';
import { getHistorySubject } from '../history/subject';
import { notifyUser } from '../notices/notify';
import { lockBookingForDecision } from './decision';
import { updateAttendance } from './update-attendance';

function resolveTimes(
  booking: Booking,
  request: AttendanceRequest,
  now: Date,
): { checkInAt: Date; checkOutAt: Date | null } {
  const checkIn = validateRecordedCheckIn(booking, request.checkIn, now);
  if (!checkIn.ok) throw invalid({ checkIn: checkIn.problem });
  const checkOut = validateRecordedCheckOut(booking, request.checkOut, checkIn.value, now);
  if (!checkOut.ok) throw invalid({ checkOut: checkOut.problem });
  return { checkInAt: checkIn.value, checkOutAt: checkOut.value };
}

export async function recordAttendance(
  tx: Tx,
  actorId: string,
  bookingId: string,
  request: AttendanceRequest,
): Promise<Booking> {
  const booking = await lockBookingForDecision(tx, actorId, bookingId);
  if (isAttendanceRecorded(booking, request)) return booking;

  const error = findRecordAttendanceError(booking, tx.now);
  if (error) throw error;
  // The worker or a colleague checked in first, and that time is never overwritten.
  if (booking.status === 'checked_in' && request.checkIn !== '')
    throw createStatusConflictError('checked_in');

  const { checkInAt, checkOutAt } = resolveTimes(booking, request, tx.now);
  await notifyUser(tx, booking.userId, {
    kind: 'attendance_recorded',
    values: { bookingId, shift: labelOf(booking.shift), reason: request.reason },
  });
  await recordHistory(tx, {
    ...getHistorySubject(booking),
    actorId,
    action: 'attendance_recorded',
    details: {
      checkInAt: checkInAt.toISOString(),
      checkOutAt: checkOutAt?.toISOString() ?? null,
      timeZone: booking.shift.site.timeZone,
    },
    note: request.reason,
  });
  return updateAttendance(tx, booking, {
    status: checkOutAt === null ? 'checked_in' : 'submitted',
    checkInAt,
    checkOutAt,
    attendanceReason: request.reason,
  });
}
