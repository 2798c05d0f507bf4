import type { OpsReview, OpsReviewDetail, ReviewAnswer, ReviewTab } from '@relevo/domain/api/reviews';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { answerReview, fetchOpsReview, fetchOpsReviews } from '@/services/ops-reviews.service';
import { queryClient, refreshTopics } from '@/state/query-client';
import { showToast } from '@/state/toast';
import { usePages, type Pages } from './usePages';
import { useText } from './useText';

export const useOpsReviews = (tab: ReviewTab): Pages<OpsReview> =>
  usePages(['ops-reviews', 'list', tab], (cursor) => fetchOpsReviews(tab, cursor));

export const useOpsReview = (reviewId: string): UseQueryResult<OpsReviewDetail> =>
  useQuery({ queryKey: ['ops-reviews', 'detail', reviewId], queryFn: () => fetchOpsReview(reviewId) });

export function useAnswerReview(reviewId: string): UseMutationResult<OpsReviewDetail, Error, ReviewAnswer> {
  const { t } = useText();
  return useMutation({
    mutationFn: (answer) => answerReview(reviewId, answer),
    onSuccess(review) {
      queryClient.setQueryData(['ops-reviews', 'detail', reviewId], review);
      void refreshTopics('ops-reviews', 'ops-today', 'ops-history');
      showToast(t('opsReviews.answerSent'));
    },
  });
}
