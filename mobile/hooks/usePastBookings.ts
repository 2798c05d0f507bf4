import type { BookingDetail } from '@relevo/domain/api/attendance';
import { fetchPastBookings } from '@/services/bookings.service';
import { usePages, type Pages } from './usePages';

export const usePastBookings = (): Pages<BookingDetail> =>
  usePages(['bookings', 'past'], fetchPastBookings, { saved: true });
