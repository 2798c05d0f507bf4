import { z } from 'zod';
import { validatePayoutEmail } from '../fields/email';
import { checkOptionalReason } from '../fields/text';
import { OUTCOME_STATUSES, PAYOUT_CHANNELS, validateProviderRef } from '../payouts';
import { PAYOUT_STATUSES } from '../statuses';
import { id, instant, pageQuery, ruled } from './common';
import { payoutDetailSchema, payoutSchema } from './payouts';
import { workerSummary } from './user';

const MAX_BOOKING_IDS = 1000;

const payoutTotalSchema = z.object({ payoutCount: z.int(), amountCents: z.int() });
export type PayoutTotal = z.infer<typeof payoutTotalSchema>;

export const opsPayoutSchema = payoutSchema.extend({
  worker: workerSummary,
  attemptId: id.nullable(),
  /** The export that contains the current attempt. */
  batchNumber: z.int().nullable(),
});
export type OpsPayout = z.infer<typeof opsPayoutSchema>;

export const payoutAttemptSchema = z.object({
  id,
  payoutId: id,
  channel: z.enum(PAYOUT_CHANNELS),
  batchId: id.nullable(),
  payeeName: z.string(),
  payeeEmail: z.string(),
  amountCents: z.int(),
  status: z.enum(PAYOUT_STATUSES),
  providerRef: z.string().nullable(),
  failureReason: z.string().nullable(),
  createdAt: instant,
});
export type PayoutAttempt = z.infer<typeof payoutAttemptSchema>;

export const opsPayoutDetailSchema = payoutDetailSchema.extend({
  ...opsPayoutSchema.shape,
  /** Newest first. */
  attempts: z.array(payoutAttemptSchema),
});
export type OpsPayoutDetail = z.infer<typeof opsPayoutDetailSchema>;

export const opsPayoutQuerySchema = pageQuery.extend({
  status: z.enum(PAYOUT_STATUSES).optional(),
  runId: id.optional(),
});
export type OpsPayoutQuery = z.infer<typeof opsPayoutQuerySchema>;

export const payoutOverviewSchema = z.object({
  hasProvider: z.boolean(),
  /** The payouts that batching would create now. */
  queueable: payoutTotalSchema,
  /** The payouts that the next export would contain. */
  exportable: payoutTotalSchema,
  failedCount: z.int(),
});
export type PayoutOverview = z.infer<typeof payoutOverviewSchema>;

export const queuePayoutsSchema = z.object({
  bookingIds: z.array(id).max(MAX_BOOKING_IDS).optional(),
  /** Stops after this many payouts, to bound the request's duration. Ignored with `bookingIds`. */
  maxPayoutCount: z.int().min(1).optional(),
});

/** The first page of the created payouts. `GET /ops/payouts?runId&cursor` returns the later pages. */
export const payoutRunSchema = payoutTotalSchema.extend({
  runId: id,
  items: z.array(opsPayoutSchema),
  nextCursor: z.string().nullable(),
});
export type PayoutRun = z.infer<typeof payoutRunSchema>;

export const outcomeSchema = z.object({
  status: z.enum(OUTCOME_STATUSES),
  providerRef: ruled(z.string(), validateProviderRef).nullish(),
  failureReason: ruled(z.string(), checkOptionalReason).nullish(),
});
export type OutcomeInput = z.infer<typeof outcomeSchema>;

export const payoutOutcomeSchema = outcomeSchema.extend({ expectedAttemptId: id.nullish() });
export type PayoutOutcomeInput = z.infer<typeof payoutOutcomeSchema>;

/** `payoutEmail` is accepted only for an anonymised worker, who can no longer change it. */
export const retryPayoutSchema = z.object({ payoutEmail: ruled(z.string(), validatePayoutEmail).optional() });

export const payoutBatchSchema = payoutTotalSchema.extend({
  id,
  batchNumber: z.int(),
  /** The exporter's name or contact. Null once that account is anonymised. */
  exporterName: z.string().nullable(),
  createdAt: instant,
  statusCounts: z.record(z.enum(PAYOUT_STATUSES), z.int()),
});
export type PayoutBatch = z.infer<typeof payoutBatchSchema>;
