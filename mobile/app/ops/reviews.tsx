import type { ReviewTab } from '@relevo/domain/api/reviews';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/form/Segmented';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { TabHeader } from '@/components/layout/TabHeader';
import { ReviewDetail } from '@/components/ops-reviews/ReviewDetail';
import { ReviewListCard } from '@/components/ops-reviews/ReviewListCard';
import { formatCappedCount } from '@/components/ops-today/capped-count';
import { EmptyState } from '@/components/states/EmptyState';
import { useListSelection } from '@/hooks/useListSelection';
import { useOpsReviews } from '@/hooks/useOpsReviews';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';
import { useWaitingCounts } from '@/hooks/useWaitingCounts';

const TABS: ReviewTab[] = ['pending', 'answered'];

export function OpsReviewsScreen(): ReactNode {
  const { t } = useText();
  const [tab, setTab] = useState<ReviewTab>('pending');
  const reviewsQuery = useOpsReviews(tab);
  const reviews = itemsOf(reviewsQuery.data);
  const { selectedId, openItem } = useListSelection('OpsReview');
  const pendingCount = useWaitingCounts().OpsReviews;
  const subtitle =
    pendingCount === undefined
      ? undefined
      : t('opsReviews.pendingCount', {
          count: pendingCount,
          formattedCount: formatCappedCount(pendingCount),
        });

  const detail = selectedId ? (
    <ReviewDetail key={selectedId} reviewId={selectedId} />
  ) : (
    reviews.length > 0 && (
      <EmptyState
        icon={Scale}
        title={t('opsReviews.noSelection.title')}
        body={t('opsReviews.noSelection.body')}
      />
    )
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.OpsReviews')} subtitle={subtitle} />}>
      <SplitView selectedId={selectedId} detail={detail}>
        <PagedList
          query={reviewsQuery}
          rows={reviews}
          renderRow={(review) => (
            <ReviewListCard
              review={review}
              isSelected={review.id === selectedId}
              onPress={() => openItem(review.id)}
            />
          )}
          header={
            <Segmented
              tabs
              label={t('common.tabs.OpsReviews')}
              options={TABS.map((value) => ({ value, label: t(`opsReviews.tab.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          }
          empty={
            <EmptyState
              icon={Scale}
              tone="good"
              title={t(`opsReviews.empty.${tab}.title`)}
              body={t(`opsReviews.empty.${tab}.body`)}
            >
              <Button
                variant="tinted"
                label={t(`opsReviews.empty.${tab}.action`)}
                onPress={() => setTab(tab === 'pending' ? 'answered' : 'pending')}
              />
            </EmptyState>
          }
        />
      </SplitView>
    </Screen>
  );
}
