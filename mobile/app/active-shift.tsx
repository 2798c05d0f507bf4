import type { StaticScreenProps } from '@react-navigation/native';
import type { BookingDetail } from '@relevo/domain/api/attendance';
import { isCheckInVisible } from '@relevo/domain/attendance';
import type { ReactNode } from 'react';
import { BookingHeader } from '@/components/attendance/BookingHeader';
import { BookingOverview } from '@/components/attendance/BookingOverview';
import { CheckInView } from '@/components/attendance/CheckInView';
import { OnShiftView } from '@/components/attendance/OnShiftView';
import { Screen } from '@/components/layout/Screen';
import { Loaded } from '@/components/states/Loaded';
import { useBookingDetail } from '@/hooks/useBookingDetail';
import { useNow } from '@/hooks/useNow';

export function ActiveShiftScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useBookingDetail(route.params.id);
  const now = useNow();

  function renderBooking(booking: BookingDetail): ReactNode {
    if (isCheckInVisible(booking, now)) return <CheckInView booking={booking} />;
    if (booking.status === 'checked_in' && booking.checkInAt !== null) {
      return <OnShiftView booking={booking} checkInAt={booking.checkInAt} />;
    }
    return <BookingOverview booking={booking} onRefresh={query.refetch} />;
  }

  return (
    <Screen header={<BookingHeader booking={query.data} />}>
      <Loaded query={query}>{renderBooking}</Loaded>
    </Screen>
  );
}
