import type { Booking } from '@relevo/domain/api/booking';
import { epochMs } from '@relevo/domain/time';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchUpcomingBookings } from '@/services/bookings.service';
import { queryClient, refreshTopics } from '@/state/query-client';

export const upcomingBookingsQuery = queryOptions({
  queryKey: ['bookings', 'upcoming'],
  queryFn: fetchUpcomingBookings,
  meta: { saved: true },
});

/** All of the worker's upcoming bookings, earliest first. Persisted for offline use. */
export const useUpcomingBookings = (): UseQueryResult<Booking[]> => useQuery(upcomingBookingsQuery);

/** Applies a booking or cancellation response to the cached list at once, then refetches all booking queries. */
export function updateUpcomingBookings(changedBooking: Booking): void {
  queryClient.setQueryData(upcomingBookingsQuery.queryKey, (cachedBookings) => {
    if (!cachedBookings) return undefined;
    const bookings = cachedBookings.filter((booking) => booking.id !== changedBooking.id);
    if (changedBooking.status !== 'cancelled') bookings.push(changedBooking);
    return bookings.sort((first, second) => epochMs(first.shift.startAt) - epochMs(second.shift.startAt));
  });
  void refreshTopics('bookings');
}
