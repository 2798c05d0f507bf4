import type { Booking } from '@relevo/domain/api/booking';
import { fetchPastBookings } from '@/services/bookings.service';
import { usePages, type Pages } from './usePages';

export const usePastBookings = (): Pages<Booking> =>
  usePages(['bookings', 'past'], fetchPastBookings, { saved: true });
