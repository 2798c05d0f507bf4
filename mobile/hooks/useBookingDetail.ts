import type { BookingDetail } from '@relevo/domain/api/attendance';
import type { Booking } from '@relevo/domain/api/booking';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { fetchBooking } from '@/services/attendance.service';
import { queryClient, refreshTopics } from '@/state/query-client';

const getQueryKey = (bookingId: string): QueryKey => ['bookings', 'detail', bookingId];

export function useBookingDetail(bookingId: string): UseQueryResult<BookingDetail> {
  return useQuery({
    queryKey: getQueryKey(bookingId),
    queryFn: () => fetchBooking(bookingId),
  });
}

/** Displays a check-in or check-out response at once, then refetches the queries that it affects. */
export function cacheAttendanceResponse(booking: Booking): void {
  queryClient.setQueryData<BookingDetail>(getQueryKey(booking.id), (cached) => ({
    ...booking,
    payLines: cached?.payLines ?? [],
  }));
  void refreshTopics('bookings', 'earnings');
}
