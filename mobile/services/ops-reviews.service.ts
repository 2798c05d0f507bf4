import type { Page } from '@relevo/domain/api/common';
import type { OpsReview, OpsReviewDetail, ReviewAnswer, ReviewTab } from '@relevo/domain/api/reviews';
import { call } from './client';

export const fetchOpsReviews = (tab: ReviewTab, cursor: string | null): Promise<Page<OpsReview>> =>
  call('GET', '/ops/reviews', { query: { tab, cursor } });

export const fetchOpsReview = (reviewId: string): Promise<OpsReviewDetail> =>
  call('GET', `/ops/reviews/${reviewId}`);

export const answerReview = (reviewId: string, body: ReviewAnswer): Promise<OpsReviewDetail> =>
  call('POST', `/ops/reviews/${reviewId}/answer`, { body });
