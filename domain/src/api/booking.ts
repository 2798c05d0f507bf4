import { z } from 'zod';
import { BOOKING_STATUSES, CANCEL_CAUSES } from '../statuses';
import { id, instant } from './common';
import { shift } from './shift';

export const booking = z.object({
  id,
  shiftId: id,
  userId: id,
  status: z.enum(BOOKING_STATUSES),
  bookedAt: instant,
  cancelledAt: instant.nullable(),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  /** Operations changed the time or place, so cancelling costs nothing. */
  freeCancel: z.boolean(),
  checkInAt: instant.nullable(),
  checkInDistanceM: z.int().nullable(),
  checkInAccuracyM: z.int().nullable(),
  checkOutAt: instant.nullable(),
  autoSubmitted: z.boolean(),
  /** Why operations recorded the attendance in the worker's place. */
  attendanceReason: z.string().nullable(),
  /** When the hours were approved or the no-show was marked. */
  settledAt: instant.nullable(),
  approvedMinutes: z.int().nullable(),
  approvalReason: z.string().nullable(),
  rating: z.int().nullable(),
  payCents: z.int().nullable(),
  shift,
});
export type Booking = z.infer<typeof booking>;
