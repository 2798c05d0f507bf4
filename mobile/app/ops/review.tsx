import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ReviewDetail } from '@/components/ops-reviews/ReviewDetail';

export function OpsReviewScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <ReviewDetail reviewId={route.params.id} />;
}
