import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { REVIEW_WINDOW_DAYS } from '@relevo/domain/reviews/types';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { ReviewRequestForm } from '@/components/reviews/ReviewRequestForm';
import { EmptyState } from '@/components/states/EmptyState';
import { Loaded } from '@/components/states/Loaded';
import { useBookingReviews } from '@/hooks/useBookingReviews';
import { useText } from '@/hooks/useText';

export function ReviewRequestScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const reviewsQuery = useBookingReviews(route.params.id);
  return (
    <Screen white header={<StackHeader title={t('reviews.request.title')} />}>
      <Loaded query={reviewsQuery}>
        {({ booking, options, reviews }) =>
          options[0] ? (
            <ReviewRequestForm booking={booking} options={options} defaultSubject={options[0].subject} />
          ) : (
            <Body>
              {reviews.map((review) => (
                <ReviewCard key={review.id} review={review} />
              ))}
              <EmptyState
                icon={Scale}
                title={t('reviews.unavailable.title')}
                body={t('reviews.unavailable.body', { days: REVIEW_WINDOW_DAYS })}
              >
                <Button variant="tinted" label={t('common.done')} onPress={navigation.goBack} />
              </EmptyState>
            </Body>
          )
        }
      </Loaded>
    </Screen>
  );
}
