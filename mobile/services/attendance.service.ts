import type { BookingDetail, CheckInRequest } from '@relevo/domain/api/attendance';
import type { Booking } from '@relevo/domain/api/booking';
import { call } from './client';

export const fetchBooking = (bookingId: string): Promise<BookingDetail> =>
  call('GET', `/bookings/${encodeURIComponent(bookingId)}`);

export const postCheckIn = (bookingId: string, body: CheckInRequest): Promise<Booking> =>
  call('POST', `/bookings/${bookingId}/checkin`, { body });

export const postCheckOut = (bookingId: string): Promise<Booking> =>
  call('POST', `/bookings/${bookingId}/checkout`);
