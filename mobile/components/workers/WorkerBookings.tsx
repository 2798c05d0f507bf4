import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@relevo/domain/api/booking';
import type { BookingTab } from '@relevo/domain/api/booking-list';
import { getBookingDisplayStatus, getBookingPay } from '@relevo/domain/booking-pay';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useWorkerBookings } from '@/hooks/useOpsWorkers';
import { useText } from '@/hooks/useText';
import { BookingStatusPill } from '../attendance/BookingStatusPill';
import { PagedSection } from '../layout/PagedSection';
import { SectionTitle } from '../SectionTitle';
import { ShiftCard } from '../shift/ShiftCard';

export function WorkerBookings({ workerId, tab }: { workerId: string; tab: BookingTab }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const now = useNow();
  const bookingsQuery = useWorkerBookings(workerId, tab);

  function openBooking(booking: Booking): void {
    const hasTimesheet = tab === 'past' && booking.status !== 'cancelled';
    if (hasTimesheet) navigation.navigate('OpsTimesheet', { id: booking.id });
    else navigation.navigate('OpsShift', { id: booking.shiftId });
  }

  return (
    <>
      <SectionTitle>{t(`opsWorkers.bookings.${tab}.title`)}</SectionTitle>
      <PagedSection query={bookingsQuery} emptyText={t(`opsWorkers.bookings.${tab}.empty`)}>
        {(bookings) =>
          bookings.map((booking) => (
            <ShiftCard
              key={booking.id}
              shift={booking.shift}
              cents={getBookingPay(booking, now)?.amountCents ?? null}
              badge={<BookingStatusPill status={getBookingDisplayStatus(booking, now)} />}
              onPress={() => openBooking(booking)}
            />
          ))
        }
      </PagedSection>
    </>
  );
}
