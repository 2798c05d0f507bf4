import { useNavigation } from '@react-navigation/native';
import type { BookingDetail } from '@relevo/domain/api/attendance';
import { getBookingDisplayStatus, getBookingPay } from '@relevo/domain/booking-pay';
import { formatDuration } from '@relevo/domain/format';
import { getWorkedMinutes } from '@relevo/domain/timesheet';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { Row } from '../layout/Row';
import { ShiftCard } from '../shift/ShiftCard';
import { Text } from '../Text';
import { BookingStatusPill } from './BookingStatusPill';
import { RatingStars } from './RatingStars';

export function PastBookingCard({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const now = useNow();
  const pay = getBookingPay(booking, now);
  const isAdjusted = booking.checkOutAt !== null && pay?.minutes !== getWorkedMinutes(booking);

  return (
    <ShiftCard
      shift={booking.shift}
      cents={pay?.amountCents ?? null}
      badge={<BookingStatusPill status={getBookingDisplayStatus(booking, now)} />}
      onPress={() => navigation.navigate('Booking', { id: booking.id })}
    >
      {pay && booking.rating !== null && (
        <Row spread wrap>
          <Text variant="caption" muted>
            {t(isAdjusted ? 'attendance.hours.adjustedTo' : 'attendance.hours.approvedAsClocked', {
              duration: formatDuration(pay.minutes),
            })}
          </Text>
          <RatingStars rating={booking.rating} />
        </Row>
      )}
    </ShiftCard>
  );
}
