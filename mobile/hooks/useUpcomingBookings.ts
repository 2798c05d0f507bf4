import type { Booking } from '@relevo/domain/api/booking';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchUpcomingBookings } from '@/services/bookings.service';

export const upcomingBookingsQuery = queryOptions({
  queryKey: ['bookings', 'upcoming'],
  queryFn: fetchUpcomingBookings,
  meta: { saved: true },
});

/** All of the worker's upcoming bookings, earliest first. Persisted for offline use. */
export const useUpcomingBookings = (): UseQueryResult<Booking[]> => useQuery(upcomingBookingsQuery);
