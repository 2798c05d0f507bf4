import type { BookingDetail } from '@relevo/domain/api/attendance';
import type { Booking } from '@relevo/domain/api/booking';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { fetchBooking } from '@/services/attendance.service';
import { queryClient, refreshTopics } from '@/state/query-client';
import { findCachedPastBooking } from './usePastBookings';
import { upcomingBookingsQuery } from './useUpcomingBookings';

const getQueryKey = (bookingId: string): QueryKey => ['bookings', 'detail', bookingId];

function findUpcomingBooking(bookingId: string): BookingDetail | undefined {
  const booking = queryClient
    .getQueryData(upcomingBookingsQuery.queryKey)
    ?.find(({ id }) => id === bookingId);
  return booking && { ...booking, payLines: [] };
}

/** Starts from the persisted lists, so a listed booking renders at once and opens offline. */
export function useBookingDetail(bookingId: string): UseQueryResult<BookingDetail> {
  return useQuery<BookingDetail>({
    queryKey: getQueryKey(bookingId),
    queryFn: () => fetchBooking(bookingId),
    initialData: () => findUpcomingBooking(bookingId) ?? findCachedPastBooking(bookingId),
    initialDataUpdatedAt: 0,
  });
}

/** Displays a check-in or check-out response at once, then refetches the queries that it affects. */
export function cacheAttendanceResponse(booking: Booking): void {
  queryClient.setQueryData<BookingDetail>(getQueryKey(booking.id), (cached) => ({
    ...booking,
    payLines: cached?.payLines ?? [],
  }));
  queryClient.setQueryData(upcomingBookingsQuery.queryKey, (bookings) => {
    if (booking.status !== 'checked_in') return bookings?.filter(({ id }) => id !== booking.id);
    return bookings?.map((cached) => (cached.id === booking.id ? booking : cached));
  });
  void refreshTopics('bookings', 'earnings');
}
