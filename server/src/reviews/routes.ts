import { idParams, pageOf } from '@relevo/domain/api/common';
import {
  bookingReviewsSchema,
  opsReviewDetailSchema,
  opsReviewSchema,
  reviewAnswerSchema,
  reviewQuerySchema,
  reviewRequestSchema,
  reviewSchema,
} from '@relevo/domain/api/reviews';
import { transact } from '../db/transaction';
import type { Routes } from '../http/routes';
import { answerReview } from './answer-review';
import { listOpsReviews, readOpsReview } from './ops-queries';
import { readBookingReviews, requestReview } from './request-review';

export const registerReviewRoutes: Routes = (api, ctx) => {
  api.get(
    '/bookings/:id/reviews',
    {
      config: { access: 'account' },
      schema: {
        summary: "A booking's reviews, and those that can still be requested",
        params: idParams,
        response: { 200: bookingReviewsSchema },
      },
    },
    ({ viewer, params }) => readBookingReviews(ctx, viewer.user.id, params.id),
  );

  api.post(
    '/bookings/:id/reviews',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Request a review of the hours, a penalty or a failed check-in',
        params: idParams,
        body: reviewRequestSchema,
        response: { 200: reviewSchema },
      },
    },
    ({ viewer, params, body }) => transact(ctx, (tx) => requestReview(tx, viewer.user.id, params.id, body)),
  );

  api.get(
    '/ops/reviews',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Pending reviews oldest first, or answered reviews latest first',
        querystring: reviewQuerySchema,
        response: { 200: pageOf(opsReviewSchema) },
      },
    },
    ({ query }) => listOpsReviews(ctx.db, query),
  );

  api.get(
    '/ops/reviews/:id',
    {
      config: { access: 'ops' },
      schema: {
        summary: "A review with its booking's penalty and pay",
        params: idParams,
        response: { 200: opsReviewDetailSchema },
      },
    },
    ({ params }) => readOpsReview(ctx.db, params.id),
  );

  api.post(
    '/ops/reviews/:id/answer',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Uphold or decline a review',
        params: idParams,
        body: reviewAnswerSchema,
        response: { 200: opsReviewDetailSchema },
      },
    },
    async ({ viewer, params, body }) => {
      await transact(ctx, (tx) => answerReview(tx, viewer.user.id, params.id, body));
      return readOpsReview(ctx.db, params.id);
    },
  );
};
