import { randomUUID } from 'node:crypto';
import { checkInRequestSchema } from '@relevo/domain/api/attendance';
import { approvalRequestSchema } from '@relevo/domain/api/timesheet';
import type { User } from '@relevo/domain/api/user';
import { isAutoSubmitDue } from '@relevo/domain/attendance';
import { createStatusConflictError } from '@relevo/domain/attendance-errors';
import { findCheckInError, getCheckInDistanceM, hasCheckedIn, hasCheckedOut } from '@relevo/domain/check-in';
import { payCents } from '@relevo/domain/pay';
import { ownCase } from '@relevo/domain/refusal';
import { averageRating } from '@relevo/domain/reputation';
import { findApprovalError } from '@relevo/domain/timesheet';
import { parseInput } from '@relevo/server/http/validation';
import { changeReliability, getOwnBooking } from '../records';
import type { Route, RouteRequest } from '../route';
import { filterByUser, getById, type Store } from '../store';

function recordCheckIn(request: RouteRequest) {
  const position = parseInput(checkInRequestSchema, request.body);
  const booking = getOwnBooking(request);
  if (hasCheckedIn(booking)) return booking;
  const distanceM = getCheckInDistanceM(position, booking.shift.site);
  const error = findCheckInError(booking, distanceM, request.now);
  if (error) throw error;

  booking.status = 'checked_in';
  booking.checkInAt = request.now.toISOString();
  booking.checkInDistanceM = distanceM;
  booking.checkInAccuracyM = position.accuracyM === null ? null : Math.round(position.accuracyM);
  return booking;
}

function recordCheckOut(request: RouteRequest) {
  const booking = getOwnBooking(request);
  if (hasCheckedOut(booking)) return booking;
  if (booking.status !== 'checked_in') throw createStatusConflictError(booking.status);

  booking.status = 'submitted';
  booking.autoSubmitted = isAutoSubmitDue(booking.shift, request.now);
  booking.checkOutAt = booking.autoSubmitted ? booking.shift.endAt : request.now.toISOString();
  return booking;
}

function recountRatings(store: Store, worker: User): void {
  const approvedBookings = filterByUser(store.bookings, worker).filter(({ status }) => status === 'approved');
  const ratingSum = approvedBookings.reduce((sum, booking) => sum + booking.rating!, 0);
  worker.completedCount = approvedBookings.length;
  worker.ratingCount = approvedBookings.length;
  worker.ratingAvg = averageRating({ ratingSum, ratingCount: worker.ratingCount });
}

function approveTimesheet(request: RouteRequest) {
  const { store, user, id, now } = request;
  const { minutes, rating, reason } = parseInput(approvalRequestSchema, request.body);
  const booking = getById(store.bookings, id);
  if (booking.userId === user.id) throw ownCase();
  const hasSameValues = booking.approvedMinutes === minutes && booking.rating === rating;
  if (hasSameValues && store.reviewerIds.get(id) === user.id) return booking;
  const error = findApprovalError(booking, minutes, reason);
  if (error) throw error;

  booking.status = 'approved';
  booking.settledAt = now.toISOString();
  booking.approvedMinutes = minutes;
  booking.approvalReason = reason || null;
  booking.rating = rating;
  booking.payCents = payCents(minutes, booking.shift.rateCents);
  booking.payLines.push({
    id: randomUUID(),
    kind: 'shift',
    minutes,
    amountCents: booking.payCents,
    createdAt: booking.settledAt,
    payoutId: null,
    payoutStatus: null,
    paidAt: null,
  });
  store.reviewerIds.set(id, user.id);
  recountRatings(store, getById(store.users, booking.userId));
  changeReliability(request, booking, 'completed');
  return booking;
}

export const ATTENDANCE_ROUTES: Route[] = [
  { pattern: 'POST /bookings/:id/checkin', access: 'account', handle: recordCheckIn },
  { pattern: 'POST /bookings/:id/checkout', access: 'account', handle: recordCheckOut },
  { pattern: 'POST /ops/timesheets/:id/approve', access: 'ops', handle: approveTimesheet },
];
