import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BookingHeader } from '@/components/attendance/BookingHeader';
import { BookingOverview } from '@/components/attendance/BookingOverview';
import { Screen } from '@/components/layout/Screen';
import { Loaded } from '@/components/states/Loaded';
import { useBookingDetail } from '@/hooks/useBookingDetail';

export function BookingScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useBookingDetail(route.params.id);
  return (
    <Screen showsSaved={query.data !== undefined} header={<BookingHeader booking={query.data} />}>
      <Loaded query={query}>
        {(booking) => <BookingOverview booking={booking} onRefresh={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
