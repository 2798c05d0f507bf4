import type { Booking } from '@relevo/domain/api/booking';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { cancelBooking } from '@/services/bookings.service';
import { refreshTopics } from '@/state/query-client';
import { showToast } from '@/state/toast';
import { useText } from './useText';
import { updateUpcomingBookings } from './useUpcomingBookings';

export function useCancelBooking(): UseMutationResult<Booking, Error, string> {
  const { t } = useText();
  return useMutation({
    mutationFn: cancelBooking,
    onSuccess(booking) {
      updateUpcomingBookings(booking);
      void refreshTopics('shifts', 'me', 'reputation');
      showToast(t('bookings.cancel.success'));
    },
  });
}
