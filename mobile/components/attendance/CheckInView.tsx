import type { Booking } from '@relevo/domain/api/booking';
import { useRef, type ReactNode } from 'react';
import { useCheckIn } from '@/hooks/useCheckIn';
import { useLocationDenied } from '@/hooks/useLocationDenied';
import { Body, type BodyHandle } from '../layout/Body';
import { Footer } from '../layout/Footer';
import { BookingReviews } from '../reviews/BookingReviews';
import { SiteMap } from '../shift/SiteMap';
import { BookingFacts } from './BookingFacts';
import { CheckInButton } from './CheckInButton';
import { CheckInFeedback } from './CheckInFeedback';
import { StartCountdown } from './StartCountdown';

export function CheckInView({ booking }: { booking: Booking }): ReactNode {
  const checkIn = useCheckIn(booking);
  const isLocationDenied = useLocationDenied(checkIn.isPending);
  const bodyRef = useRef<BodyHandle>(null);

  function handleCheckIn(): void {
    // The result is rendered at the top of the body.
    bodyRef.current?.scrollToOffset(0);
    checkIn.startCheckIn();
  }

  return (
    <>
      <Body ref={bodyRef}>
        <CheckInFeedback checkIn={checkIn} isLocationDenied={isLocationDenied} />
        <StartCountdown shift={booking.shift} />
        <SiteMap site={booking.shift.site} />
        <BookingReviews booking={booking} />
        <BookingFacts shift={booking.shift} phase="booked" />
      </Body>
      <Footer>
        <CheckInButton
          booking={booking}
          isPending={checkIn.isPending}
          isLocationDenied={isLocationDenied}
          onPress={handleCheckIn}
        />
      </Footer>
    </>
  );
}
