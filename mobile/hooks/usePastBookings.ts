import type { BookingDetail } from '@relevo/domain/api/attendance';
import type { QueryKey } from '@tanstack/react-query';
import { fetchPastBookings } from '@/services/bookings.service';
import { queryClient } from '@/state/query-client';
import { itemsOf, usePages, type Pages } from './usePages';

const QUERY_KEY: QueryKey = ['bookings', 'past'];

export const usePastBookings = (): Pages<BookingDetail> =>
  usePages(QUERY_KEY, fetchPastBookings, { saved: true });

export function findCachedPastBooking(bookingId: string): BookingDetail | undefined {
  const pages = queryClient.getQueryData<Pages<BookingDetail>['data']>(QUERY_KEY);
  return itemsOf(pages).find(({ id }) => id === bookingId);
}
