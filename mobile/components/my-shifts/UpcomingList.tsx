import type { Booking } from '@relevo/domain/api/booking';
import { isCurrentBooking } from '@relevo/domain/attendance';
import { findTravelWarnings } from '@relevo/domain/travel-gap';
import { Fragment, useDeferredValue, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { useWaitlistEntries } from '@/hooks/useWaitlist';
import { refreshTopics } from '@/state/query-client';
import { Body } from '../layout/Body';
import { SectionTitle } from '../SectionTitle';
import { RefreshFailure } from '../states/RefreshFailure';
import { Skeleton } from '../states/Skeleton';
import { BookingConfirmation } from './BookingConfirmation';
import { EmptyBookings } from './EmptyBookings';
import { UpcomingBookingCard } from './UpcomingBookingCard';
import { WaitlistCard } from './WaitlistCard';

/** Fills the screen. The other cards render after the first paint. */
const INITIAL_CARD_COUNT = 6;

interface Props {
  bookings: Booking[];
  now: number;
  /** The id of the booking to confirm at the top of the list. */
  bookedId: string | undefined;
  onDismissConfirmation: () => void;
}

export function UpcomingList({ bookings, now, bookedId, onDismissConfirmation }: Props): ReactNode {
  const { t } = useText();
  const waitlistQuery = useWaitlistEntries();
  const waitlistEntries = waitlistQuery.data ?? [];
  const confirmedBooking = bookings.find((booking) => booking.id === bookedId);
  const firstLaterBooking = bookings.find((booking) => !isCurrentBooking(booking, now));
  const shifts = bookings.map((booking) => booking.shift);
  const cardLimit = useDeferredValue(Infinity, INITIAL_CARD_COUNT);
  const isEmpty = bookings.length === 0 && waitlistEntries.length === 0;

  return (
    <Body onRefresh={() => refreshTopics('bookings', 'waitlist')}>
      {confirmedBooking && (
        <BookingConfirmation booking={confirmedBooking} now={now} onDismiss={onDismissConfirmation} />
      )}
      {bookings.slice(0, cardLimit).map((booking, index) => (
        <Fragment key={booking.id}>
          {booking === firstLaterBooking && <SectionTitle>{t('bookings.list.next')}</SectionTitle>}
          <UpcomingBookingCard
            booking={booking}
            travelWarnings={findTravelWarnings(booking.shift, shifts.slice(0, index))}
            now={now}
          />
        </Fragment>
      ))}
      {waitlistEntries.length > 0 && <SectionTitle>{t('bookings.waitlist.title')}</SectionTitle>}
      {waitlistEntries.map((entry) => (
        <WaitlistCard key={entry.id} entry={entry} />
      ))}
      <RefreshFailure error={waitlistQuery.error} onRetry={waitlistQuery.refetch} />
      {isEmpty && (waitlistQuery.isPending ? <Skeleton /> : <EmptyBookings tab="upcoming" />)}
    </Body>
  );
}
