import type { OpsReview } from '@relevo/domain/api/reviews';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { RelativeTime } from '../RelativeTime';
import { ReviewStatusPill } from '../reviews/ReviewStatusPill';
import { Text } from '../Text';
import { WorkerTitleRow } from '../workers/WorkerTitleRow';

interface Props {
  review: OpsReview;
  isSelected: boolean;
  onPress: () => void;
}

export function ReviewListCard({ review, isSelected, onPress }: Props): ReactNode {
  const { t } = useText();
  return (
    <Card selected={isSelected} onPress={onPress}>
      <WorkerTitleRow worker={review.worker} subtitle={t(`reviews.subject.${review.subject}.title`)} />
      {review.message ? <Text numberOfLines={2}>{`“${review.message}”`}</Text> : null}
      <Row spread wrap>
        <RelativeTime instant={review.answeredAt ?? review.createdAt} />
        <ReviewStatusPill status={review.status} />
      </Row>
    </Card>
  );
}
