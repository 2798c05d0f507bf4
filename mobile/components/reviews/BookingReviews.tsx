import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@relevo/domain/api/booking';
import { getAttendanceState } from '@relevo/domain/attendance';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useBookingReviews } from '@/hooks/useBookingReviews';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { MenuRow } from '../MenuRow';
import { RefreshFailure } from '../states/RefreshFailure';
import { ReviewCard } from './ReviewCard';

/** A booking's reviews and the link to request one. Renders nothing before the shift, or when neither exists. */
export function BookingReviews({ booking }: { booking: Booking }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const isUpcoming = getAttendanceState(booking, useNow()) === 'expected';
  const { data, error, refetch } = useBookingReviews(booking.id, { enabled: !isUpcoming });
  if (!data) return <RefreshFailure error={error} onRetry={refetch} />;
  return (
    <>
      {data.reviews.map((review) => (
        <ReviewCard key={review.id} review={review}>
          {review.status === 'pending' && <Callout icon={Hourglass}>{t('reviews.pendingHint')}</Callout>}
        </ReviewCard>
      ))}
      {data.options.length > 0 && (
        <MenuRow
          icon={Scale}
          tone="info"
          title={t(data.reviews.length > 0 ? 'reviews.request.another' : 'reviews.request.title')}
          status={t('reviews.request.menuHint')}
          onPress={() => navigation.navigate('ReviewRequest', { id: booking.id })}
        />
      )}
    </>
  );
}
