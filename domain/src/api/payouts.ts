import { z } from 'zod';
import { PAY_LINE_KINDS } from '../payouts';
import { PAYOUT_STATUSES } from '../statuses';
import { id, instant, pageOf } from './common';
import { shift } from './shift';

export const payoutSchema = z.object({
  id,
  userId: id,
  bookingIds: z.array(id),
  amountCents: z.int(),
  status: z.enum(PAYOUT_STATUSES),
  providerRef: z.string().nullable(),
  failureReason: z.string().nullable(),
  createdAt: instant,
  paidAt: instant.nullable(),
  /** The zone in which to display the payout's instants: that of its latest shift's site. */
  timeZone: z.string(),
});
export type Payout = z.infer<typeof payoutSchema>;

const payLineSchema = z.object({
  id,
  bookingId: id,
  kind: z.enum(PAY_LINE_KINDS),
  /** For a correction, this and `amountCents` are differences and may be negative. */
  minutes: z.int(),
  amountCents: z.int(),
  shift,
});
export type PayLine = z.infer<typeof payLineSchema>;

export const payoutDetailSchema = payoutSchema.extend({
  /** The current attempt's address, or the one that the next attempt will use. */
  payoutEmail: z.string(),
  lines: z.array(payLineSchema),
  shifts: z.array(shift),
});
export type PayoutDetail = z.infer<typeof payoutDetailSchema>;

const earningsSummarySchema = z.object({
  pendingCents: z.int(),
  /** Negative while a correction to a paid shift exceeds the unpaid wages. */
  approvedCents: z.int(),
  paidCents: z.int(),
  /** Pending, approved and paid wages by the week worked, oldest first. `startDate` is a Monday. */
  weeks: z.array(z.object({ startDate: z.string(), amountCents: z.int() })),
});
export type EarningsSummary = z.infer<typeof earningsSummarySchema>;

export const earningsSchema = earningsSummarySchema.extend({ payouts: pageOf(payoutSchema) });
export type Earnings = z.infer<typeof earningsSchema>;
