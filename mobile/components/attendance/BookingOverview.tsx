import { useNavigation } from '@react-navigation/native';
import type { BookingDetail } from '@relevo/domain/api/attendance';
import { isCurrentBooking } from '@relevo/domain/attendance';
import { getBookingDisplayStatus } from '@relevo/domain/booking-pay';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Footer';
import { BookingReviews } from '../reviews/BookingReviews';
import type { ShiftPhase } from '../shift/ShiftFacts';
import { SiteMap } from '../shift/SiteMap';
import { BookingFacts } from './BookingFacts';
import { BookingLinks } from './BookingLinks';
import { BookingPayCard } from './BookingPayCard';
import { BookingStatusNotice } from './BookingStatusNotice';
import { BookingTimeline } from './BookingTimeline';
import { UpcomingBookingActions } from './UpcomingBookingActions';

interface Props {
  booking: BookingDetail;
  onRefresh: () => Promise<unknown>;
}

function getShiftPhase(booking: BookingDetail, now: number): ShiftPhase {
  const status = getBookingDisplayStatus(booking, now);
  if (status === 'booked') return 'booked';
  return status === 'checked_in' ? 'working' : 'past';
}

export function BookingOverview({ booking, onRefresh }: Props): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const now = useNow();
  const phase = getShiftPhase(booking, now);
  const isUpcoming = phase === 'booked';
  const isCurrent = isCurrentBooking(booking, now);

  return (
    <>
      <Body onRefresh={onRefresh}>
        <BookingStatusNotice booking={booking} />
        <BookingPayCard booking={booking} />
        {!isUpcoming && <BookingTimeline booking={booking} />}
        <BookingReviews booking={booking} />
        <BookingLinks booking={booking} />
        <BookingFacts shift={booking.shift} phase={phase} />
        {phase !== 'past' && <SiteMap site={booking.shift.site} />}
        {isUpcoming && isCurrent && <UpcomingBookingActions booking={booking} />}
      </Body>
      {isUpcoming && !isCurrent && (
        <Footer>
          <UpcomingBookingActions booking={booking} />
        </Footer>
      )}
      {isCurrent && (
        <Footer>
          <Button
            label={t(isUpcoming ? 'attendance.links.checkIn' : 'attendance.links.activeShift')}
            onPress={() => navigation.navigate('ActiveShift', { id: booking.id })}
          />
        </Footer>
      )}
    </>
  );
}
