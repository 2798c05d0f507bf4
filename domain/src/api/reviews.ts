import { z } from 'zod';
import { validateReviewMessage } from '../fields/review';
import { checkReason } from '../fields/text';
import { validateApprovedMinutes, validateRating } from '../fields/timesheet';
import { REVIEW_STATUSES, REVIEW_SUBJECTS } from '../reviews/types';
import { booking } from './booking';
import { id, instant, pageQuery, ruled } from './common';
import { workerSummary } from './user';

export const reviewSchema = z.object({
  id,
  bookingId: id,
  subject: z.enum(REVIEW_SUBJECTS),
  message: z.string(),
  status: z.enum(REVIEW_STATUSES),
  answer: z.string().nullable(),
  answeredAt: instant.nullable(),
  restoredReliability: z.int(),
  addedMinutes: z.int(),
  addedCents: z.int(),
  createdAt: instant,
});
export type Review = z.infer<typeof reviewSchema>;

const reviewOptionSchema = z.object({ subject: z.enum(REVIEW_SUBJECTS), deadline: instant });
export type ReviewOption = z.infer<typeof reviewOptionSchema>;

export const bookingReviewsSchema = z.object({
  booking,
  reviews: z.array(reviewSchema),
  /** The reviews that the worker can still request. */
  options: z.array(reviewOptionSchema),
});
export type BookingReviewsResponse = z.infer<typeof bookingReviewsSchema>;

export const reviewRequestSchema = z.object({
  subject: z.enum(REVIEW_SUBJECTS),
  message: ruled(z.string(), validateReviewMessage),
});
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;

const reviewFactsSchema = z.object({
  booking,
  /** Null when the booking has no penalty, or it was already reversed. `points` is positive. */
  penalty: z.object({ points: z.int(), createdAt: instant }).nullable(),
  /** The totals of the booking's pay lines, corrections included. */
  creditedMinutes: z.int(),
  creditedCents: z.int(),
});
export type ReviewFacts = z.infer<typeof reviewFactsSchema>;

export const opsReviewSchema = reviewSchema.extend({ worker: workerSummary });
export type OpsReview = z.infer<typeof opsReviewSchema>;

export const opsReviewDetailSchema = opsReviewSchema.extend(reviewFactsSchema.shape);
export type OpsReviewDetail = z.infer<typeof opsReviewDetailSchema>;

export const reviewQuerySchema = pageQuery.extend({
  tab: z.enum(['pending', 'answered']).default('pending'),
});
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;
export type ReviewTab = ReviewQuery['tab'];

export const reviewAnswerSchema = z.object({
  decision: z.enum(['upheld', 'declined']),
  reason: ruled(z.string(), checkReason),
  /** The total paid minutes after the review. Omitted, the pay does not change. */
  minutes: ruled(z.number(), validateApprovedMinutes).optional(),
  /** Required with `minutes` when the booking was never approved. */
  rating: ruled(z.number(), validateRating).optional(),
});
export type ReviewAnswer = z.infer<typeof reviewAnswerSchema>;
