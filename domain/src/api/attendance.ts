import { z } from 'zod';
import { PAY_LINE_KINDS } from '../payouts';
import { PAYOUT_STATUSES } from '../statuses';
import { booking } from './booking';
import { id, instant } from './common';

/** Half of the Earth's circumference, which bounds any accuracy radius. */
const MAX_ACCURACY_M = 20_000_000;

export const checkInRequestSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).max(MAX_ACCURACY_M).nullable().default(null),
});
export type CheckInRequest = z.infer<typeof checkInRequestSchema>;

const bookingPayLineSchema = z.object({
  id,
  kind: z.enum(PAY_LINE_KINDS),
  minutes: z.int(),
  amountCents: z.int(),
  createdAt: instant,
  /** The payout fields are null until the line is batched. */
  payoutId: id.nullable(),
  payoutStatus: z.enum(PAYOUT_STATUSES).nullable(),
  paidAt: instant.nullable(),
});
export type BookingPayLine = z.infer<typeof bookingPayLineSchema>;

export const bookingDetailSchema = booking.extend({
  /** Oldest first. Their sum is the booking's pay, corrections included. */
  payLines: z.array(bookingPayLineSchema),
});
export type BookingDetail = z.infer<typeof bookingDetailSchema>;
