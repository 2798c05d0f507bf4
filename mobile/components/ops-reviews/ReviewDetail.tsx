import type { ReactNode } from 'react';
import { useOpsReview } from '@/hooks/useOpsReviews';
import { useText } from '@/hooks/useText';
import { HistoryList } from '../history/HistoryList';
import { Body } from '../layout/Body';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { Loaded } from '../states/Loaded';
import { AnswerFooter } from './AnswerFooter';
import { ReviewSummary } from './ReviewSummary';

export function ReviewDetail({ reviewId }: { reviewId: string }): ReactNode {
  const { t } = useText();
  const reviewQuery = useOpsReview(reviewId);
  return (
    <Screen
      header={
        <StackHeader
          title={t('opsReviews.detailTitle')}
          subtitle={reviewQuery.data?.booking.shift.site.name}
        />
      }
    >
      <Loaded query={reviewQuery}>
        {(review) => (
          <>
            <Body onRefresh={reviewQuery.refetch}>
              <ReviewSummary review={review} />
              <HistoryList bookingId={review.bookingId} />
            </Body>
            <AnswerFooter review={review} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
