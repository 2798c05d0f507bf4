import type { BookingDetail } from '@relevo/domain/api/attendance';
import type { Booking } from '@relevo/domain/api/booking';
import type { Page } from '@relevo/domain/api/common';
import { fetchAllPages } from './all-pages';
import { call, download } from './client';
import type { Download } from './download';

export const bookShift = (shiftId: string): Promise<Booking> => call('POST', `/shifts/${shiftId}/book`);

export const cancelBooking = (bookingId: string): Promise<Booking> =>
  call('POST', `/bookings/${bookingId}/cancel`);

export const fetchUpcomingBookings = (): Promise<Booking[]> =>
  fetchAllPages('/bookings', { tab: 'upcoming' });

export const fetchPastBookings = (cursor: string | null): Promise<Page<BookingDetail>> =>
  call('GET', '/bookings', { query: { tab: 'past', cursor } });

export const downloadCalendarFile = (bookingId: string): Promise<Download> =>
  download('GET', `/bookings/${bookingId}/calendar.ics`);
